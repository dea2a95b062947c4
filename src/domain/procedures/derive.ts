import {lruMemoize} from 'reselect';
import type {Wording} from '../../i18n/wording';
import {yearOf} from '../calendar/days';
import {categoryShifts, shiftToOpenDay} from '../calendar/shifting';
import {firstYearOf} from '../home';
import {
  BLANK_ENTRY,
  type CustomDeadline,
  type Entry,
  type HomeRecord,
  type Profile,
} from '../household';
import {programmesById} from '../subsidies';
import {generateGuidelines} from './guidelines';
import type {Guideline, Procedure} from './procedure';

type Definition = Pick<
  Procedure,
  | 'id'
  | 'title'
  | 'shortTitle'
  | 'category'
  | 'dueDate'
  | 'reminderOffsets'
  | 'guideline'
>;

function fromGuideline(guideline: Guideline, wording: Wording): Definition {
  const {id, template, dueDate, taxYear, programme} = guideline;
  const {language} = wording;
  const prefix = programme ? programme.shortName[language] + wording.colon : '';
  const suffix = taxYear ? ` ${wording.taxYear(taxYear)}` : '';
  return {
    id,
    title: prefix + template.title[language] + suffix,
    shortTitle: prefix + template.shortTitle[language],
    category: template.category,
    dueDate,
    reminderOffsets: template.reminderOffsets,
    guideline,
  };
}

const fromCustom = (id: string, custom: CustomDeadline): Definition => ({
  id,
  shortTitle: custom.title,
  guideline: null,
  ...custom,
});

function combine(
  definition: Definition,
  entry: Entry,
  firstYear: number,
): Procedure {
  const {dueDate, category, guideline} = definition;
  const shifts = dueDate && categoryShifts(category) && !guideline?.staysPut;
  const standardDate = shifts ? shiftToOpenDay(dueDate).day : dueDate;
  const effectiveDueDate = entry.userOverrideDate ?? standardDate;
  const calendarYear = effectiveDueDate
    ? yearOf(effectiveDueDate)
    : (guideline?.taxYear ?? firstYear);
  return {
    templateKey: guideline?.templateKey ?? null,
    standardDate,
    effectiveDueDate,
    shifted: !entry.userOverrideDate && standardDate !== dueDate,
    year: Math.max(1, calendarYear - firstYear + 1),
    status: entry.status,
    submittedAt: entry.submittedAt,
    userOverrideDate: entry.userOverrideDate,
    unconfirmed: entry.unconfirmed,
    note: entry.note,
    ...definition,
  };
}

// Most edits change none of these, and unchanged rows then need no redraw.
const generatedDefinitions = lruMemoize(
  (profile: Profile, programmes: string[], wording: Wording) =>
    generateGuidelines(profile, programmesById(programmes)).map(guideline =>
      fromGuideline(guideline, wording),
    ),
);

/** Every procedure of a household: the generated ones, then the custom ones. */
export function deriveProcedures(
  record: Pick<HomeRecord, 'profile' | 'programmes' | 'procedures'>,
  wording: Wording,
): Procedure[] {
  const {profile, programmes, procedures: entries} = record;
  const generated = generatedDefinitions(profile, programmes, wording);
  const custom = Object.entries(entries).flatMap(([id, entry]) =>
    entry.custom ? fromCustom(id, entry.custom) : [],
  );
  const firstYear = firstYearOf(profile);
  return [...generated, ...custom].map(definition =>
    combine(definition, entries[definition.id] ?? BLANK_ENTRY, firstYear),
  );
}
