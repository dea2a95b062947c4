import fc from 'fast-check';
import {edits} from '../../src/store/edits';
import {daysOf, launchWith} from '../support/app';
import {
  anyCategory,
  anyOffsets,
  anyPrefecture,
  between,
  dayFrom,
  profileHandedOver,
} from '../support/arbitraries';
import {addDays} from '../support/calendar';
import {expectedItems, expectedReminders} from '../support/expectedReminders';
import {at, custom, household, repaid} from '../support/households';

const HOUSEHOLDS = 8;
const OPEN_APP = '\nOpen Sumizumi to keep your reminders coming.';
const DAY_MS = 86_400_000;

const anyTime = fc.constantFrom(
  '00:00',
  '08:59',
  '09:00',
  '12:00',
  '20:00',
  '23:59',
);

// Each takes the owner's own copy of the record, and returns one change to it.
const ACTIONS = {
  add: ({id, today, deadlines}) => ({
    procedures: Object.fromEntries(
      deadlines.map(([days, category, reminderOffsets], i) => [
        `custom-${id}-${i}`,
        custom(addDays(today, days), {
          title: `Own ${id}.${i}`,
          category,
          reminderOffsets,
        }),
      ]),
    ),
  }),
  setStatus: ({target, status}) => ({procedures: {[target]: {status}}}),
  setDate: ({target, today, deadlines: [[days]]}) => ({
    procedures: {[target]: {userOverrideDate: addDays(today, days)}},
  }),
  note: ({target, id}) => ({procedures: {[target]: {note: `Note ${id}`}}}),
  setTime: ({notifyTime}) => ({profile: {notifyTime, notificationsOn: true}}),
  editProfile: ({prefectureCode, on}) => ({
    profile: {prefectureCode, notificationsOn: on},
  }),
  repay: ({today, on}) => ({profile: {...repaid(today), under10Years: on}}),
  toggleNotice: ({type, on}) => ({reminderPrefs: {[type]: on}}),
};

const anyVisit = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'add', 'setTime', 'setTime'),
  pick: between(0, 999),
  status: fc.constantFrom('open', 'submitted', 'notNeeded'),
  deadlines: fc.array(
    fc.tuple(
      fc.oneof(between(0, 8), between(0, 3000)),
      anyCategory,
      anyOffsets,
    ),
    {minLength: 1, maxLength: 10},
  ),
  notifyTime: anyTime,
  prefectureCode: anyPrefecture,
  type: fc.constantFrom('loan', 'propertyTax', 'giftExemption'),
  on: fc.constantFrom(true, true, false),
  daysAway: fc.oneof(between(0, 3), between(20, 300)),
  backByNextReminder: fc.boolean(),
  backAt: anyTime,
  closes: fc.boolean(),
});

async function change(app, record, {profile, procedures = {}, reminderPrefs}) {
  Object.assign(record.profile, profile);
  Object.assign(record.reminderPrefs, reminderPrefs);
  for (const [id, fields] of Object.entries(procedures)) {
    record.procedures[id] = {...record.procedures[id], ...fields};
  }
  await app.save(
    reminderPrefs
      ? edits.changeReminderPrefs(reminderPrefs)
      : edits.changeProfile({...profile, entries: procedures}),
  );
}

/** What the phone should hold when the owner leaves at `now`. */
function heldAt(now, record, lastSent) {
  const {notificationsOn, notifyTime} = record.profile;
  const ahead = expectedReminders(record)
    .map(reminder => ({...reminder, at: at(`${reminder.day}T${notifyTime}`)}))
    .filter(
      reminder =>
        notificationsOn && reminder.at > now && reminder.day !== lastSent?.day,
    );
  if (ahead.length > 50) {
    ahead[49].text += OPEN_APP;
  }
  return ahead.slice(0, 50);
}

const contentOf = notices =>
  notices.map(notice => `${notice.day} ${notice.at} ${notice.text}`);

const profiles = fc.sample(
  profileHandedOver(dayFrom('2026-01-01', 720)),
  HOUSEHOLDS,
);

test.each([...profiles.entries()])(
  'household %i gets each reminder that is due for 13 years, and no other',
  async (seed, profile) => {
    let today = profile.handoverDate;
    const begin = at(`${today}T07:00`);
    const record = household(profile, {
      reminderLog: {savedAt: begin, remindedOn: null},
    });
    const app = await launchWith(record, {now: begin});
    const visits = fc.sample(anyVisit, {seed, numRuns: 300});
    const due = [];

    for (let id = 0; app.clock.now() < begin + 13 * 366 * DAY_MS; id++) {
      const visit = visits[id % visits.length];
      const items = expectedItems(record);
      const target = items[visit.pick % items.length].id;
      await change(
        app,
        record,
        ACTIONS[visit.action]({...visit, id, today, target}),
      );
      const held = heldAt(app.clock.now(), record, due.at(-1));
      expect(contentOf(app.scheduler.pending)).toEqual(contentOf(held));

      today = addDays(today, visit.daysAway);
      if (visit.backByNextReminder && held[0]?.day < today) {
        today = held[0].day;
      }
      const back = Math.max(app.clock.now(), at(`${today}T${visit.backAt}`));
      due.push(...held.filter(reminder => reminder.at <= back));
      if (visit.closes) {
        app.close();
      }
      await app.setTime(back);
      await (visit.closes ? app.restart() : app.foreground());
    }

    const {delivered} = app.scheduler;
    expect(delivered.length).toBeGreaterThan(50);
    expect(contentOf(delivered)).toEqual(contentOf(due));
    expect(new Set(daysOf(delivered)).size).toBe(delivered.length);
  },
);
