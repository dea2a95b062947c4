import {format} from 'date-fns/format';
import {getHolidaysOf} from 'japanese-holidays';
import {rules} from '../../src/data/rules';

test('the holidays of 2014 to 2050 agree with an independent calendar', () => {
  const expected = [];
  for (let year = 2014; year <= 2050; year++) {
    for (const {month, date} of getHolidaysOf(year)) {
      expected.push(format(new Date(year, month - 1, date), 'yyyy-MM-dd'));
    }
  }
  expect(Object.keys(rules.holidays)).toEqual(expected);
});

test.each([
  ['2027-01-11', '成人の日', 'Coming of Age Day'],
  ['2026-05-06', '振替休日', 'a substitute holiday'],
  ['2026-09-22', '国民の休日', 'a public holiday'],
  ['2026-10-12', 'スポーツの日', 'Sports Day'],
  ['2026-11-23', '勤労感謝の日', 'Labour Thanksgiving Day'],
])('%s is %s, %s', (day, ja, en) => {
  expect(rules.holidays[day]).toEqual({ja, en});
});
