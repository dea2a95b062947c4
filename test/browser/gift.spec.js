import {expect, test} from './support/fixtures';

const LATE_HANDOVER = {
  giftYear: 2026,
  handover: '2027-05-20',
  occupancy: '2027-06-01',
};
const ACQUIRE = /^Use the gift and acquire the home/;
const MOVE_IN = /^Move in By/;
const DECLARE = /^File the gift declaration/;

test.beforeEach(({app}) => app.open());

test('an owner who has moved in is left with only the declaration', async ({
  app,
}) => {
  await app.onboard({giftYear: 2026, handover: '2026-12-26'});
  await expect(app.button(/gift/i)).toHaveText([
    /Gift declaration/,
    /Gift funds.*2 of 4 steps done/,
  ]);
  await app.tap(/^Gift funds/);
  await expect(app.text('Done')).toHaveCount(2);
  await expect(app.text('2 of 4 steps done')).toBeVisible();

  const paper = app.role('checkbox', /^Family register certificate/);
  await app.tap(/^Gather the papers/);
  await paper.click();
  await app.tap('Close');
  await app.tap(DECLARE);
  await expect(app.heading('Gift declaration')).toBeVisible();
  await expect(paper).toBeChecked();
});

test('a custom house handed over late needs ridge-raising and a move-in', async ({
  app,
}) => {
  await app.onboard(LATE_HANDOVER);
  await expect(app.row('Ridge-raising')).toContainText('Mon, Mar 15');
  await app.tap(/^Gift funds/);
  await expect(app.text(/a year before your first loan return/)).toBeVisible();
  await expect(app.button(ACQUIRE)).toContainText('On course');
  await app.tap(MOVE_IN);
  await expect(app.text('Fri, Dec 31, 2027')).toBeVisible();
});

test('a ready-built house handed over late puts the exemption at risk', async ({
  app,
}) => {
  await app.onboard({...LATE_HANDOVER, house: /^New ready-built/});
  await app.tap(/^Gift funds.*The exemption is at risk/);
  await expect(app.text(/at risk.*handed over by Mar 15, 2027/)).toBeVisible();
  await expect(app.button(ACQUIRE)).toContainText('At risk');
});

test('a gift in 2027 has its window, and is called unconfirmed', async ({
  app,
}) => {
  await app.onboard({giftYear: 2027, handover: '2027-05-20'});
  await app.tap(/^Gift funds/);
  await expect(app.button(DECLARE)).toContainText('Feb 1, 2028 – Mar 15, 2028');
  await expect(app.text(/^The exemption is unconfirmed/)).toBeVisible();
});
