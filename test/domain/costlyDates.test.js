import {costlyGiftDates, costlyLoanDates} from '../../src/domain/costlyDates';
import {addDays} from '../support/calendar';
import {movedIn, profileOf} from '../support/households';

describe.each([
  ['2026-04-01', '2026-10-01'],
  ['2026-02-28', '2026-08-31'],
  ['2026-04-30', '2026-10-31'],
  ['2026-08-30', '2027-02-28'],
  ['2026-08-31', '2027-02-28'],
])('with a loan and handover on %s', (handoverDate, lastDay) => {
  const notices = occupancyDate =>
    costlyLoanDates(profileOf({handoverDate, occupancyDate}));

  test(`moving in on ${lastDay} is in time`, () => {
    expect(notices(lastDay)).toEqual([]);
  });

  test('a day later gets a notice', () => {
    expect(notices(addDays(lastDay, 1))).toEqual([
      {kind: 'lateMoveIn', date: lastDay},
    ]);
  });
});

test('a cash buyer may move in late', () => {
  expect(
    costlyLoanDates(
      profileOf({loanClaim: 'noLoan', occupancyDate: '2027-12-01'}),
    ),
  ).toEqual([]);
});

describe('a gift', () => {
  const notices = fields =>
    costlyGiftDates(
      profileOf({giftYear: 2026, loanClaim: 'noLoan', ...fields}),
    );

  test.each([
    ['that was not made', {giftYear: null, ...movedIn('2027-06-01')}],
    ['in the year of moving in, with a loan', {loanClaim: 'employer'}],
    ['with handover on March 15', movedIn('2027-03-15')],
    ['with occupancy on December 31', {occupancyDate: '2027-12-31'}],
  ])('%s gets no notice', (_, fields) => {
    expect(notices(fields)).toEqual([]);
  });

  test.each([
    ['giftLateHandover', '2027-03-15', movedIn('2027-03-16')],
    [
      'giftLateHandover',
      '2026-03-15',
      {giftYear: 2025, ...movedIn('2026-03-16')},
    ],
    [
      'giftRidgeRaising',
      '2027-03-15',
      {houseType: 'newCustom', ...movedIn('2027-03-16')},
    ],
    ['giftLateMoveIn', '2027-12-31', {occupancyDate: '2028-01-01'}],
    [
      'giftBeforeLoanReturn',
      '2027-03-15',
      {loanClaim: 'employer', occupancyDate: '2027-01-01'},
    ],
    ['giftAfterHandover', '2025-12-31', movedIn('2025-12-31')],
    [
      'giftUnconfirmed',
      '2026-12-31',
      {giftYear: 2027, ...movedIn('2027-06-01')},
    ],
  ])('gets %s, naming %s, for %j', (kind, date, fields) => {
    expect(notices(fields)).toMatchObject([{kind, date}]);
  });
});
