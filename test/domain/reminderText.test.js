import {procedureIdOf} from '../../src/domain/links';
import {
  custom,
  customs,
  dated,
  household,
  NOW,
  remindersOf,
  repaid,
  withEntries,
} from '../support/households';

const remindersOn = (day, home, language) =>
  remindersOf(home, NOW, language).filter(reminder => reminder.day === day);
const textsOn = (...args) => remindersOn(...args).map(({text}) => text);
const withCustom = (day, fields, profile) =>
  withEntries({'custom-1': custom(day, fields)}, profile);
const crowded = count =>
  withEntries(customs(count, n => custom('2027-06-01', {title: `#${n}`})));

test.each([
  [
    '2027-02-09',
    '1 deadline: Acquisition tax (7 days)',
    '期限1件：不動産取得税（あと7日）',
  ],
  [
    '2027-01-11',
    '1 deadline: Change of address (1 day)',
    '期限1件：住所変更の届出（あと1日）',
  ],
  [
    '2027-01-12',
    '1 deadline: Change of address (today)',
    '期限1件：住所変更の届出（今日まで）',
  ],
  [
    '2027-02-16',
    '2 deadlines: Acquisition tax (today), First-year tax return (filing opens today)',
    '期限2件：不動産取得税（今日まで）、住宅ローン控除の初回申告（今日から受付）',
  ],
  [
    '2031-12-01',
    '1 deadline: Last day for the first-year refund (30 days)',
    '期限1件：1年目の還付申告の最終期限（あと30日）',
  ],
])('%s says "%s"', (day, english, japanese) => {
  expect(textsOn(day, household(), 'en')).toEqual([english]);
  expect(textsOn(day, household(), 'ja')).toEqual([japanese]);
});

test('one day’s items share a notification, generated ones first', () => {
  expect(textsOn('2027-02-09', withCustom('2027-02-09'))).toEqual([
    '2 deadlines: Acquisition tax (7 days), Custom item (today)',
  ]);
});

test.each([
  [5, 'en', /^5 deadlines: #1 .* #5 \(today\)$/],
  [6, 'en', /^6 deadlines: #1 .* #5 \(today\) and 1 more$/],
  [8, 'ja', /^期限8件：#1.*#5（今日まで）、ほか3件$/],
])('of %i items five are named, in %s', (count, language, pattern) => {
  expect(textsOn('2027-06-01', crowded(count), language)).toEqual([
    expect.stringMatching(pattern),
  ]);
});

test.each([
  ['2027-02-23', '2027-02-16'],
  ['2031-12-31', '2031-12-24'],
])('a first return moved to %s is named once on %s', (override, day) => {
  expect(
    textsOn(
      day,
      withEntries({firstReturn: dated(override)}, {prefectureCode: '40'}),
    ),
  ).toEqual([expect.stringMatching(/^1 deadline: .* \(7 days\)$/)]);
});

test('a title that looks like a template stays as typed', () => {
  const title = '{{count}} $t(appName) <b>&';
  expect(textsOn('2027-06-01', withCustom('2027-06-01', {title}))).toEqual([
    `1 deadline: ${title} (today)`,
  ]);
});

describe('a December notice', () => {
  const DAY = '2030-12-01';

  test('shares the notification of that day’s deadline', () => {
    expect(textsOn(DAY, withCustom(DAY, {}, repaid('2030-06-01')))).toEqual([
      expect.stringMatching(
        /^1 deadline: Custom item \(today\)\n.*loan deduction ends/,
      ),
    ]);
  });

  test.each([
    ['loan', /^Your loan deduction ends.*$/, /^.*住宅ローン控除は終了.*$/],
    [
      'propertyTax',
      /^.*does not affect a property tax.*$/,
      /^固定資産税.*変わりません.*$/,
    ],
    [
      'giftExemption',
      /^.*does not affect a gift exemption.*$/,
      /^.*贈与.*変わりません.*$/,
    ],
  ])(
    'for %s alone says what the repayment does to it',
    (type, english, japanese) => {
      const reminderPrefs = {
        loan: false,
        propertyTax: false,
        giftExemption: false,
        [type]: true,
      };
      const home = household(repaid('2030-06-01'), {reminderPrefs});
      expect(textsOn(DAY, home, 'en')).toEqual([
        expect.stringMatching(english),
      ]);
      expect(textsOn(DAY, home, 'ja')).toEqual([
        expect.stringMatching(japanese),
      ]);
    },
  );
});

describe('links', () => {
  test.each([
    ['one item', 'sumizumi://procedure/acquisitionTax', household()],
    ['several items', 'sumizumi://home', withCustom('2027-02-09')],
  ])('a reminder of %s opens %s', (_, link, home) => {
    expect(remindersOn('2027-02-09', home)).toMatchObject([{link}]);
  });

  test.each([
    ['sumizumi://procedure/yearEnd-2027', 'yearEnd-2027'],
    ['sumizumi://procedure/address/?from=widget', 'address'],
    ['sumizumi://home', null],
  ])('%s names the procedure %s', (link, id) => {
    expect(procedureIdOf(link)).toBe(id);
  });
});
