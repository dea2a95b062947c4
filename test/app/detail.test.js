import {rules} from '../../src/data/rules';
import {dated, household, withEntries} from '../support/households';
import {openDetail, openWith, t, tap, text, titleOf} from './driver';

test('the first three overlooked points are shown, and the rest at a tap', async () => {
  const points = rules.templates.address.overlooked.map(point => point.text.en);
  await openWith(household());
  await tap(titleOf('address'));
  expect(points.filter(text)).toEqual(points.slice(0, 3));

  await tap(`Show ${points.length - 3} more`);
  expect(points.filter(text)).toEqual(points);
});

describe('the My Number Card’s limit, which may not shift with the address', () => {
  const warning = () => text(rules.templates.address.ifShifted.en);

  test.each([
    ['2027-01-07T08:00', 'Aim for Fri, Jan 8'],
    ['2027-01-11T08:00', 'Go as soon as the office opens'],
  ])('at %s leads with "%s"', async (now, advice) => {
    await openDetail(household(), 'address', {now});
    expect(text(advice)).toBeVisible();
    expect(warning()).toBeVisible();
  });

  test('needs no warning when day 14 is an open day', async () => {
    await openDetail(household({occupancyDate: '2026-12-25'}), 'address');
    expect(text(t('detail.whenAndWhere'))).toBeVisible();
    expect(warning()).toBeNull();
  });
});

test.each([
  ['2027-11-08T08:00', 'Reminders: 7 days before'],
  ['2027-11-09T08:00', t('detail.remindersPast')],
])('at %s a company deadline of November 15 says "%s"', async (now, line) => {
  const home = withEntries({'yearEnd-2027': dated('2027-11-15')});
  await openDetail(home, 'yearEnd-2027', {now});
  expect(text(line)).toBeVisible();
});

test('a one-tap date that falls on a Saturday is pointed out', async () => {
  const home = household({prefectureCode: '40', handoverDate: '2026-12-22'});
  await openDetail(home, 'acquisitionTax');
  await tap(t('editDate.title'));
  await tap('60 days');
  expect(text('Sat, Feb 20, 2027')).toBeVisible();
  expect(text(t('editDate.closedDay'))).toBeVisible();
});

test('a condominium is not offered a detached house’s report date', async () => {
  const home = household(
    {fireResistant: true},
    {programmes: ['miraiEco2026New']},
  );
  await openDetail(home, 'subsidy-miraiEco2026New-completionReport');
  await tap(t('editDate.title'));
  expect(text(t('offer.accept'))).toBeNull();
  await tap(t('offer.highRise'));
  expect(text('Wed, Feb 28, 2029')).toBeVisible();
});
