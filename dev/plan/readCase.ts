import {array, object, string} from 'yup';
import {instantInJapan, isDay} from '../../src/domain/calendar/days';
import {
  BLANK_ENTRY,
  createHousehold,
  CUSTOM_ID_PREFIX,
  DEFAULT_CUSTOM,
  type CustomDeadline,
  type Entry,
  type NewProfile,
} from '../../src/domain/household';
import {answersFrom} from '../../src/domain/profileAnswers';
import {recordFields} from '../../src/domain/storage/schema';
import {cleanText, LIMITS} from '../../src/domain/validation/fields';
import {profileForm} from '../../src/domain/validation/forms';

interface Case {
  now: string;
  profile: NewProfile;
  custom?: (Partial<CustomDeadline> & {title: string; date: string})[];
  programmes?: string[];
  overrides?: Record<string, string>;
  submitted?: string[];
}

const caseShape = object({
  now: string()
    .required()
    .test(
      'time',
      'now must be a time in Japan, such as 2027-01-07T08:00',
      now =>
        isDay(now.slice(0, 10)) &&
        /^(T([01]\d|2[0-3]):[0-5]\d)?$/.test(now.slice(10)),
    ),
  profile: object().required(),
  custom: array(object({title: string().defined()})).max(
    LIMITS.customDeadlines,
  ),
  programmes: array(),
  overrides: object(),
  submitted: array(),
})
  .noUnknown()
  .required()
  .label('the case');

/** Holds a case to the same rules as the app's forms and storage. */
export function readCase(input: unknown) {
  caseShape.validateSync(input, {strict: true});
  const given = input as Case;
  const [today = '', time = '00:00'] = given.now.split('T');
  const now = instantInJapan(today, time);
  const household = createHousehold(given.profile, now);
  const entries = household.procedures;
  const change = (id: string, fields: Partial<Entry>) => {
    entries[id] = {...BLANK_ENTRY, ...entries[id], ...fields};
  };

  household.programmes = given.programmes ?? [];
  given.custom?.forEach(({title, date, ...rest}, index) =>
    change(CUSTOM_ID_PREFIX + (index + 1), {
      custom: {
        ...DEFAULT_CUSTOM,
        ...rest,
        title: cleanText(title),
        dueDate: date,
      },
    }),
  );
  for (const [id, userOverrideDate] of Object.entries(given.overrides ?? {})) {
    change(id, {userOverrideDate});
  }
  for (const id of given.submitted ?? []) {
    change(id, {status: 'submitted', submittedAt: today});
  }

  object(recordFields).validateSync(household, {strict: true});
  profileForm.validateSync(answersFrom(household.profile), {context: {today}});
  return {household, now};
}
