import {
  offeredDate,
  programmesById,
  programmesFor,
} from '../../src/domain/subsidies';
import {
  dated,
  factsFor,
  household,
  idsOf,
  procedureOf,
  proceduresOf,
  profileOf,
  remindersOf,
  withOnly,
} from '../support/households';

const MIRAI = 'miraiEco2026New';
const TOKYO = 'tokyoZeroEmi2026';

const offerOf = (id, key) =>
  programmesById([id])[0].steps.find(step => step.key === key).offer;
const offered = (id, key, answers, profile) =>
  offeredDate(
    offerOf(id, key),
    {building: 'detached', countFrom: null, ...answers},
    factsFor(household(profile)),
  );

test.each([
  [TOKYO, 'newCustom', '13', true],
  [TOKYO, 'newCustom', '14', false],
  [MIRAI, 'newBuilt', '23', true],
  [MIRAI, 'used', '23', false],
  ['miraiEco2026Reform', 'used', '23', true],
  ['kosodateEcoHome2024New', 'newBuilt', '23', true],
])(
  '%s is listed for a %s home in prefecture %s: %s',
  (id, houseType, prefectureCode, listed) => {
    expect(
      idsOf(programmesFor(profileOf({houseType, prefectureCode}))).includes(id),
    ).toBe(listed);
  },
);

describe('offered dates', () => {
  test.each([
    ['detached', '2027-07-31'],
    ['lowRise', '2028-04-30'],
    ['highRise', '2029-02-28'],
  ])(
    'the Mirai Eco report for a %s building is %s, unconfirmed',
    (building, day) => {
      expect(offered(MIRAI, 'completionReport', {building})).toBe(day);
      expect(offerOf(MIRAI, 'completionReport').confirmed).toBe(false);
    },
  );

  test.each([
    ['newCustom', 'zeh', '2026-09-30'],
    ['newCustom', 'longTermExcellent', '2026-12-31'],
    ['newBuilt', 'zeh', '2026-12-31'],
  ])(
    'Mirai Eco applications for a %s %s home close on %s',
    (houseType, energyCategory, day) => {
      expect(
        offered(MIRAI, 'application', {}, {houseType, energyCategory}),
      ).toBe(day);
    },
  );

  test.each([
    [TOKYO, 'completionReport', null, null],
    [TOKYO, 'completionReport', '2027-01-01', '2027-06-29'],
    [TOKYO, 'application', '2026-12-31', '2027-03-30'],
    [TOKYO, 'application', '2027-01-02', '2027-03-31'],
    ['relocationSupport', 'application', '2026-12-26', '2027-12-26'],
  ])('%s %s, counted from %s, is %s', (id, key, countFrom, day) => {
    expect(offered(id, key, {countFrom})).toBe(day);
  });
});

test('the steps of two programmes stand side by side, in place of the general item', () => {
  const procedures = proceduresOf(
    household({}, {programmes: [MIRAI, 'kyutou2026']}),
  );
  expect(
    idsOf(procedures.filter(({category}) => category === 'subsidy')),
  ).toEqual([
    `subsidy-${MIRAI}-application`,
    `subsidy-${MIRAI}-completionReport`,
    `subsidy-${MIRAI}-payment`,
    'subsidy-kyutou2026-application',
    'subsidy-kyutou2026-payment',
  ]);
});

test('an accepted date stays on its Saturday and has its reminders', () => {
  const id = `subsidy-${MIRAI}-completionReport`;
  const home = {...withOnly({[id]: dated('2027-07-31')}), programmes: [MIRAI]};
  expect(procedureOf(home, id).effectiveDueDate).toBe('2027-07-31');
  expect(remindersOf(home).map(({day}) => day)).toEqual([
    '2027-07-01',
    '2027-07-24',
    '2027-07-30',
    '2027-07-31',
  ]);
});
