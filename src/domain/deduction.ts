import {rules} from '../data/rules';
import {yearOf, yearsFrom} from './calendar/days';
import {
  energyCategoryOf,
  firstYearOf,
  hasLoan,
  isNew,
  lastYearOf,
} from './home';
import type {HomeFacts, Profile} from './household';

export interface Deduction {
  /** 0 where none is expected. */
  years: number;
  loanLimitManYen: number | null;
  /** The part of the limit that comes from being a family or young couple. */
  familyAddOnManYen: number;
}

function rowFor(home: HomeFacts) {
  const year = firstYearOf(home);
  const usedKind = home.dealerRenovated ? 'dealerRenovated' : 'used';
  const house = isNew(home) ? 'new' : usedKind;
  return hasLoan(home)
    ? rules.deduction.rows.find(
        row =>
          row.house === house &&
          row.occupancyYearFrom <= year &&
          year <= row.occupancyYearTo &&
          row.energyCategories.includes(energyCategoryOf(home)),
      )
    : undefined;
}

/** The permit dates that this home's row depends on, if any. */
export const transitionFor = (home: HomeFacts) => rowFor(home)?.transition;

/** Null with no loan, and for a year that the table does not cover. */
export function deductionFor(home: HomeFacts): Deduction | null {
  const row = rowFor(home);
  if (!row) {
    return null;
  }
  const {years, loanLimitManYen} = (home.earlyPermit && row.transition) || row;
  const familyLimit = home.childOrYoungCouple && row.familyLimitManYen;
  return familyLimit && loanLimitManYen
    ? {
        years,
        loanLimitManYen: familyLimit,
        familyAddOnManYen: familyLimit - loanLimitManYen,
      }
    : {years, loanLimitManYen, familyAddOnManYen: 0};
}

/** Why there are no figures to show, or null if there are. */
export function deductionGapOf(home: HomeFacts) {
  const deduction = deductionFor(home);
  if (!deduction) {
    return hasLoan(home) ? 'notCovered' : 'noLoan';
  }
  return deduction.years === 0 ? 'none' : null;
}

/** The day of an early repayment that ends the deduction. */
export const endingRepaymentOf = (profile: Profile) =>
  hasLoan(profile) && profile.under10Years ? profile.earlyRepaymentDate : null;

/** The tax years after the first in which the deduction is claimed. */
export function laterClaimYears(profile: Profile): number[] {
  if (!hasLoan(profile)) {
    return [];
  }
  const first = firstYearOf(profile);
  const deduction = deductionFor(profile);
  const repaid = endingRepaymentOf(profile);
  const last = Math.min(
    deduction ? first + deduction.years - 1 : lastYearOf(profile),
    repaid ? yearOf(repaid) - 1 : Infinity,
  );
  return yearsFrom(first + 1, last);
}
