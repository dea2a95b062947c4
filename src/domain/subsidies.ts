import {rules} from '../data/rules';
import type {DateOffer, Programme, ProgrammeStep} from '../data/types';
import type {BuildingType, Day} from '../data/vocabulary';
import {isDay, plusDays, plusMonths} from './calendar/days';
import {fitted, type Facts} from './facts';
import type {HomeFacts} from './household';

export const programmesById = (ids: string[]) =>
  rules.programmes.filter(programme => ids.includes(programme.id));

export const programmesFor = (home: HomeFacts) =>
  rules.programmes.filter(
    ({houseTypes, prefectureCode = home.prefectureCode}) =>
      houseTypes.includes(home.houseType) &&
      prefectureCode === home.prefectureCode,
  );

export const stepId = (programme: Programme, step: ProgrammeStep) =>
  `subsidy-${programme.id}-${step.key}`;

/** Some kinds of home have an earlier last day than the programme's own. */
export function closingDayOf(programme: Programme, facts: Facts) {
  const offer = programme.steps.find(({key}) => key === 'application')?.offer;
  const [own] = offer?.kind === 'fixed' ? fitted(offer.dates, facts) : [];
  return own?.date ?? programme.applicationsClose;
}

interface OfferAnswers {
  building: BuildingType | null;
  countFrom: Day | null;
}

/** Null until the owner has given the answer that the offer depends on. */
export function offeredDate(
  offer: DateOffer,
  {building, countFrom}: OfferAnswers,
  facts: Facts,
): Day | null {
  switch (offer.kind) {
    case 'fixed':
      return fitted(offer.dates, facts)[0]?.date ?? null;
    case 'byBuilding':
      return building && offer.dates[building];
    case 'counted': {
      if (!countFrom) {
        return null;
      }
      const {months = 0, days = 0, latest} = offer;
      const counted = plusDays(plusMonths(countFrom, months), days);
      const date = latest && latest < counted ? latest : counted;
      return isDay(date) ? date : null;
    }
  }
}
