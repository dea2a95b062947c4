import {
  acquisitionTaxChoices,
  doubtsAbout,
  insuranceChoices,
  sameDayInLaterYears,
} from '../../src/domain/procedures/dateChoices';
import {
  household,
  NOT_NEEDED,
  TODAY,
  procedureOf,
  proceduresOf,
  withEntries,
} from '../support/households';

test('the acquisition tax offers 10, 20, 30 and 60 days from handover', () => {
  expect(acquisitionTaxChoices('2026-12-22')).toEqual([
    {count: 10, date: '2027-01-01'},
    {count: 20, date: '2027-01-11'},
    {count: 30, date: '2027-01-21'},
    {count: 60, date: '2027-02-20'},
  ]);
});

test('insurance offers 1 to 5 years from handover', () => {
  expect(insuranceChoices('2026-12-18')).toEqual(
    [1, 2, 3, 4, 5].map(count => ({count, date: `${2026 + count}-12-18`})),
  );
});

test('a company deadline carries over to the later years that are open', () => {
  const home = withEntries({'yearEnd-2037': NOT_NEEDED});
  expect(
    sameDayInLaterYears(
      proceduresOf(home),
      procedureOf(home, 'yearEnd-2035'),
      '2035-11-30',
    ),
  ).toEqual({
    'yearEnd-2036': {userOverrideDate: '2036-11-30', unconfirmed: false},
    'yearEnd-2038': {userOverrideDate: '2038-11-30', unconfirmed: false},
  });
});

test.each([
  ['address', '2027-01-12', []],
  ['address', '2027-01-11', ['closedDay']],
  ['address', '2027-01-13', ['afterGuideline']],
  ['address', '2027-01-16', ['afterGuideline', 'closedDay']],
  ['yearEnd-2027', '2027-11-19', []],
  ['yearEnd-2028', '2027-11-19', ['otherYear']],
])('%s moved to %s hints %j', (id, day, hints) => {
  expect(doubtsAbout(procedureOf(household(), id), day, TODAY)).toEqual(hints);
});

test('a policy from February 28 is not offered a leap day', () => {
  expect(insuranceChoices('2027-02-28')[0].date).toBe('2028-02-28');
});
