import {rules} from '../../data/rules';
import type {Day} from '../../data/vocabulary';
import {inYear, isDay, plusDays, plusYears, yearOf} from '../calendar/days';
import {closureOn} from '../calendar/shifting';
import {ownDate} from '../household';
import {isOpen, type Procedure} from './procedure';

export const acquisitionTaxChoices = (handoverDate: Day) =>
  rules.periods.acquisitionTax.usualDays.map(count => ({
    count,
    date: plusDays(handoverDate, count),
  }));

export const insuranceChoices = (handoverDate: Day) =>
  rules.periods.insurance.termYears.map(count => ({
    count,
    date: plusYears(handoverDate, count),
  }));

const yearEndYearOf = ({templateKey, guideline}: Procedure) =>
  templateKey === 'yearEnd' ? guideline?.taxYear : undefined;

/** Where the picker opens. It is never saved unless the user picks it. */
export function likelyDay(procedure: Procedure) {
  const taxYear = yearEndYearOf(procedure);
  return taxYear ? inYear(taxYear, '11-01') : undefined;
}

/** The next year-end adjustment, if it has no date and so no reminder. */
export function undatedYearEnd(procedures: Procedure[], thisYear: number) {
  const next = procedures.find(
    item => isOpen(item) && (yearEndYearOf(item) ?? 0) >= thisYear,
  );
  return next?.effectiveDueDate ? undefined : next;
}

const yearsAfter = (from: Procedure, procedure: Procedure) =>
  (yearEndYearOf(procedure) ?? 0) - (yearEndYearOf(from) ?? Infinity);

export const laterYearEnds = (procedures: Procedure[], from: Procedure) =>
  procedures.filter(item => isOpen(item) && yearsAfter(from, item) > 0);

/** Carries one year's company deadline over to each later, open year. */
export const sameDayInLaterYears = (
  procedures: Procedure[],
  from: Procedure,
  date: Day,
) =>
  Object.fromEntries(
    laterYearEnds(procedures, from).flatMap(procedure => {
      const carried = plusYears(date, yearsAfter(from, procedure));
      return isDay(carried) ? [[procedure.id, ownDate(carried)]] : [];
    }),
  );

/** What is worth a second look about a date that the user has entered. */
export function doubtsAbout(procedure: Procedure, date: Day, today: Day) {
  const {standardDate, category} = procedure;
  const taxYear = yearEndYearOf(procedure);
  return [
    standardDate !== null && date > standardDate && ('afterGuideline' as const),
    taxYear !== undefined && yearOf(date) !== taxYear && ('otherYear' as const),
    category === 'insurance' && date < today && ('expired' as const),
    date >= today && closureOn(date) !== null && ('closedDay' as const),
  ].filter(doubt => doubt !== false);
}
