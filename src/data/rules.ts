import certificates from './certificates.json';
import deduction from './deduction.json';
import edition from './edition.json';
import giftConditions from './giftConditions.json';
import holidays from './holidays.json';
import periods from './periods.json';
import prefectures from './prefectures.json';
import programmes from './subsidies/programmes.json';
import stepTemplates from './subsidies/steps.json';
import acquisitionTax from './templates/acquisitionTax.json';
import address from './templates/address.json';
import annualReturn from './templates/annualReturn.json';
import firstReturn from './templates/firstReturn.json';
import giftAmendedReturn from './templates/giftAmendedReturn.json';
import giftDeclaration from './templates/giftDeclaration.json';
import giftMoveIn from './templates/giftMoveIn.json';
import giftRidgeRaising from './templates/giftRidgeRaising.json';
import insurance from './templates/insurance.json';
import longTermDeclaration from './templates/longTermDeclaration.json';
import registration from './templates/registration.json';
import subsidy from './templates/subsidy.json';
import yearEnd from './templates/yearEnd.json';
import type {RuleSet} from './types';

// JSON imports widen unions to string, so test/data checks the shape instead.
export const rules = {
  ...edition,
  periods,
  holidays,
  prefectures,
  deduction,
  templates: {
    address,
    registration,
    acquisitionTax,
    longTermDeclaration,
    firstReturn,
    yearEnd,
    annualReturn,
    giftDeclaration,
    giftRidgeRaising,
    giftMoveIn,
    giftAmendedReturn,
    insurance,
    subsidy,
  },
  giftConditions,
  programmes,
  stepTemplates,
  certificates,
} as RuleSet;
