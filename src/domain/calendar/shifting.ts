import {rules} from '../../data/rules';
import type {Category, Day} from '../../data/vocabulary';
import type {Localized} from '../../i18n/language';
import {isWeekend, monthDayOf, plusDays} from './days';

/** Why offices are closed. A holiday is given by its name. */
export type Closure = 'yearEnd' | 'weekend' | Localized;

const SHIFTING_CATEGORIES = new Set<Category>([
  'address',
  'registration',
  'acquisitionTax',
  'loanDeduction',
  'gift',
  'propertyTax',
]);

export const categoryShifts = (category: Category) =>
  SHIFTING_CATEGORIES.has(category);

export function closureOn(day: Day): Closure | null {
  const {startMD, endMD} = rules.periods.closure;
  const monthDay = monthDayOf(day);
  if (monthDay >= startMD || monthDay <= endMD) {
    return 'yearEnd';
  }
  return rules.holidays[day] ?? (isWeekend(day) ? 'weekend' : null);
}

/** The first open day from `from`, and each closure passed on the way. */
export function shiftToOpenDay(from: Day) {
  const closures = new Set<Closure>();
  let day = from;
  for (let closure = closureOn(day); closure; closure = closureOn(day)) {
    closures.add(closure);
    day = plusDays(day, 1);
  }
  return {day, closures};
}

/** `day`, or the nearest open day before it. */
export const lastOpenDay = (day: Day): Day =>
  closureOn(day) ? lastOpenDay(plusDays(day, -1)) : day;
