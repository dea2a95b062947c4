import type {Conditional, Programme} from '../data/types';
import {FLAGS, type Fact, type Flag} from '../data/vocabulary';
import {deductionFor, transitionFor} from './deduction';
import {energyCategoryOf, giftDatesOf, isNew} from './home';
import type {HomeFacts} from './household';

export type Facts = ReadonlySet<Fact>;

export function factsOf(home: HomeFacts, programmes: Programme[]): Facts {
  const giftDue =
    home.giftYear === null ? null : giftDatesOf(home.giftYear).due;
  const flags: Record<Flag, boolean> = {
    lenderReports: home.lenderReporting === 'yes',
    lenderUnknown: home.lenderReporting === 'unknown',
    dealerRenovated: home.dealerRenovated && !isNew(home),
    earlyPermit: home.earlyPermit && transitionFor(home) !== undefined,
    familyAddOn: Boolean(deductionFor(home)?.familyAddOnManYen),
    gift: giftDue !== null,
    handoverAfterGiftDeadline: giftDue !== null && home.handoverDate > giftDue,
    moveInAfterGiftDeadline: giftDue !== null && home.occupancyDate > giftDue,
    subsidy: programmes.length > 0,
    subsidyForHouse: programmes.some(programme => programme.forHouse),
  };
  return new Set([
    home.houseType,
    home.loanClaim,
    energyCategoryOf(home),
    ...FLAGS.filter(flag => flags[flag]),
  ]);
}

/** Keeps the rule texts that apply to this household. */
export const fitted = <T extends Conditional>(
  items: T[] | undefined,
  facts: Facts,
) =>
  (items ?? []).filter(
    ({when = [], unless = []}) =>
      when.every(fact => facts.has(fact)) &&
      !unless.some(fact => facts.has(fact)),
  );
