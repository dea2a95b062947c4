import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {tour} from './support/tour';

async function seriousFaults(page) {
  // The app has no frames, so axe needs no second page to gather results in.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
}

/** What runs off the screen, is cut short, or is too small for a thumb. */
const misfits = page =>
  page.locator('body *:visible').evaluateAll(elements => {
    const controls = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
    return elements.flatMap(element => {
      const {left, right, width, height} = element.getBoundingClientRect();
      const screen = element.ownerDocument.body.clientWidth;
      return [
        (left < 0 || right > screen) && 'off screen',
        element.matches('div[dir], h1, h2') &&
          element.scrollWidth > element.clientWidth &&
          'cut short',
        controls.includes(element.role) &&
          Math.min(width, height) < 44 &&
          'too small',
      ]
        .filter(Boolean)
        .map(fault => `${fault}: ${element.textContent}`);
    });
  });

test.use({viewport: {width: 320, height: 640}});

for (const [lang, colorScheme] of [
  ['en', 'light'],
  ['ja', 'dark'],
]) {
  test(`every screen fits a small phone, with no serious fault: ${lang}, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({colorScheme});
    await app.open({lang});
    await tour(app, async name => {
      expect.soft(await seriousFaults(page), name).toEqual([]);
      expect.soft(await misfits(page), name).toEqual([]);
    });
  });
}
