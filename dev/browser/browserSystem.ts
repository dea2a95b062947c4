import {createSystem} from '../standIns/system';

/** The stand-in system, with the tab playing the part of the app. */
export function createBrowserSystem(android: boolean) {
  const system = createSystem(android);

  system.openUrl = async url => {
    window.open(url, '_blank', 'noopener,noreferrer');
  };
  system.onChange(() =>
    document.body.style.setProperty(
      '--app-color-scheme',
      system.theme === 'system' ? 'light dark' : system.theme,
    ),
  );
  document.addEventListener('visibilitychange', () =>
    document.hidden ? system.background() : system.foreground(),
  );
  window.addEventListener('pagehide', system.background);

  return system;
}
