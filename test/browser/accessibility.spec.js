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

for (const colorScheme of ['light', 'dark']) {
  test(`no screen or sheet has a serious fault in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({colorScheme});
    await app.open();
    await tour(app, async name => {
      expect.soft(await seriousFaults(page), name).toEqual([]);
    });
  });
}
