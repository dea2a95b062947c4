import {factsOf} from '../../src/domain/facts';
import {BLANK_ENTRY, createHousehold} from '../../src/domain/household';
import {deriveProcedures} from '../../src/domain/procedures/derive';
import {pendingByDate} from '../../src/domain/procedures/groups';
import {planReminders} from '../../src/domain/reminders/planReminders';
import {programmesById} from '../../src/domain/subsidies';
import {wordings} from '../../src/i18n/wording';

export const TODAY = '2027-01-07';
export const NOW = `${TODAY}T08:00`;

/** The instant of `YYYY-MM-DDTHH:mm` in Japan. */
export const at = time => Date.parse(`${time}:00+09:00`);

export const entry = fields => ({...BLANK_ENTRY, ...fields});
export const dated = userOverrideDate => entry({userOverrideDate});
export const SUBMITTED = entry({
  status: 'submitted',
  submittedAt: '2027-01-05',
});
export const NOT_NEEDED = entry({status: 'notNeeded'});

export const custom = (dueDate, fields) =>
  entry({
    custom: {
      title: 'Custom item',
      category: 'custom',
      dueDate,
      reminderOffsets: [0],
      ...fields,
    },
  });

/** Entries under the ids `custom-1`, `custom-2` and so on. */
export const customs = (count, entryFor) =>
  Object.fromEntries(
    Array.from({length: count}, (_, i) => [`custom-${i + 1}`, entryFor(i + 1)]),
  );

export const movedIn = day => ({handoverDate: day, occupancyDate: day});
export const repaid = earlyRepaymentDate => ({
  earlyRepaymentDate,
  under10Years: true,
});

/**
 * An employee's ready-built ZEH house in Aichi. Its dated items are the address
 * (2027-01-12), the acquisition tax (02-16) and the first return (03-15).
 */
export const household = (profile, collections) => ({
  ...createHousehold(
    {
      houseType: 'newBuilt',
      prefectureCode: '23',
      handoverDate: '2026-12-18',
      occupancyDate: '2026-12-26',
      energyCategory: 'zeh',
      ...profile,
    },
    at(NOW),
  ),
  ...collections,
});

export const profileOf = fields => household(fields).profile;
export const withEntries = (procedures, profile) =>
  household(profile, {procedures});

/** That household with its dated items closed, so that only `procedures` show. */
export const withOnly = (procedures, profile) =>
  withEntries(
    {
      address: SUBMITTED,
      acquisitionTax: SUBMITTED,
      firstReturn: SUBMITTED,
      ...procedures,
    },
    profile,
  );

export const recordOf = ({
  profile,
  procedures,
  bringItems,
  certificates,
  reminderPrefs,
  programmes,
}) => ({
  profile,
  procedures,
  bringItems,
  certificates,
  reminderPrefs,
  programmes,
});

export const idsOf = items => items.map(({id}) => id);
export const proceduresOf = (home, language = 'en') =>
  deriveProcedures(home, wordings[language]);
export const procedureOf = (home, id) =>
  proceduresOf(home).find(procedure => procedure.id === id);
export const pendingOf = (home, language) =>
  pendingByDate(proceduresOf(home, language));
export const factsFor = ({profile, programmes}) =>
  factsOf(profile, programmesById(programmes));
export const remindersOf = (home, now = NOW, language = 'en') =>
  planReminders(
    home,
    proceduresOf(home, language),
    at(now),
    wordings[language],
  );
