import {expect, test, WIDE_WINDOW} from './support/fixtures';

const MIRAI = /^Mirai Eco Housing 2026/;
const TOKYO = /^Tokyo Zero Emission House/;

test.use(WIDE_WINDOW);
test.beforeEach(({app}) => app.open());

test('an accepted report date stays on its Saturday, with its reminders', async ({
  app,
  panel,
}) => {
  await app.onboard();
  await app.tap(/^Subsidies/);
  await expect(app.button(MIRAI)).toBeVisible();
  await expect(app.button(TOKYO)).toHaveCount(0);
  await app.tap(MIRAI);
  await app.tap('Yes, done');
  await expect(app.role('radio', 'Detached')).toBeChecked();
  await expect(app.text('Sat, Jul 31, 2027')).toBeVisible();
  await expect(app.text('Unconfirmed')).toBeVisible();
  await app.tap('Use this date');
  await app.tap('Add this programme');
  await expect(app.row('Completion report')).toContainText('Sat, Jul 31');
  await app.tap('Back');
  await expect(app.button(/^Subsidies/)).toContainText('1 of 3 steps done');
  await expect(app.row('Mirai Eco')).toHaveCount(0);

  await panel.setClock('2027-04-01T08:00');
  await expect
    .poll(() => app.group('This fiscal year'))
    .toEqual([
      expect.stringMatching(/^Mirai Eco: Completion report.*Sat, Jul 31/),
    ]);
  await expect(panel.schedule).toContainText('next at 2027-07-01 09:00');
  await panel.setClock('2027-07-31T09:00');
  await expect(panel.notifications.filter({hasText: 'Mirai Eco'})).toHaveText([
    /07-31.*\(today\)/,
    /07-30.*\(1 day\)/,
    /07-24.*\(7 days\)/,
    /07-01.*\(30 days\)/,
  ]);
});

test('of two programmes, one can be removed and brought back', async ({
  app,
  panel,
}) => {
  const miraiReport = app.row('Completion report Sat, Jul 31');
  // The certificate's date + 179 days.
  const tokyoReport = app.row('Completion report Tue, Jun 8');
  await app.onboard({prefecture: 'Tokyo'});
  await app.tap(/^Subsidies/);
  await app.tap(MIRAI);
  await app.tap('Yes, done');
  await app.tap('Use this date');
  await app.tap('Add this programme');
  await app.tap(TOKYO);
  await app.pickDate('Issue date of the certificate (認証書)', '2026-12-11');
  await app.tap('Add this programme');
  await expect(miraiReport).toBeVisible();
  await expect(tokyoReport).toBeVisible();

  await panel.setClock('2027-06-09T08:00');
  await expect(
    panel.notifications.filter({hasText: 'Tokyo Zero Emi'}),
  ).toHaveCount(4);
  await expect(panel.schedule).toContainText('next at 2027-07-01 09:00');
  await app.button('Remove this programme').first().click();
  await app.tapInSheet('Remove');
  await expect(miraiReport).toHaveCount(0);
  await expect(tokyoReport).toBeVisible();
  // Only the reminders of the first return's refund limit are left.
  await expect(panel.schedule).toContainText('next at 2031-12-01 09:00');

  await app.tap(MIRAI);
  await app.tap('Add this programme');
  await expect(miraiReport).toBeVisible();
  await expect(app.row('Application.*Dec 31')).toContainText('Submitted');
  await expect(panel.schedule).toContainText('next at 2027-07-01 09:00');
});

test('Back leads to Home once a programme has replaced the general item', async ({
  app,
}) => {
  await app.onboard();
  await app.row('Housing subsidies').click();
  await app.tap('Choose your programmes');
  await app.tap(MIRAI);
  await app.tap('Add this programme');
  await expect(app.row('Completion report')).toBeVisible();
  await app.tap('Back');
  await expect(app.role('tab', 'Home')).toBeVisible();
});
