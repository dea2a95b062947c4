import {buildTimeline, milestonesOf} from '../../src/domain/timeline';
import {
  custom,
  dated,
  entry,
  household,
  idsOf,
  movedIn,
  proceduresOf,
  profileOf,
  repaid,
  SUBMITTED,
  withEntries,
} from '../support/households';

const timelineOf = home => buildTimeline(home.profile, proceduresOf(home));

describe('milestones', () => {
  test.each([
    [
      'a long-term excellent house',
      {longTermExcellent: true},
      [2027, 2027, 2032, 2038],
    ],
    [
      'a used house',
      {houseType: 'used', energyCategory: 'other'},
      [2027, 2027, null, 2035],
    ],
    ['a cash purchase', {loanClaim: 'noLoan'}, [null, null, 2030, null]],
    ['the self-employed', {loanClaim: 'selfFiled'}, [2027, null, 2030, 2038]],
    [
      'no expected deduction',
      {energyCategory: 'other'},
      [2027, null, 2030, null],
    ],
    [
      'a year outside the table',
      movedIn('2021-06-01'),
      [2022, 2022, 2025, null],
    ],
    ['an early repayment', repaid('2031-05-01'), [2027, 2027, 2030, 2031]],
    [
      'a repayment after the end',
      repaid('2040-05-01'),
      [2027, 2027, 2030, 2038],
    ],
  ])(
    'for %s',
    (
      _,
      profile,
      [firstReturn, yearEndStart, propertyTaxIncrease, deductionEnd],
    ) => {
      expect(milestonesOf(profileOf(profile))).toEqual({
        firstReturn,
        yearEndStart,
        propertyTaxIncrease,
        deductionEnd,
      });
    },
  );

  test.each([
    ['2026-12-20', {}, 2030],
    ['2027-01-01', {}, 2030],
    ['2027-01-02', {}, 2031],
    ['2027-01-01', {fireResistant: true}, 2032],
    ['2027-01-02', {longTermExcellent: true}, 2033],
    ['2027-01-02', {longTermExcellent: true, fireResistant: true}, 2035],
  ])(
    'completed %s with %j, the full property tax returns in %i',
    (completionDate, fields, year) => {
      const profile = profileOf({
        ...movedIn('2027-01-15'),
        completionDate,
        ...fields,
      });
      expect(milestonesOf(profile).propertyTaxIncrease).toBe(year);
    },
  );
});

describe('the timeline', () => {
  test('has 13 years, with each badge on its own', () => {
    const years = timelineOf(household());
    expect(years).toHaveLength(13);
    expect(years.filter(({milestones}) => milestones.length > 0)).toMatchObject(
      [
        {
          number: 2,
          calendarYear: 2027,
          milestones: ['firstReturn', 'yearEndStart'],
        },
        {number: 5, calendarYear: 2030, milestones: ['propertyTaxIncrease']},
        {number: 13, calendarYear: 2038, milestones: ['deductionEnd']},
      ],
    );
  });

  test.each([
    ['an item before year 1', 2026, 'custom-1', custom('2025-06-01')],
    ['an item on December 31', 2026, 'custom-1', custom('2026-12-31')],
    [
      'an item shifted into January',
      2027,
      'custom-1',
      custom('2026-12-31', {category: 'address'}),
    ],
    ['the last day of year 13', 2038, 'custom-1', custom('2038-12-31')],
    ['the day after year 13', 'Later', 'custom-1', custom('2039-01-01')],
    ['an undated item', 2026, 'insurance', entry()],
    ['an undated year-end item', 2030, 'yearEnd-2030', entry()],
    [
      'a year-end item dated in January',
      2031,
      'yearEnd-2030',
      dated('2031-01-20'),
    ],
    ['a closed item', 2027, 'address', SUBMITTED],
  ])('puts %s under %s', (_, label, id, stored) => {
    const rows = timelineOf(withEntries({[id]: stored})).filter(
      ({procedures}) => idsOf(procedures).includes(id),
    );
    expect(rows.map(({calendarYear}) => calendarYear ?? 'Later')).toEqual([
      label,
    ]);
  });
});
