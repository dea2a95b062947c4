import {expect, test} from './support/fixtures';

test('a record made in English is still there after a reload', async ({
  app,
  page,
}) => {
  await app.open();
  await app.onboard({occupancy: '2026-12-26'});
  const address = app.row('Change of address');
  await address.click();
  await expect(app.text(/^Shifted from Sat, Jan 9, 2027/)).toBeVisible();
  const paper = app.role('checkbox', /^Photo ID/);
  await paper.click();
  await expect(paper).toBeChecked();

  await page.reload();
  await expect(address).toContainText('Tue, Jan 12 · shifted');
  await address.click();
  await expect(paper).toBeChecked();
});

test('a record made in Japanese is still there after a reload', async ({
  app,
  page,
}) => {
  // The phone stays in English, so the choice of language has to be stored too.
  await app.open();
  await app.choose('日本語');
  await app.tap('同意してはじめる');
  await app.choose(/^新築の注文住宅/);
  await app.tap('次へ');
  await app.pickDate('引渡日', '2026-12-18', '決定');
  await app.pickDate('入居日', '2026-12-26', '決定');
  await app.tap(/^都道府県/);
  await app.role('dialog').getByRole('textbox').fill('あいち');
  await app.choose('愛知県');
  await app.tap('次へ');
  await app.choose(/^ZEH/);
  await app.tap('次へ');
  await expect(app.heading(/住宅ローン/)).toBeVisible();
  await app.tap('次へ');
  await app.tap('期限を見る');
  await app.tap('通知を許可する');
  const nearest = app.button(/^次の期限まで 5 日 住所変更の届出 1月12日\(火\)/);
  await expect(nearest).toBeVisible();

  await page.reload();
  await expect(nearest).toBeVisible();
});

test('a backup restores the record from Onboarding after Delete all', async ({
  app,
}) => {
  const note = '青いファイル, "2段目"\n窓口は3番';
  const scheduled = app.text(/^\d+ reminders scheduled$/);
  await app.open({sample: 'custom-built'});
  await app.addDeadline({title: 'Solar grant', date: '2027-01-20'});
  await app.row('Solar grant').click();
  await app.role('textbox', 'Note').fill(note);
  await app.tap('Back');
  const procedures = await app.exportCsv(/^Procedures/);
  expect(procedures).toContainEqual(expect.objectContaining({note}));
  await app.tap(/^Upcoming reminders/);
  const reminders = await scheduled.innerText();
  await app.tap('Back');
  const backup = await app.download(/^Save a backup file/);

  await app.deleteAll();
  await expect(app.heading('Before you start')).toBeVisible();
  await app.chooseBackup(backup);
  await expect(app.role('dialog')).toContainText('New custom-built · Aichi');
  await app.tapInSheet('Restore');
  await app.tap('Allow reminders');

  expect(await app.exportCsv(/^Procedures/)).toEqual(procedures);
  await app.tap(/^Upcoming reminders/);
  await expect(scheduled).toHaveText(reminders);
});

test('an occupancy date that was filled in follows a corrected handover', async ({
  app,
}) => {
  const occupancy = app.button(/^Occupancy date/);
  await app.open();
  await app.tap('I understand and agree');
  await app.choose(/^Used home/);
  await app.tap('Next');
  await app.pickDate('Handover date', '2027-01-18');
  await expect(occupancy).toContainText('Jan 18, 2027');
  await app.pickDate('Handover date', '2026-12-18');
  await expect(occupancy).toContainText('Dec 18, 2026');
});

test('a question that an answer adds is brought into view', async ({app}) => {
  await app.open();
  await app.tap('I understand and agree');
  await app.choose(/^New ready-built/);
  await app.tap('Next');
  await app.pickDate('Handover date', '2026-12-11');
  await app.tap(/^Prefecture/);
  await app.choose('Tokyo');
  await app.tap('Next');
  await app.choose('Earlier');
  await expect(app.button(/^Completion date/)).toBeInViewport({ratio: 1});
});
