import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser, since Playwright is never asked to download one. */
export function chromiumPath(): string {
  const setting = process.env.CHROMIUM_PATH;
  const path = (setting ? [setting] : COMMANDS)
    .map(command => which.sync(command, {nothrow: true}))
    .find(found => found !== null);
  if (!path) {
    throw new Error(
      setting
        ? `CHROMIUM_PATH is "${setting}", which is not an executable file.`
        : `Chromium was not found. Put one of ${COMMANDS.join(', ')} on PATH, or set CHROMIUM_PATH.`,
    );
  }
  return path;
}
