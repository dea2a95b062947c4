import {chromium, type Browser} from '@playwright/test';
import {build, preview} from 'vite';
import {chromiumPath} from './chromium';

const config = {
  root: 'dev',
  logLevel: 'error',
  build: {outDir: '../build/preview', emptyOutDir: true},
} as const;

/** Builds the preview, serves it on loopback, and opens a browser for `work`. */
export async function withProductionPreview(
  work: (browser: Browser, address: string) => Promise<void>,
) {
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch({executablePath: chromiumPath()});
  try {
    await work(browser, String(server.resolvedUrls?.local[0]));
  } finally {
    await browser.close();
    await server.close();
  }
}
