import type {Day, HouseType} from '../data/vocabulary';
import {energyCategoryOf, isNew} from './home';
import {DEFAULT_FACTS, type HomeFacts} from './household';

/** The profile form's values: the facts, with room for "not answered yet". */
export interface ProfileAnswers extends Pick<
  HomeFacts,
  keyof typeof DEFAULT_FACTS
> {
  houseType: HouseType | null;
  prefectureCode: string | null;
  handoverDate: Day | null;
  occupancyDate: Day | null;
  completion: 'atHandover' | 'earlier' | null;
  giftReceived: boolean;
  /** Asked on Onboarding where the prefecture has no figure. */
  acquisitionTaxDate: Day | null;
}

export const BLANK_ANSWERS: ProfileAnswers = {
  ...DEFAULT_FACTS,
  houseType: null,
  prefectureCode: null,
  handoverDate: null,
  occupancyDate: null,
  completion: null,
  giftReceived: false,
  acquisitionTaxDate: null,
};

export function answersFrom(home: HomeFacts): ProfileAnswers {
  // Only a new long-term excellent home was made to answer this.
  const undated = isNew(home) && home.longTermExcellent ? 'atHandover' : null;
  return {
    ...home,
    energyCategory: energyCategoryOf(home),
    completion: home.completionDate ? 'earlier' : undated,
    giftReceived: home.giftYear !== null,
    acquisitionTaxDate: null,
  };
}

/** Null until the four answers with no default have been given. */
export function factsFrom(answers: ProfileAnswers): HomeFacts | null {
  const {houseType, prefectureCode, handoverDate, occupancyDate} = answers;
  if (!houseType || !prefectureCode || !handoverDate || !occupancyDate) {
    return null;
  }
  const builtEarlier = isNew({houseType}) && answers.completion === 'earlier';
  return {
    houseType,
    prefectureCode,
    handoverDate,
    occupancyDate,
    completionDate: builtEarlier ? answers.completionDate : null,
    giftYear: answers.giftReceived ? answers.giftYear : null,
    energyCategory: answers.energyCategory,
    longTermExcellent: answers.longTermExcellent,
    fireResistant: answers.fireResistant,
    dealerRenovated: answers.dealerRenovated,
    earlyPermit: answers.earlyPermit,
    loanClaim: answers.loanClaim,
    lenderReporting: answers.lenderReporting,
    childOrYoungCouple: answers.childOrYoungCouple,
  };
}
