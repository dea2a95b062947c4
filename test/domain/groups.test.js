import {groupPending, needingDate} from '../../src/domain/procedures/groups';
import {
  custom,
  dated,
  household,
  idsOf,
  NOT_NEEDED,
  pendingOf,
  proceduresOf,
  SUBMITTED,
  TODAY,
  withEntries,
  withOnly,
} from '../support/households';

function groupsHolding(stored, today) {
  const groups = groupPending(pendingOf(withOnly({'custom-1': stored})), today);
  return Object.keys(groups).filter(name => groups[name].length > 0);
}

test.each([
  ['2027-05-10', '2027-05-09', ['overdue']],
  ['2027-05-10', '2027-05-10', ['thisMonth']],
  ['2027-05-10', '2027-05-31', ['thisMonth']],
  ['2027-05-10', '2027-06-01', ['within3Months']],
  ['2027-05-10', '2027-08-08', ['within3Months']],
  ['2027-05-10', '2027-08-09', ['thisFiscalYear']],
  ['2027-05-10', '2028-03-31', ['thisFiscalYear']],
  ['2027-05-10', '2028-04-01', []],
  ['2027-05-10', '2028-05-10', []],
  ['2027-01-07', '2027-04-07', ['within3Months']],
  ['2027-01-07', '2027-04-08', []],
  ['2027-03-31', '2027-07-31', []],
  ['2027-04-01', '2027-07-31', ['thisFiscalYear']],
])('on %s, an item due %s is in %j', (today, day, names) => {
  expect(groupsHolding(custom(day), today)).toEqual(names);
});

test('an item shifted out of this month is grouped by its effective date', () => {
  expect(
    groupsHolding(custom('2027-01-31', {category: 'propertyTax'}), TODAY),
  ).toEqual(['within3Months']);
});

test('the nearest item comes first, however far off the rest are', () => {
  const home = withEntries({
    insurance: dated('2031-12-18'),
    'custom-1': custom('2027-01-10'),
  });
  expect(idsOf(pendingOf(home))).toEqual([
    'custom-1',
    'address',
    'acquisitionTax',
    'firstReturn',
    'insurance',
  ]);
});

test('closed items are left out', () => {
  expect(
    idsOf(
      pendingOf(withEntries({address: SUBMITTED, firstReturn: NOT_NEEDED})),
    ),
  ).toEqual(['acquisitionTax']);
});

describe('Needs a date', () => {
  const undated = (home, today) =>
    idsOf(needingDate(proceduresOf(home), today));

  test.each([
    ['2026-12-31', []],
    ['2027-01-01', ['yearEnd-2027']],
    ['2028-01-01', ['yearEnd-2028']],
  ])('on %s holds the year-end items %j', (today, ids) => {
    expect(undated(household(), today)).toEqual([
      ...ids,
      'insurance',
      'subsidy',
    ]);
  });

  test('drops what is dated or closed', () => {
    const home = withEntries({
      insurance: dated('2031-12-18'),
      subsidy: NOT_NEEDED,
    });
    expect(undated(home, TODAY)).toEqual(['yearEnd-2027']);
  });

  test('holds the acquisition tax of a prefecture with no figure', () => {
    expect(undated(household({prefectureCode: '40'}), TODAY)).toContain(
      'acquisitionTax',
    );
  });

  test('leaves out a subsidy step that has no deadline by nature', () => {
    const home = household({loanClaim: 'noLoan'}, {programmes: ['kyutou2026']});
    expect(undated(home, TODAY)).toEqual([
      'insurance',
      'subsidy-kyutou2026-application',
    ]);
  });
});
