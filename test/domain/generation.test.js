import {
  custom,
  dated,
  household,
  idsOf,
  movedIn,
  procedureOf,
  proceduresOf,
  repaid,
  SUBMITTED,
  withEntries,
} from '../support/households';

const item = (id, profile) => procedureOf(household(profile), id);
const idsLike = (prefix, profile) =>
  idsOf(proceduresOf(household(profile))).filter(id => id.startsWith(prefix));
const due = (dueDate, effectiveDueDate = dueDate) => ({
  dueDate,
  effectiveDueDate,
  shifted: dueDate !== effectiveDueDate,
});

describe('moving in', () => {
  test.each([
    ['2026-12-25', '2027-01-08', '2027-01-08'],
    ['2026-12-26', '2027-01-09', '2027-01-12'],
  ])(
    'occupancy on %s: the address is due %s, in effect %s',
    (occupancyDate, day, effective) => {
      expect(item('address', {occupancyDate})).toMatchObject(
        due(day, effective),
      );
    },
  );

  test.each([
    ['2027-01-15', '2027-02-15', '2027-02-15'],
    ['2027-01-29', '2027-02-28', '2027-03-01'],
    ['2026-04-30', '2026-05-31', '2026-06-01'],
    ['2026-11-30', '2026-12-31', '2027-01-04'],
  ])(
    'a custom house from %s: registration is due %s, in effect %s',
    (handoverDate, day, effective) => {
      expect(
        item('registration', {houseType: 'newCustom', handoverDate}),
      ).toMatchObject(due(day, effective));
    },
  );

  test.each(['newBuilt', 'used'])(
    'a %s home has no registration check',
    houseType => {
      expect(item('registration', {houseType})).toBeUndefined();
    },
  );

  test.each([
    ['Kanagawa', '14', '2026-04-11', '2026-04-13'],
    ['Osaka', '27', '2026-04-21', '2026-04-21'],
    ['Tokyo', '13', '2026-05-01', '2026-05-01'],
    ['Aichi', '23', '2026-05-31', '2026-06-01'],
    ['Fukuoka, which has no figure', '40', null, null],
  ])('acquisition tax in %s', (_, prefectureCode, day, effective) => {
    expect(
      item('acquisitionTax', {prefectureCode, handoverDate: '2026-04-01'}),
    ).toMatchObject(due(day, effective));
  });
});

describe('the long-term excellent declaration', () => {
  test.each([
    [null, '2026-04-01', '2027-02-01'],
    ['2026-12-20', '2027-01-15', '2027-02-01'],
    [null, '2027-01-01', '2027-02-01'],
    [null, '2027-01-02', '2028-01-31'],
    ['2026-12-20', '2027-01-31', '2027-02-01'],
    ['2026-12-20', '2027-02-01', null],
  ])(
    'completion %s and handover %s give %s',
    (completionDate, handoverDate, effectiveDueDate) => {
      expect(
        item('longTermDeclaration', {
          longTermExcellent: true,
          completionDate,
          handoverDate,
        }),
      ).toMatchObject({effectiveDueDate});
    },
  );

  test.each([
    [{longTermExcellent: true}, 1],
    [{energyCategory: 'longTermExcellent'}, 1],
    [{energyCategory: 'lowCarbon'}, 0],
    [{longTermExcellent: true, houseType: 'used'}, 0],
  ])('%j has %i', (profile, count) => {
    expect(idsLike('longTermDeclaration', profile)).toHaveLength(count);
  });
});

describe('the loan deduction', () => {
  test.each([
    [2021, '2022-03-15', '2026-12-31'],
    [2024, '2025-03-17', '2029-12-31'],
    [2025, '2026-03-16', '2030-12-31'],
    [2026, '2027-03-15', '2031-12-31'],
    [2030, '2031-03-17', '2035-12-31'],
  ])(
    'moving in in %i: file by %s, or for a refund by %s',
    (year, effectiveDueDate, refundLimit) => {
      expect(item('firstReturn', movedIn(`${year}-06-01`))).toMatchObject({
        effectiveDueDate,
        guideline: {opensOn: `${year + 1}-02-16`, refundLimit},
      });
    },
  );

  test.each([
    ['2026-12-31', '2026-12-31', '2027-03-15'],
    ['2026-12-31', '2027-01-01', '2028-03-15'],
    ['2027-01-01', '2026-12-31', '2028-03-15'],
  ])(
    'handover %s and occupancy %s put the first return on %s',
    (handoverDate, occupancyDate, day) => {
      expect(item('firstReturn', {handoverDate, occupancyDate})).toMatchObject(
        due(day),
      );
    },
  );

  test.each([
    ['13 years', {}, 2027, 2038],
    ['10 years', {houseType: 'used', energyCategory: 'other'}, 2027, 2035],
    ['a year outside the table', movedIn('2021-06-01'), 2022, 2033],
    ['a repayment at the end of 2030', repaid('2030-12-31'), 2027, 2029],
    ['a repayment at the start of 2031', repaid('2031-01-01'), 2027, 2030],
    [
      'a repayment that leaves 10 years',
      {earlyRepaymentDate: '2030-06-01'},
      2027,
      2038,
    ],
  ])('year-end adjustments with %s', (_, profile, first, last) => {
    expect(idsLike('yearEnd', profile)).toEqual(
      Array.from({length: last - first + 1}, (__, i) => `yearEnd-${first + i}`),
    );
  });

  test('the self-employed get a return each year instead', () => {
    const profile = {loanClaim: 'selfFiled'};
    expect(idsLike('yearEnd', profile)).toEqual([]);
    expect(idsLike('annualReturn', profile)).toHaveLength(12);
    expect(item('annualReturn-2030', profile)).toMatchObject(
      due('2031-03-15', '2031-03-17'),
    );
  });

  test('where no deduction is expected, only the first return stays', () => {
    expect(idsLike('', {energyCategory: 'other'})).toEqual([
      'address',
      'acquisitionTax',
      'firstReturn',
      'insurance',
      'subsidy',
    ]);
  });

  test('a cash purchase has no loan items', () => {
    expect(idsLike('', {loanClaim: 'noLoan'})).toEqual([
      'address',
      'acquisitionTax',
      'insurance',
      'subsidy',
    ]);
  });
});

describe('a gift', () => {
  test.each([
    [2025, '2026-02-01', '2026-03-16'],
    [2026, '2027-02-01', '2027-03-15'],
    [2027, '2028-02-01', '2028-03-15'],
  ])(
    'of %i is declared from %s to %s',
    (giftYear, opensOn, effectiveDueDate) => {
      expect(item(`giftDeclaration-${giftYear}`, {giftYear})).toMatchObject({
        effectiveDueDate,
        guideline: {opensOn},
      });
    },
  );

  test.each([
    ['newCustom', '2027-03-15', '2027-03-15', []],
    ['newCustom', '2027-03-15', '2027-03-16', ['MoveIn']],
    ['newCustom', '2027-03-16', '2027-03-16', ['RidgeRaising', 'MoveIn']],
    ['newBuilt', '2027-03-16', '2027-12-31', ['MoveIn']],
    ['newBuilt', '2027-03-16', '2028-01-01', ['MoveIn', 'AmendedReturn']],
  ])(
    'of 2026 for a %s home, handover %s, occupancy %s, adds %j',
    (houseType, handoverDate, occupancyDate, extra) => {
      expect(
        idsLike('gift', {
          giftYear: 2026,
          houseType,
          handoverDate,
          occupancyDate,
        }),
      ).toEqual(['Declaration', ...extra].map(name => `gift${name}-2026`));
    },
  );

  test.each([
    ['giftRidgeRaising', 2025, '2026-03-15'],
    ['giftMoveIn', 2026, '2027-12-31'],
    ['giftAmendedReturn', 2025, '2027-02-28'],
    ['giftAmendedReturn', 2026, '2028-02-29'],
  ])('has %s for %i on %s, never shifted', (key, giftYear, day) => {
    expect(
      item(`${key}-${giftYear}`, {
        giftYear,
        houseType: 'newCustom',
        ...movedIn('2028-01-05'),
      }),
    ).toMatchObject(due(day));
  });

  test('of another year starts open', () => {
    const home = withEntries(
      {'giftDeclaration-2026': SUBMITTED},
      {giftYear: 2027},
    );
    expect(procedureOf(home, 'giftDeclaration-2027').status).toBe('open');
  });
});

describe('dates from the user', () => {
  test.each(['yearEnd-2027', 'insurance', 'subsidy'])(
    '%s has none to begin with',
    id => {
      expect(item(id)).toMatchObject(due(null));
    },
  );

  test.each([
    ['address', '2026-05-07'],
    ['registration', '2026-05-07'],
    ['acquisitionTax', '2026-05-07'],
    ['loanDeduction', '2026-05-07'],
    ['gift', '2026-05-07'],
    ['propertyTax', '2026-05-07'],
    ['yearEnd', '2026-05-03'],
    ['insurance', '2026-05-03'],
    ['subsidy', '2026-05-03'],
    ['custom', '2026-05-03'],
  ])('a custom %s item on 2026-05-03 shows %s', (category, day) => {
    const home = withEntries({'custom-1': custom('2026-05-03', {category})});
    expect(procedureOf(home, 'custom-1')).toMatchObject(due('2026-05-03', day));
  });

  test('an override on a holiday stays put, and keeps the guideline beside it', () => {
    expect(
      procedureOf(withEntries({address: dated('2026-05-03')}), 'address'),
    ).toMatchObject({
      effectiveDueDate: '2026-05-03',
      shifted: false,
      standardDate: '2027-01-12',
    });
  });
});
