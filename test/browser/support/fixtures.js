import {test as base, expect} from '@playwright/test';
import {App} from './App';
import {Panel} from './Panel';

export {expect};

/** Wide enough for the preview to show its panel beside the phone. */
export const WIDE_WINDOW = {viewport: {width: 1280, height: 900}};

export const test = base.extend({
  app: ({page}, provide) => provide(new App(page)),
  panel: ({page}, provide) => provide(new Panel(page)),
  silentConsole: [
    async ({page}, provide) => {
      const messages = [];
      page.on('console', line =>
        messages.push(`${line.type()}: ${line.text()}`),
      );
      page.on('pageerror', error => messages.push(error.stack ?? `${error}`));
      await provide();
      expect(messages, 'the browser console').toEqual([]);
    },
    {auto: true},
  ],
});
