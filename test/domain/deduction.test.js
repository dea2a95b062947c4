import {deductionFor, transitionFor} from '../../src/domain/deduction';
import {movedIn, profileOf} from '../support/households';

const HOUSES = {
  new: {houseType: 'newCustom'},
  used: {houseType: 'used'},
  renovated: {houseType: 'used', dealerRenovated: true},
};
const homeIn = (year, fields) =>
  profileOf({...movedIn(`${year}-06-01`), ...fields});

/** As the published tables put it: limit, the families' limit, and years. */
function cell(year, fields) {
  const {years, loanLimitManYen: limit} = deductionFor(homeIn(year, fields));
  const family = deductionFor(
    homeIn(year, {...fields, childOrYoungCouple: true}),
  ).loanLimitManYen;
  return years === 0
    ? 'none'
    : `${limit}${family === limit ? '' : `(${family})`}x${years}`;
}

describe.each([
  ['new', [2022, 2023], '5000x13 4500x13 4000x13 3000x13'],
  ['new', [2024, 2025], '4500(5000)x13 3500(4500)x13 3000(4000)x13 none'],
  ['new', [2026, 2027], '4500(5000)x13 3500(4500)x13 2000(3000)x13 none'],
  ['new', [2028, 2030], '4500(5000)x13 3500(4500)x13 none none'],
  ['used', [2022, 2025], '3000x10 3000x10 3000x10 2000x10'],
  ['used', [2026, 2030], '3500(4500)x13 3500(4500)x13 2000(3000)x13 2000x10'],
  ['renovated', [2022, 2023], '5000x13 4500x13 4000x13 3000x13'],
  [
    'renovated',
    [2024, 2025],
    '4500(5000)x13 3500(4500)x13 3000(4000)x13 2000x10',
  ],
  [
    'renovated',
    [2026, 2030],
    '4500(5000)x13 3500(4500)x13 2000(3000)x13 2000x10',
  ],
])('a %s home', (house, years, row) => {
  const [certified, zeh, energySaving, other] = row.split(' ');
  const expected = {
    longTermExcellent: certified,
    lowCarbon: certified,
    zeh,
    energySaving,
    other,
  };

  test.each(years)('occupied in %i', year => {
    const cells = Object.keys(expected).map(energyCategory => [
      energyCategory,
      cell(year, {...HOUSES[house], energyCategory}),
    ]);
    expect(Object.fromEntries(cells)).toEqual(expected);
  });
});

test.each([
  [2024, 'other', '2023-12-31', '2024-06-30'],
  [2028, 'energySaving', '2027-12-31', '2028-06-30'],
])(
  'in %i, a new %s home permitted by %s gets 2000 for 10 years, with no add-on',
  (year, energyCategory, permitBy, builtBy) => {
    const home = homeIn(year, {
      energyCategory,
      earlyPermit: true,
      childOrYoungCouple: true,
    });
    expect(transitionFor(home)).toMatchObject({permitBy, builtBy});
    expect(deductionFor(home)).toEqual({
      years: 10,
      loanLimitManYen: 2000,
      familyAddOnManYen: 0,
    });
  },
);

test.each([
  [{energyCategory: 'energySaving', earlyPermit: true}, '2000(3000)x13'],
  [{energyCategory: 'other', dealerRenovated: true}, 'none'],
])(
  'an answer that does not apply to a new home of 2027 changes nothing: %j',
  (fields, expected) => {
    expect(cell(2027, fields)).toBe(expected);
  },
);

test('the long-term excellent answer counts without the energy category', () => {
  expect(cell(2026, {energyCategory: 'other', longTermExcellent: true})).toBe(
    '4500(5000)x13',
  );
});

test('the family add-on is given apart', () => {
  expect(
    deductionFor(homeIn(2026, {childOrYoungCouple: true})).familyAddOnManYen,
  ).toBe(1000);
});

test('a handover in the year after occupancy decides the row', () => {
  expect(
    cell(2027, {energyCategory: 'energySaving', handoverDate: '2028-01-01'}),
  ).toBe('none');
});

test.each([2021, 2031])('%i is not covered', year => {
  expect(deductionFor(homeIn(year))).toBeNull();
});

test('a cash purchase has no deduction', () => {
  expect(deductionFor(profileOf({loanClaim: 'noLoan'}))).toBeNull();
});
