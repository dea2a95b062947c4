import {rules} from '../data/rules';
import type {EnergyCategory} from '../data/vocabulary';
import {inYear, monthDayOf, plusMonths, yearOf} from './calendar/days';
import type {HomeFacts} from './household';

export const TIMELINE_YEARS = 13;

export const isNew = (home: Pick<HomeFacts, 'houseType'>) =>
  home.houseType !== 'used';

export const hasLoan = (home: Pick<HomeFacts, 'loanClaim'>) =>
  home.loanClaim !== 'noLoan';

/** Either answer makes a home long-term excellent. */
export const energyCategoryOf = (home: HomeFacts): EnergyCategory =>
  home.longTermExcellent ? 'longTermExcellent' : home.energyCategory;

export const isLongTermExcellent = (home: HomeFacts) =>
  energyCategoryOf(home) === 'longTermExcellent';

/** The occupancy year, unless handover is later: only an owner can claim. */
export const firstYearOf = (home: HomeFacts) =>
  Math.max(yearOf(home.occupancyDate), yearOf(home.handoverDate));

export const lastYearOf = (home: HomeFacts) =>
  firstYearOf(home) + TIMELINE_YEARS - 1;

/** Property tax falls on whatever stands on January 1. */
export function firstTaxedYearOf(home: HomeFacts) {
  const completed = home.completionDate ?? home.handoverDate;
  return yearOf(completed) + (monthDayOf(completed) === '01-01' ? 0 : 1);
}

export const prefectureOf = (code: string | null) =>
  rules.prefectures.find(prefecture => prefecture.code === code);

export function giftDatesOf(giftYear: number) {
  const {opens, due, moveInLimit, amendMonths} = rules.periods.gift;
  const moveInBy = inYear(giftYear + 1, moveInLimit);
  return {
    opensOn: inYear(giftYear + 1, opens),
    /** The day to declare by, and to have the home by. */
    due: inYear(giftYear + 1, due),
    moveInBy,
    amendBy: plusMonths(moveInBy, amendMonths),
  };
}
