import {
  dayInJapan,
  daysBetween,
  instantInJapan,
  isDay,
  plusDays,
  plusMonths,
} from '../../src/domain/calendar/days';
import {shiftToOpenDay} from '../../src/domain/calendar/shifting';

describe('Japan time', () => {
  test.each([
    ['2027-01-11T14:59:59.999Z', '2027-01-11'],
    ['2027-01-11T15:00:00.000Z', '2027-01-12'],
    ['2027-01-11T23:00:00.000Z', '2027-01-12'],
  ])('at %s it is %s', (instant, day) => {
    expect(dayInJapan(Date.parse(instant))).toBe(day);
  });

  test('08:00 is 23:00 UTC on the day before', () => {
    expect(instantInJapan('2027-01-12', '08:00')).toBe(
      Date.parse('2027-01-11T23:00:00Z'),
    );
  });

  test.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-11-06', '2027-11-08'],
    ['2028-02-28', '2028-03-01'],
  ])(
    '%s to %s is two days, through a clock change abroad or a leap day',
    (from, to) => {
      expect(daysBetween(from, to)).toBe(2);
      expect(plusDays(from, 2)).toBe(to);
    },
  );
});

describe('months, as the Civil Code counts them', () => {
  test.each([
    ['2027-01-15', 1, '2027-02-15'],
    ['2027-01-27', 1, '2027-02-27'],
    ['2027-01-28', 1, '2027-02-28'],
    ['2027-01-30', 1, '2027-02-28'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-02-28', 1, '2027-03-31'],
    ['2027-04-29', 1, '2027-05-29'],
    ['2027-04-30', 1, '2027-05-31'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2028-02-28', 1, '2028-03-28'],
    ['2028-02-29', 1, '2028-03-31'],
    ['2027-12-31', 2, '2028-02-29'],
  ])('%s + %i ends on %s', (day, months, end) => {
    expect(plusMonths(day, months)).toBe(end);
  });
});

describe('shifting', () => {
  test.each([
    ['2027-01-15', '2027-01-15', []],
    ['2027-01-16', '2027-01-18', ['weekend']],
    ['2027-01-17', '2027-01-18', ['weekend']],
    ['2027-01-09', '2027-01-12', ['weekend', '成人の日']],
    ['2027-02-11', '2027-02-12', ['建国記念の日']],
    [
      '2027-05-01',
      '2027-05-06',
      ['weekend', '憲法記念日', 'みどりの日', 'こどもの日'],
    ],
    ['2026-12-28', '2026-12-28', []],
    ['2026-12-29', '2027-01-04', ['yearEnd']],
    ['2028-01-03', '2028-01-04', ['yearEnd']],
    ['2028-01-04', '2028-01-04', []],
    ['2025-12-30', '2026-01-05', ['yearEnd', 'weekend']],
  ])('%s goes to %s, past %j', (from, to, reasons) => {
    const {day, closures} = shiftToOpenDay(from);
    expect(day).toBe(to);
    expect([...closures].map(closure => closure.ja ?? closure)).toEqual(
      reasons,
    );
  });

  test('passes the day between two holidays', () => {
    expect(shiftToOpenDay('2026-09-22').day).toBe('2026-09-24');
  });
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['2027-00-10', false],
  ['2027-1-7', false],
  ['2027-01-07T08:00', false],
  ['', false],
])('"%s" is a day: %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});
