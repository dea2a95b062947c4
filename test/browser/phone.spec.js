import {expect, test, WIDE_WINDOW} from './support/fixtures';

test.use(WIDE_WINDOW);

test.describe('in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('Home says Today at 08:00 in Japan on the due day', async ({app}) => {
    await app.open({sample: 'custom-built', now: '2027-01-12T08:00'});
    await expect(app.nearest).toHaveAccessibleName(
      /Today Change of address Tue, Jan 12/,
    );
    await app.openTab('Settings');
    await expect(app.button(/^Notification time/)).toContainText('Japan time');
  });
});

test('with permission refused, the app works and schedules nothing', async ({
  app,
  panel,
}) => {
  const banner = app.text('Reminders are blocked');
  await app.open({permission: 'denied'});
  await app.onboard();
  await expect(banner).toBeVisible();
  await app.addDeadline({title: 'Solar grant', date: '2027-01-08'});
  await expect(app.row('Solar grant')).toContainText('Fri, Jan 8');
  await expect(panel.schedule).toHaveText('Nothing is scheduled.');

  await app.tap('Open settings');
  await expect(panel.settingsVisits).toContainText('once');
  await panel.permission.check();
  await expect(banner).toBeHidden();
  await expect(panel.schedule).toContainText('next at 2027-01-08 09:00');
});

async function expectDetailOverHome(app) {
  await expect(app.heading('Change of address')).toBeVisible();
  await app.tap('Back');
  await expect(app.role('tab', 'Home')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(app.nearest).toBeVisible();
}

test('a notification opens Detail, and Back leads to Home', async ({
  app,
  panel,
}) => {
  await app.open({sample: 'cash'});
  await app.openTab('Settings');
  await expect(panel.schedule).toContainText('next at 2027-01-12 09:00');
  await panel.setClock('2027-01-12T09:00');
  await expect(panel.notifications).toHaveText([
    /1 deadline: Change of address \(7 days\)/,
  ]);
  await panel.notifications.click();
  await expectDetailOverHome(app);
});

test('the widget opens Detail, and Back leads to Home', async ({
  app,
  panel,
}) => {
  await app.open({sample: 'cash'});
  await app.openTab('Timeline');
  await app.tap(/^2027/);
  await panel.widget.click();
  await expectDetailOverHome(app);
});

test('the widget does not discard a half-written form unasked', async ({
  app,
  panel,
}) => {
  await app.open({sample: 'cash'});
  await app.tap('Add deadline');
  await app.role('textbox', 'Title').fill('Solar grant');
  await panel.widget.click();
  await app.tapInSheet('Discard changes');
  await expectDetailOverHome(app);
});
