import {array, object, string} from 'yup';
import {dayInJapan} from '../../src/domain/calendar/days';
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
import {parseJapanTime} from '../standIns/japanTime';

interface Case {
  now: string;
  profile: NewProfile;
  custom?: (Partial<CustomDeadline> & {title: string; date: string})[];
  programmes?: string[];
  overrides?: Record<string, string>;
  submitted?: string[];
}

const caseShape = object({
  now: string().required(),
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
  const now = parseJapanTime(given.now);
  const today = dayInJapan(now);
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
