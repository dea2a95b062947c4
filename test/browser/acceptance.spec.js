import {expect, test, WIDE_WINDOW} from './support/fixtures';
import {tour} from './support/tour';

test('1. Acquisition tax date', async ({app}) => {
  await app.open({now: '2026-04-02T08:00'});
  await app.onboard({handover: '2026-04-01', prefecture: 'Tokyo'});
  await app.row('Acquisition tax').click();
  await expect(app.text('Fri, May 1, 2026')).toBeVisible();
  await expect(app.text(/^Tokyo allows 30 days/)).toBeVisible();
});

test('2. Weekend shift', async ({app}) => {
  await app.open({sample: 'cash'});
  const kind = 'Property tax';
  await app.addDeadline({title: 'Plain weekend', date: '2027-01-16', kind});
  await expect(app.row('Plain weekend')).toContainText('Mon, Jan 18 · shifted');
  // Monday, January 11 is Coming of Age Day.
  await app.addDeadline({title: 'Long weekend', date: '2027-01-09', kind});
  await expect(app.row('Long weekend')).toContainText('Tue, Jan 12 · shifted');
});

test('3. Year-end closure', async ({app}) => {
  await app.open({sample: 'cash', now: '2026-12-25T08:00'});
  const title = 'School transfer';
  await app.addDeadline({
    title,
    date: '2026-12-30',
    kind: 'Address notification',
  });
  await app.row(title).click();
  await expect(app.text(/^Shifted from Wed, Dec 30, 2026/)).toBeVisible();
  await expect(app.text('Mon, Jan 4, 2027')).toBeVisible();
});

test('4. Nearest item on Home', async ({app}) => {
  await app.open({sample: 'cash'});
  await expect(app.row('Acquisition tax')).toContainText('18 days');
  await expect(app.nearest).toHaveAccessibleName(
    /in 12 days Change of address/,
  );
  // Two days off as entered, and five once it has shifted.
  await app.addDeadline({
    title: 'Tax bill',
    date: '2027-01-09',
    kind: 'Property tax',
  });
  await expect(app.nearest).toHaveAccessibleName(/in 5 days Tax bill/);
});

test('5. Submitted items leave Home', async ({app}) => {
  await app.open({sample: 'custom-built'});
  const title = 'Change of address';
  await app.row(title).click();
  await app.tap('Mark submitted');
  await app.pickDate('Date submitted', '2027-01-05');
  await app.tapInSheet('Save');
  await expect(app.text('Submitted on Tue, Jan 5, 2027')).toBeVisible();
  await app.tap('Back');
  await expect(app.nearest).toContainText('Title registration check');
  await expect(app.row(title)).toHaveCount(0);
  expect(await app.exportCsv(/^Procedures/)).toContainEqual(
    expect.objectContaining({
      title,
      status: 'Submitted',
      submittedAt: '2027-01-05',
    }),
  );
});

test('6. Gift declaration window', async ({app}) => {
  await app.open({sample: 'custom-built'});
  await app.row('Gift declaration').click();
  await expect(app.text(/Feb 1, 2027 – Mar 15, 2027/)).toBeVisible();
  await app.tap('Not needed');
  await expect(app.role('dialog')).toContainText('even when the tax is 0 yen');
  await app.tapInSheet('Mark not needed');
  await expect(app.button('Reopen')).toBeVisible();
});

test('7. Reporting-system lender', async ({app}) => {
  async function openYearEnd(sample) {
    await app.open({sample});
    await app.row('Year-end adjustment').click();
    await expect(app.role('checkbox', /^Deduction certificate/)).toBeVisible();
  }
  const balance = app.role('checkbox', /^Balance certificate/);
  await openYearEnd('custom-built');
  await expect(balance).toHaveCount(1);
  // This household's lender uses the reporting system.
  await openYearEnd('condominium');
  await expect(balance).toHaveCount(0);
});

test('10. Certificate location in export', async ({app}) => {
  await app.open({sample: 'custom-built'});
  await app.openTab('Certificates');
  await app.role('switch', 'Contract: stored').click();
  await app.role('textbox', 'Contract: location').fill('Blue folder');
  expect(await app.exportCsv(/^Certificates/)).toContainEqual({
    type: 'Contract',
    stored: 'Yes',
    location: 'Blue folder',
  });
});

test('11. Offline', async ({app, page, context}) => {
  test.slow();
  await app.open();
  await expect(app.heading('Before you start')).toBeVisible();
  // A phone has the fonts in the app; a browser fetches each at its first use.
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  const requests = [];
  context.on('request', request => requests.push(request.url()));
  await context.setOffline(true);
  await tour(app, name => expect(requests, name).toEqual([]));
});

test.describe('with the panel', () => {
  test.use(WIDE_WINDOW);

  test('8. Combined notification', async ({app, panel}) => {
    await app.open({sample: 'cash', now: '2027-01-24T12:00'});
    await app.addDeadline({title: 'Custom item', date: '2027-01-25'});
    await panel.setClock('2027-01-25T08:59');
    await expect(panel.schedule).toContainText('next at 2027-01-25 09:00');
    await expect(panel.notifications).toHaveCount(0);
    await panel.setClock('2027-01-25T09:00');
    await expect(panel.notifications).toHaveText([
      /2 deadlines: Acquisition tax \(today\), Custom item \(today\)$/,
    ]);
  });

  test('9. Early-repayment December notice', async ({app, panel}) => {
    await app.open({sample: 'custom-built', now: '2028-11-20T12:00'});
    await app.openTab('Timeline');
    await app.tap(/^Loan deduction/);
    await app.tap(/^Record an early repayment/);
    await app.pickDate('Repayment date', '2028-11-10');
    await app.choose('Yes');
    await app.tapInSheet('Save');
    await expect(panel.schedule).toContainText('next at 2028-12-01 09:00');
    await panel.setClock('2028-12-01T09:00');
    const firstNotice = /2028-12-01 09:00.*Your loan deduction ends/;
    await expect(panel.notifications).toHaveText([firstNotice]);
    await expect(panel.schedule).toContainText('next at 2029-12-01 09:00');

    await app.tap('Back');
    await app.openTab('Settings');
    await app.role('switch', 'Loan deduction').click();
    // Only the reminders of the first return's refund limit are left.
    await expect(panel.schedule).toContainText('next at 2031-12-01 09:00');
    await panel.setClock('2029-12-01T09:00');
    await expect(panel.notifications).toHaveText([firstNotice]);
  });

  test('12. Delete all data', async ({app, panel, page}) => {
    await app.open({sample: 'custom-built'});
    await expect(panel.widget).toContainText('Change of address');
    await app.deleteAll();
    await expect(app.heading('Before you start')).toBeVisible();
    await expect(panel.widget).toHaveText('No upcoming deadlines');
    await expect(panel.schedule).toHaveText('Nothing is scheduled.');
    await page.reload();
    await expect(app.heading('Before you start')).toBeVisible();
  });
});
