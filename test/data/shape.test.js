import {isMatch} from 'date-fns/isMatch';
import {array, boolean, lazy, number, object, string} from 'yup';
import {rules} from '../../src/data/rules';
import {
  BUILDING_TYPES,
  CATEGORIES,
  CERTIFICATE_TYPES,
  ENERGY_CATEGORIES,
  FLAGS,
  HOUSE_TYPES,
  LOAN_CLAIMS,
  REGIONS,
} from '../../src/data/vocabulary';
import {LANGUAGES} from '../../src/i18n/language';

const shape = fields => object(fields).noUnknown().required();
const keyed = (keys, value) =>
  shape(Object.fromEntries(keys.map(name => [name, value])));
const record = value => lazy(entries => keyed(Object.keys(entries), value));
const list = item => array(item).required();
const oneOf = values => string().oneOf(values).required();
const uniqueBy = field => ({
  message: `\${path} repeats a ${field}`,
  test: items => new Set(items.map(item => item[field])).size === items.length,
});

const text = string().trim().required();
const count = number().integer().min(0).required();
const positive = count.min(1);
const year = count.min(2000).max(2100);
const url = text.url();
// Procedure ids join these with hyphens, and links carry the result.
const id = text.matches(/^[a-z][A-Za-z0-9]*$/);
const stepKey = text.matches(/^[a-z][A-Za-z]*$/);

const isDay = value =>
  /^\d{4}-\d\d-\d\d$/.test(value) && isMatch(value, 'yyyy-MM-dd');
const day = text.test({
  message: '${path} is not a real day',
  skipAbsent: true,
  test: isDay,
});
const monthDay = text.test({
  message: '${path} is not a day of every year',
  test: value => isDay(`2026-${value}`),
});

const localized = keyed(LANGUAGES, text);
const source = shape({title: localized, url: url.optional()});
const sources = list(source).min(1);
const facts = array(
  oneOf([...FLAGS, ...HOUSE_TYPES, ...ENERGY_CATEGORIES, ...LOAN_CLAIMS]),
).min(1);
const conditional = fields => shape({...fields, when: facts, unless: facts});
const points = list(conditional({text: localized}));

const template = shape({
  category: oneOf(CATEGORIES),
  title: localized,
  shortTitle: localized,
  office: localized,
  form: text.optional(),
  whenAndWhere: localized,
  datePrompt: localized.optional(),
  dateHelp: localized.optional(),
  bringItems: list(
    conditional({key: id, label: localized, hint: localized.optional()}),
  ),
  overlooked: points,
  ifLate: localized,
  ifShifted: localized.optional(),
  followUps: list(
    conditional({
      title: localized,
      hint: localized,
      category: oneOf(CATEGORIES),
      due: oneOf(['sameDay', 'addressRegister']).optional(),
    }),
  ),
  reminderOffsets: list(count).min(1),
  sources,
});

// The owner dates every step, so each must say how to find its date.
const stepTemplate = template.shape({
  category: oneOf(['subsidy']),
  datePrompt: localized,
  dateHelp: localized,
});

const offerFields = {
  fixed: {dates: list(conditional({date: day})).min(1)},
  byBuilding: {dates: keyed(BUILDING_TYPES, day)},
  counted: {
    from: localized,
    months: positive.optional(),
    days: positive.when('months', ([months], days) =>
      months ? days.optional() : days,
    ),
    latest: day.optional(),
  },
};
const offer = lazy(value =>
  shape({
    kind: oneOf(Object.keys(offerFields)),
    confirmed: boolean().required(),
    ...offerFields[value?.kind],
  }).optional(),
);

const step = shape({
  key: stepKey,
  template: oneOf(Object.keys(rules.stepTemplates)),
  offer,
  openEnded: boolean(),
});

const programme = shape({
  id,
  name: localized,
  shortName: localized,
  summary: localized,
  houseTypes: list(oneOf(HOUSE_TYPES)).min(1),
  prefectureCode: oneOf(rules.prefectures.map(({code}) => code)).optional(),
  applicationsClose: day.optional(),
  forHouse: boolean().required(),
  restriction: localized,
  steps: list(step).min(1).max(4).test(uniqueBy('key')),
  sources,
});

const prefecture = shape({
  code: text,
  name: localized,
  kana: text.matches(/^\p{Script=Hiragana}+$/u),
  region: oneOf(REGIONS),
  days: positive.nullable(),
  source: shape({url, official: boolean().required()}).when('days', {
    is: null,
    then: schema => schema.optional(),
  }),
});

const deductionRow = shape({
  occupancyYearFrom: year,
  occupancyYearTo: year,
  house: oneOf(['new', 'used', 'dealerRenovated']),
  energyCategories: list(oneOf(ENERGY_CATEGORIES)).min(1),
  years: count,
  loanLimitManYen: positive.nullable(),
  familyLimitManYen: positive.optional(),
  transition: shape({
    permitBy: day,
    builtBy: day,
    years: positive,
    loanLimitManYen: positive,
  }).optional(),
});

const certificate = shape({
  name: localized,
  summary: localized,
  ifLost: localized,
  // May be empty: no statute says how to replace a contract or a policy.
  sources: list(source),
});

const period = fields => shape({...fields, basis: text});
const periods = shape({
  closure: period({startMD: monthDay, endMD: monthDay}),
  address: period({days: positive}),
  registration: period({months: positive}),
  addressRegister: period({months: positive, notBefore: day}),
  acquisitionTax: period({usualDays: list(positive).min(1)}),
  insurance: period({termYears: list(positive).min(1)}),
  incomeTax: period({opens: monthDay, due: monthDay, refundYears: positive}),
  loanDeduction: period({moveInMonths: positive}),
  gift: period({
    opens: monthDay,
    due: monthDay,
    moveInLimit: monthDay,
    amendMonths: positive,
    lastKnownYear: year,
  }),
  propertyTax: period({
    declarationDue: monthDay,
    reducedYears: positive,
    longTermExtraYears: count,
    fireResistantExtraYears: count,
  }),
});

const ruleSet = shape({
  version: text.matches(/^\d{4}\.\d\d$/),
  reviewMonths: list(positive.max(12)).min(1),
  periods,
  holidays: record(localized),
  prefectures: list(prefecture),
  deduction: shape({rows: list(deductionRow), conditions: points, sources}),
  templates: record(template),
  giftConditions: list(shape({title: localized, text: localized})).min(1),
  programmes: list(programme).test(uniqueBy('id')),
  stepTemplates: record(stepTemplate),
  certificates: keyed(CERTIFICATE_TYPES, certificate),
  sources,
});

function errorsIn(value) {
  return ruleSet.validate(value, {strict: true, abortEarly: false}).then(
    () => [],
    error => error.errors,
  );
}

test('the rule set has the shape that its type claims', async () => {
  expect(await errorsIn(rules)).toEqual([]);
});

test.each([
  ['an empty translation', {name: {ja: '補助金', en: ''}}],
  ['a misspelt field', {applicationClose: '2027-12-31'}],
  ['a day that does not exist', {applicationsClose: '2027-02-29'}],
  ['a hyphen in an id', {id: 'mirai-eco'}],
  ['no source', {sources: []}],
  ['an unknown template', {steps: [{key: 'report', template: 'missing'}]}],
])('a programme with %s is caught', async (_name, mistake) => {
  const programmes = [{...rules.programmes[0], ...mistake}];
  expect(await errorsIn({...rules, programmes})).toEqual([
    expect.stringContaining('programmes[0]'),
  ]);
});
