import {rules} from '../../data/rules';
import type {Programme, TemplateKey} from '../../data/types';
import type {Day} from '../../data/vocabulary';
import {inYear, plusDays, plusMonths} from '../calendar/days';
import {laterClaimYears} from '../deduction';
import {
  firstTaxedYearOf,
  firstYearOf,
  giftDatesOf,
  hasLoan,
  isLongTermExcellent,
  isNew,
  prefectureOf,
} from '../home';
import type {HomeFacts, Profile} from '../household';
import {stepId} from '../subsidies';
import type {Guideline} from './procedure';

const {periods} = rules;

/** Ids carry their year, so that another year's item starts open. */
const yearlyId = (key: TemplateKey, year: number) => `${key}-${year}`;

const guideline = (
  key: TemplateKey,
  dueDate: Day | null,
  details?: Partial<Guideline>,
): Guideline => ({
  id: key,
  templateKey: key,
  template: rules.templates[key],
  dueDate,
  ...details,
});

function movingIn(home: HomeFacts) {
  const {handoverDate, occupancyDate} = home;
  const days = prefectureOf(home.prefectureCode)?.days;
  return [
    guideline('address', plusDays(occupancyDate, periods.address.days)),
    home.houseType === 'newCustom' &&
      guideline(
        'registration',
        plusMonths(handoverDate, periods.registration.months),
      ),
    guideline('acquisitionTax', days ? plusDays(handoverDate, days) : null),
  ];
}

function propertyTax(home: HomeFacts) {
  const due = inYear(
    firstTaxedYearOf(home),
    periods.propertyTax.declarationDue,
  );
  return (
    isNew(home) &&
    isLongTermExcellent(home) &&
    // A day before handover was the seller's to meet.
    guideline('longTermDeclaration', due < home.handoverDate ? null : due)
  );
}

function loanDeduction(profile: Profile) {
  const {opens, due, refundYears} = periods.incomeTax;
  const taxReturn = (
    key: TemplateKey,
    year: number,
    details: Partial<Guideline>,
  ) =>
    guideline(key, inYear(year + 1, due), {
      opensOn: inYear(year + 1, opens),
      ...details,
    });
  const firstYear = firstYearOf(profile);
  return [
    hasLoan(profile) &&
      taxReturn('firstReturn', firstYear, {
        refundLimit: inYear(firstYear + refundYears, '12-31'),
      }),
    ...laterClaimYears(profile).map(taxYear =>
      profile.loanClaim === 'employer'
        ? guideline('yearEnd', null, {
            id: yearlyId('yearEnd', taxYear),
            taxYear,
          })
        : taxReturn('annualReturn', taxYear, {
            id: yearlyId('annualReturn', taxYear),
            taxYear,
          }),
    ),
  ];
}

function gift({giftYear, houseType, handoverDate, occupancyDate}: HomeFacts) {
  if (giftYear === null) {
    return [];
  }
  const {opensOn, due, moveInBy, amendBy} = giftDatesOf(giftYear);
  const condition = (key: TemplateKey, day: Day) =>
    guideline(key, day, {id: yearlyId(key, giftYear), staysPut: true});
  return [
    guideline('giftDeclaration', due, {
      id: yearlyId('giftDeclaration', giftYear),
      opensOn,
    }),
    houseType === 'newCustom' &&
      handoverDate > due &&
      condition('giftRidgeRaising', due),
    occupancyDate > due && condition('giftMoveIn', moveInBy),
    occupancyDate > moveInBy && condition('giftAmendedReturn', amendBy),
  ];
}

export const programmeGuidelines = (programme: Programme): Guideline[] =>
  programme.steps.flatMap(step => {
    const template = rules.stepTemplates[step.template];
    return template
      ? {
          id: stepId(programme, step),
          templateKey: step.template,
          template,
          dueDate: null,
          programme,
          step,
        }
      : [];
  });

export const generateGuidelines = (
  profile: Profile,
  programmes: Programme[],
): Guideline[] =>
  [
    ...movingIn(profile),
    propertyTax(profile),
    ...loanDeduction(profile),
    ...gift(profile),
    guideline('insurance', null),
    programmes.length === 0 && guideline('subsidy', null),
    ...programmes.flatMap(programmeGuidelines),
  ].filter(item => item !== false);
