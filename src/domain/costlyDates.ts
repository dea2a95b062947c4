import {rules} from '../data/rules';
import type {Day} from '../data/vocabulary';
import {inYear, plusMonths, yearOf} from './calendar/days';
import {shiftToOpenDay} from './calendar/shifting';
import {firstYearOf, giftDatesOf, hasLoan} from './home';
import type {HomeFacts} from './household';

/** Dates that are valid, but may cost the owner a benefit. */
export interface CostlyDate {
  kind:
    | 'lateMoveIn'
    | 'giftLateHandover'
    | 'giftRidgeRaising'
    | 'giftLateMoveIn'
    | 'giftBeforeLoanReturn'
    | 'giftAfterHandover'
    | 'giftUnconfirmed';
  /** The day that the notice names. */
  date: Day;
  years?: number;
}

export function costlyLoanDates(home: HomeFacts): CostlyDate[] {
  const {moveInMonths} = rules.periods.loanDeduction;
  const date = plusMonths(home.handoverDate, moveInMonths);
  return hasLoan(home) && home.occupancyDate > date
    ? [{kind: 'lateMoveIn', date}]
    : [];
}

export function costlyGiftDates(home: HomeFacts): CostlyDate[] {
  const {giftYear, handoverDate, occupancyDate, houseType} = home;
  if (giftYear === null) {
    return [];
  }
  const {due, moveInBy} = giftDatesOf(giftYear);
  const {lastKnownYear} = rules.periods.gift;
  const years = firstYearOf(home) - giftYear;
  const candidates: (CostlyDate | false)[] = [
    handoverDate > due && {
      kind: houseType === 'newCustom' ? 'giftRidgeRaising' : 'giftLateHandover',
      date: due,
    },
    occupancyDate > moveInBy && {kind: 'giftLateMoveIn', date: moveInBy},
    hasLoan(home) &&
      years > 0 && {
        kind: 'giftBeforeLoanReturn',
        date: shiftToOpenDay(due).day,
        years,
      },
    giftYear > yearOf(handoverDate) && {
      kind: 'giftAfterHandover',
      date: handoverDate,
    },
    giftYear > lastKnownYear && {
      kind: 'giftUnconfirmed',
      date: inYear(lastKnownYear, '12-31'),
    },
  ];
  return candidates.filter(candidate => candidate !== false);
}

const ADVICE: CostlyDate['kind'][] = [
  'giftRidgeRaising',
  'giftBeforeLoanReturn',
];

/** Advice to act by a day is of no use after it. A risk stays. */
export const stillMatters = ({kind, date}: CostlyDate, today: Day) =>
  !ADVICE.includes(kind) || date >= today;
