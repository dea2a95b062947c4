import {buildWidgetSnapshot} from '../../src/domain/widgetSnapshot';
import {wordings} from '../../src/i18n/wording';
import {household, pendingOf, TODAY, withOnly} from '../support/households';

const snapshotOf = (home, today, language = 'en') =>
  buildWidgetSnapshot(pendingOf(home, language)[0], today, wordings[language]);

test.each([
  ['2027-01-07', 5],
  ['2027-01-12', 0],
  ['2027-01-13', -1],
])('on %s the nearest item has %i days left', (today, daysLeft) => {
  expect(snapshotOf(household(), today).item).toEqual({
    procedureId: 'address',
    title: 'Change of address',
    dueDate: '2027-01-12',
    dueText: 'Tue, Jan 12, 2027',
    daysLeft,
  });
});

test('the texts are in the app’s language', () => {
  expect(snapshotOf(household(), TODAY, 'ja')).toMatchObject({
    item: {title: '住所変更の届出', dueText: '2027年1月12日(火)'},
    labels: {today: '今日', day: '日', days: '日', dayOverdue: '日超過'},
  });
});

test('English has singular and plural units', () => {
  expect(snapshotOf(household(), TODAY).labels).toMatchObject({
    day: 'day',
    days: 'days',
    dayOverdue: 'day overdue',
    daysOverdue: 'days overdue',
  });
});

test('with no dated open item it says so', () => {
  expect(snapshotOf(withOnly({}), TODAY)).toMatchObject({
    item: null,
    labels: {empty: 'No upcoming deadlines'},
  });
});
