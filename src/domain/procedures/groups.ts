import type {Day} from '../../data/vocabulary';
import {inYear, monthDayOf, plusDays, yearOf} from '../calendar/days';
import {
  byDate,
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

export function groupPending(pending: DatedProcedure[], today: Day) {
  const month = today.slice(0, 7);
  const threeMonthsEnd = plusDays(today, THREE_MONTHS_DAYS);
  const fiscalYearEnd = inYear(
    yearOf(today) + (monthDayOf(today) > FISCAL_YEAR_END ? 1 : 0),
    FISCAL_YEAR_END,
  );
  const groups: Record<GroupName, DatedProcedure[]> = {
    overdue: [],
    thisMonth: [],
    within3Months: [],
    thisFiscalYear: [],
  };
  for (const procedure of pending) {
    const day = procedure.effectiveDueDate;
    if (day < today) {
      groups.overdue.push(procedure);
    } else if (day.startsWith(month)) {
      groups.thisMonth.push(procedure);
    } else if (day <= threeMonthsEnd) {
      groups.within3Months.push(procedure);
    } else if (day <= fiscalYearEnd) {
      groups.thisFiscalYear.push(procedure);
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
