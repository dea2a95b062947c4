import {rules} from '../data/rules';
import {yearOf} from './calendar/days';
import {deductionFor, endingRepaymentOf, laterClaimYears} from './deduction';
import {
  firstTaxedYearOf,
  firstYearOf,
  hasLoan,
  isLongTermExcellent,
  isNew,
  TIMELINE_YEARS,
} from './home';
import type {Profile} from './household';
import {byDate, type Procedure} from './procedures/procedure';

const MILESTONES = [
  'firstReturn',
  'yearEndStart',
  'propertyTaxIncrease',
  'deductionEnd',
] as const;
export type Milestone = (typeof MILESTONES)[number];

export interface TimelineYear {
  /** From 1. The row after year 13 holds everything later. */
  number: number;
  /** Null for that last row. */
  calendarYear: number | null;
  milestones: Milestone[];
  procedures: Procedure[];
}

function reducedTaxYears(profile: Profile) {
  const {reducedYears, longTermExtraYears, fireResistantExtraYears} =
    rules.periods.propertyTax;
  return (
    reducedYears +
    (isLongTermExcellent(profile) ? longTermExtraYears : 0) +
    (profile.fireResistant ? fireResistantExtraYears : 0)
  );
}

function deductionEndYear(profile: Profile) {
  const deduction = deductionFor(profile);
  const repaid = endingRepaymentOf(profile);
  const end = Math.min(
    deduction ? firstYearOf(profile) + deduction.years - 1 : Infinity,
    repaid ? Math.max(yearOf(repaid), firstYearOf(profile)) : Infinity,
  );
  return deduction?.years === 0 || end === Infinity ? null : end;
}

/** The calendar year of each milestone, or null where it does not apply. */
export function milestonesOf(
  profile: Profile,
): Record<Milestone, number | null> {
  const [firstLaterYear = null] = laterClaimYears(profile);
  return {
    firstReturn: hasLoan(profile) ? firstYearOf(profile) + 1 : null,
    yearEndStart: profile.loanClaim === 'employer' ? firstLaterYear : null,
    propertyTaxIncrease: isNew(profile)
      ? firstTaxedYearOf(profile) + reducedTaxYears(profile)
      : null,
    deductionEnd: deductionEndYear(profile),
  };
}

export function buildTimeline(
  profile: Profile,
  procedures: Procedure[],
): TimelineYear[] {
  const milestoneYears = milestonesOf(profile);
  const sorted = [...procedures].sort(byDate);
  const years = Array.from({length: TIMELINE_YEARS}, (_, index) => {
    const calendarYear = firstYearOf(profile) + index;
    return {
      number: index + 1,
      calendarYear,
      milestones: MILESTONES.filter(
        name => milestoneYears[name] === calendarYear,
      ),
      procedures: sorted.filter(({year}) => year === index + 1),
    };
  });
  const later = {
    number: TIMELINE_YEARS + 1,
    calendarYear: null,
    milestones: [],
    procedures: sorted.filter(({year}) => year > TIMELINE_YEARS),
  };
  return later.procedures.length > 0 ? [...years, later] : years;
}
