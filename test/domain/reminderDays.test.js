import {addDays} from '../support/calendar';
import {
  at,
  custom,
  customs,
  dated,
  entry,
  household,
  idsOf,
  movedIn,
  NOT_NEEDED,
  proceduresOf,
  remindersOf,
  repaid,
  TODAY,
  withEntries,
  withOnly,
} from '../support/households';

const daysOf = (home, now) => remindersOf(home, now).map(({day}) => day);

/** The reminder days of one item, with every other item closed. */
function daysFor(id, stored, profile) {
  const closed = idsOf(proceduresOf(household(profile))).map(other => [
    other,
    NOT_NEEDED,
  ]);
  return daysOf(
    withEntries({...Object.fromEntries(closed), [id]: stored}, profile),
    '2026-12-18T08:00',
  );
}

describe('each item’s reminders', () => {
  const lateGift = {
    giftYear: 2026,
    houseType: 'newCustom',
    ...movedIn('2028-01-05'),
  };

  test.each([
    ['address', '2027-01-05 2027-01-11 2027-01-12', {}],
    [
      'registration',
      '2027-01-11 2027-01-17 2027-01-18',
      {houseType: 'newCustom'},
    ],
    ['acquisitionTax', '2027-01-17 2027-02-09 2027-02-16', {}],
    [
      'longTermDeclaration',
      '2027-01-02 2027-01-25 2027-02-01',
      {longTermExcellent: true},
    ],
    [
      'firstReturn',
      '2027-02-16 2027-03-08 2027-03-14 2027-03-15 2031-12-01 2031-12-24 2031-12-31',
      {},
    ],
    [
      'annualReturn-2030',
      '2031-02-16 2031-03-10 2031-03-17',
      {loanClaim: 'selfFiled'},
    ],
    [
      'giftDeclaration-2026',
      '2027-02-01 2027-02-13 2027-03-08 2027-03-14 2027-03-15',
      lateGift,
    ],
    ['giftRidgeRaising-2026', '2027-02-13 2027-03-08 2027-03-15', lateGift],
    ['giftMoveIn-2026', '2027-12-01 2027-12-24 2027-12-31', lateGift],
    ['giftAmendedReturn-2026', '2028-01-30 2028-02-22 2028-02-29', lateGift],
  ])('%s: %s', (id, days, profile) => {
    expect(daysFor(id, entry(), profile)).toEqual(days.split(' '));
  });

  describe.each([
    ['yearEnd-2027', '2027-11-13'],
    ['insurance', '2027-10-21 2027-11-13 2027-11-20'],
    ['subsidy', '2027-10-21 2027-11-13 2027-11-19 2027-11-20'],
  ])('%s', (id, days) => {
    test('with no date: none', () => {
      expect(daysFor(id, entry())).toEqual([]);
    });

    test(`dated 2027-11-20: ${days}`, () => {
      expect(daysFor(id, dated('2027-11-20'))).toEqual(days.split(' '));
    });
  });

  test('closed items have none, not even for the refund limit', () => {
    expect(daysOf(withOnly({}))).toEqual([]);
  });

  test('a first return moved to the refund limit keeps that limit’s 30-day reminder', () => {
    expect(
      daysOf(withOnly({firstReturn: dated('2031-12-31')}), '2028-01-01T08:00'),
    ).toEqual(['2031-12-01', '2031-12-24', '2031-12-30', '2031-12-31']);
  });
});

describe('the time of day', () => {
  test.each([
    ['08:59', [TODAY]],
    ['09:00', []],
  ])('at %s, today’s 09:00 reminder gives %j', (time, days) => {
    expect(
      daysOf(withOnly({'custom-1': custom(TODAY)}), `${TODAY}T${time}`),
    ).toEqual(days);
  });

  test.each(['00:00', '23:59'])('%s is taken as Japan time', notifyTime => {
    expect(remindersOf(household({notifyTime}))[0].at).toBe(
      at(`2027-01-11T${notifyTime}`),
    );
  });
});

test('nothing is planned with notifications off', () => {
  expect(daysOf(household({notificationsOn: false}))).toEqual([]);
});

describe('December notices', () => {
  test.each([
    ['2036-12-01', ['2036-12-01', '2037-12-01', '2038-12-01']],
    ['2036-12-02', ['2037-12-01', '2038-12-01']],
    ['2038-12-02', []],
  ])('after a repayment on %s come on %j', (day, days) => {
    expect(daysOf(withOnly({}, repaid(day)))).toEqual(days);
  });

  test('do not come while the period is 10 years or more', () => {
    expect(daysOf(withOnly({}, {earlyRepaymentDate: '2030-06-01'}))).toEqual(
      [],
    );
  });

  test('do not come with every toggle off', () => {
    const reminderPrefs = {
      loan: false,
      propertyTax: false,
      giftExemption: false,
    };
    expect(
      daysOf({...withOnly({}, repaid('2030-06-01')), reminderPrefs}),
    ).toEqual([]);
  });
});

describe('the cap', () => {
  // Entered latest first, so that the soonest have to be sorted out.
  const planFor = count =>
    remindersOf(
      withOnly(customs(count, n => custom(addDays(TODAY, count + 1 - n)))),
    );
  const askingToOpen = plan =>
    plan.filter(({text}) => text.includes('Open Sumizumi'));

  test('50 days fit, and none asks to open the app', () => {
    const plan = planFor(50);
    expect(plan).toHaveLength(50);
    expect(askingToOpen(plan)).toEqual([]);
  });

  test('of 51 days the soonest 50 are planned, and the last also asks to open the app', () => {
    const plan = planFor(51);
    expect(plan).toHaveLength(50);
    expect(askingToOpen(plan)).toEqual([plan[49]]);
    expect(plan[49]).toMatchObject({
      day: '2027-02-26',
      text: expect.stringContaining('Custom item (today)'),
    });
  });
});
