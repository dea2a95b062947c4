import type {Day} from '../../data/vocabulary';
import {inYear, monthDayOf, plusDays, yearOf} from '../calendar/days';
import {
  byDate,
  isPast,
  isPending,
  needsDate,
  type DatedProcedure,
  type Procedure,
} from './procedure';

export const GROUP_NAMES = [
  'overdue',
  'thisMonth',
  'within3Months',
  'thisFiscalYear',
] as const;
export type GroupName = (typeof GROUP_NAMES)[number];

const THREE_MONTHS_DAYS = 90;
const FISCAL_YEAR_END = '03-31';

/** The open, dated procedures, nearest first. */
export const pendingByDate = (procedures: Procedure[]) =>
  procedures.filter(isPending).sort(byDate);

/** Returns a function that names a day's group, or null if it is too far off. */
export function groupFinder(today: Day) {
  const month = today.slice(0, 7);
  const threeMonthsEnd = plusDays(today, THREE_MONTHS_DAYS);
  const fiscalYearEnd = inYear(
    yearOf(today) + (monthDayOf(today) > FISCAL_YEAR_END ? 1 : 0),
    FISCAL_YEAR_END,
  );
  return (day: Day): GroupName | null => {
    if (day < today) {
      return 'overdue';
    }
    if (day.startsWith(month)) {
      return 'thisMonth';
    }
    if (day <= threeMonthsEnd) {
      return 'within3Months';
    }
    return day <= fiscalYearEnd ? 'thisFiscalYear' : null;
  };
}

export function groupPending(pending: DatedProcedure[], today: Day) {
  const groupOf = groupFinder(today);
  const groups: Record<GroupName, DatedProcedure[]> = {
    overdue: [],
    thisMonth: [],
    within3Months: [],
    thisFiscalYear: [],
  };
  for (const procedure of pending) {
    const name = groupOf(procedure.effectiveDueDate);
    if (name) {
      groups[name].push(procedure);
    }
  }
  return groups;
}

/** Of the year-end items only this year's, as the rest can wait. */
export const needingDate = (procedures: Procedure[], today: Day) =>
  procedures
    .filter(needsDate)
    .filter(
      ({guideline}) =>
        !guideline?.taxYear || guideline.taxYear === yearOf(today),
    );

/** What a late installer may have done already. */
export const openButPast = (procedures: Procedure[], today: Day) =>
  procedures.filter(procedure => isPast(procedure, today)).sort(byDate);
