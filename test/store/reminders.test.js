import {edits} from '../../src/store/edits';
import {unblockReminders} from '../../src/store/lifecycle';
import {deleteEverything, replaceRecord} from '../../src/store/saving';
import {daysOf, launchWith} from '../support/app';
import {addDays} from '../support/calendar';
import {
  at,
  custom,
  customs,
  household,
  SUBMITTED,
  TODAY,
  withOnly,
} from '../support/households';

const LATER = ['2027-01-08', '2027-01-09'];
/** One deadline a day, from today on. */
const daily = count =>
  withOnly(customs(count, n => custom(addDays(TODAY, n - 1))));
const healthOf = app => app.state().session.reminderHealth;
const toEvening = edits.changeProfile({notifyTime: '20:00'});

describe('once today’s 09:00 reminder has come', () => {
  let app;
  beforeEach(async () => {
    app = await launchWith(daily(3));
    await app.setTime(`${TODAY}T10:00`);
  });

  test('editing the item due today leaves the later reminders', async () => {
    await app.save(
      edits.changeEntries({'custom-1': custom(TODAY, {title: 'New'})}),
    );
    expect(daysOf(app.scheduler.pending)).toEqual(LATER);
    expect(healthOf(app)).toBe('working');
  });

  test('two edits back to back both reach the reminders, once', async () => {
    await Promise.all([
      app.save(edits.changeEntries({'custom-a': custom('2027-02-01')})),
      app.save(edits.changeEntries({'custom-b': custom('2027-02-02')})),
    ]);
    expect(daysOf(app.scheduler.pending)).toEqual([
      ...LATER,
      '2027-02-01',
      '2027-02-02',
    ]);
  });

  test('a record set to 20:00, restored after Delete all, starts tomorrow', async () => {
    const record = daily(3);
    const profile = {...record.profile, notifyTime: '20:00'};
    await app.run(deleteEverything());
    await app.run(replaceRecord({...record, profile}));
    expect(daysOf(app.scheduler.pending)).toEqual(LATER);
  });

  test.each([
    ['with the app open', () => app.foreground()],
    ['across restarts', () => app.restart()],
  ])('moving the time to 20:00 starts tomorrow, %s', async (_, comeBack) => {
    await comeBack();
    await app.save(toEvening);
    await comeBack();
    await app.setTime('2027-01-08T21:00');
    expect(app.scheduler.delivered).toMatchObject([
      {at: at(`${TODAY}T09:00`)},
      {at: at('2027-01-08T20:00')},
    ]);
  });
});

test('moving the time before today’s reminder has come moves that one too', async () => {
  const app = await launchWith(daily(1));
  await app.save(toEvening);
  await app.setTime(`${TODAY}T21:00`);
  expect(app.scheduler.delivered).toMatchObject([{at: at(`${TODAY}T20:00`)}]);
});

test('an item added after 09:00 can still get an evening reminder', async () => {
  const app = await launchWith(daily(0), {now: `${TODAY}T10:00`});
  await app.save(edits.changeEntries({'custom-1': custom(TODAY)}));
  await app.save(toEvening);
  expect(daysOf(app.scheduler.pending)).toEqual([TODAY]);
});

test('opening the app after the 50th reminder brings the rest', async () => {
  const app = await launchWith(daily(60));
  app.close();
  await app.setTime(`${addDays(TODAY, 49)}T12:00`);
  await app.restart();
  await app.setTime('2027-12-31T12:00');
  expect(app.scheduler.delivered).toHaveLength(60);
});

describe('a trigger that the phone refuses', () => {
  let app;
  beforeEach(async () => {
    app = await launchWith(daily(3));
    jest
      .spyOn(app.scheduler, 'schedule')
      .mockRejectedValueOnce(new Error('Refused'));
    await app.foreground();
  });

  test('is reported, and does not cost the others', () => {
    expect(healthOf(app)).toBe('failed');
    expect(daysOf(app.scheduler.pending)).toEqual(LATER);
  });

  test('is tried again by an edit that changes no reminder', async () => {
    await app.save(edits.changeProfile({theme: 'dark'}));
    expect(healthOf(app)).toBe('working');
    expect(daysOf(app.scheduler.pending)).toEqual([TODAY, ...LATER]);
  });
});

test('a failed cancellation is reported, and doubles nothing', async () => {
  const app = await launchWith(daily(3));
  jest
    .spyOn(app.scheduler, 'cancelAll')
    .mockRejectedValueOnce(new Error('Refused'));
  await app.foreground();
  expect(healthOf(app)).toBe('failed');
  expect(daysOf(app.scheduler.pending)).toEqual([TODAY, ...LATER]);
});

describe('with permission refused', () => {
  let app;
  beforeEach(async () => {
    app = await launchWith(daily(3), {permitted: false});
  });

  test('nothing is scheduled', () => {
    expect(app.scheduler.pending).toEqual([]);
    expect(healthOf(app)).toBe('blocked');
  });

  test('edits and the widget still work', async () => {
    expect(await app.save(edits.changeEntries({'custom-1': SUBMITTED}))).toBe(
      true,
    );
    expect(app.widget.snapshot.item.procedureId).toBe('custom-2');
  });

  test('the way to unblock leads to the phone’s settings', async () => {
    await app.run(unblockReminders());
    expect(app.scheduler.settingsOpened).toBe(1);
  });

  test('granting it there schedules everything on return', async () => {
    app.scheduler.setPermitted(true);
    await app.foreground();
    expect(daysOf(app.scheduler.pending)).toEqual([TODAY, ...LATER]);
    expect(healthOf(app)).toBe('working');
  });

  test('the blocked 09:00 reminder does not count as sent', async () => {
    await app.setTime(`${TODAY}T12:00`);
    app.scheduler.setPermitted(true);
    await app.foreground();
    await app.save(toEvening);
    expect(daysOf(app.scheduler.pending)).toEqual([TODAY, ...LATER]);
  });
});

test('another language rewrites the reminders and the widget', async () => {
  const app = await launchWith(household());
  await app.save(edits.changeProfile({language: 'ja'}));
  expect(app.scheduler.pending[0]).toMatchObject({
    title: 'すみずみからのお知らせ',
    text: expect.stringContaining('住所変更の届出'),
  });
  expect(app.widget.snapshot.item.title).toBe('住所変更の届出');
});

test.each([
  ['2027-01-11T23:59', 1],
  ['2027-01-12T00:00', 0],
  ['2027-01-12T08:00', 0],
])('at %s in Japan the widget counts %i days', async (time, daysLeft) => {
  const app = await launchWith(household());
  await app.setTime(time);
  expect(app.widget.snapshot.item.daysLeft).toBe(daysLeft);
});
