import {
  custom,
  entry,
  household,
  movedIn,
  withEntries,
} from '../support/households';
import {wordings} from '../../src/i18n/wording';
import {rules} from '../../src/data/rules';
import {openDetail, openWith, savedOn, t, tap, text, titleOf} from './driver';

test('catching up also closes the year-end adjustments of past years', async () => {
  const phone = await openWith(household(movedIn('2024-10-05')));
  const yearEnd = year => `${titleOf('yearEnd')} ${wordings.en.taxYear(year)}`;

  await tap(t('banners.catchUp.action'));
  expect(text(yearEnd(2027))).toBeNull();
  await tap(yearEnd(2026));
  await tap(t('catchUp.confirm', {count: 1}));

  expect(savedOn(phone).procedures).toEqual({
    'yearEnd-2026': expect.objectContaining({
      status: 'submitted',
      submittedAt: null,
    }),
  });
});

test('a refund is no longer offered after its five years', async () => {
  await openWith(household(movedIn('2021-06-01')));

  await tap(titleOf('firstReturn'));

  expect(
    text(t('detail.refundExpired', {date: 'Dec 31, 2026'})),
  ).not.toBeNull();
  expect(text(rules.templates.firstReturn.ifLate.en)).toBeNull();
});

test('the gift path says what a missed declaration means', async () => {
  await openWith(household({...movedIn('2024-10-05'), giftYear: 2024}));

  await tap(t('gift.title'));

  expect(text(rules.templates.giftDeclaration.ifLate.en)).not.toBeNull();
});

const GIFT = {...movedIn('2024-10-05'), giftYear: 2024};

test.each([
  [{submittedAt: '2025-03-17'}, 'filed', 'filedLate'],
  [{submittedAt: '2025-03-18'}, 'filedLate', 'filed'],
  [
    {submittedAt: '2025-03-10', userOverrideDate: '2025-03-03'},
    'filed',
    'filedLate',
  ],
])('a declaration with %j is called %s', async (fields, said, unsaid) => {
  const declaration = entry({status: 'submitted', ...fields});
  await openWith(withEntries({'giftDeclaration-2024': declaration}, GIFT));
  await tap(t('gift.title'));
  expect(text(t(`gift.${said}`))).toBeVisible();
  expect(text(t(`gift.${unsaid}`))).toBeNull();
});

test('a partner’s missed declaration is on the gift path, with no grace', async () => {
  const partner = custom('2026-03-15', {title: 'Partner', category: 'gift'});
  await openWith(withEntries({'custom-1': partner}, {giftYear: 2026}));
  await tap(t('gift.title'));
  expect(text(t('gift.others'))).toBeVisible();
  await tap('Partner');
  expect(text(rules.templates.giftDeclaration.ifLate.en)).toBeVisible();
  expect(text(rules.templates.giftDeclaration.office.en)).toBeVisible();
});

test('a past year’s undated adjustment says how it can still be claimed', async () => {
  await openDetail(household(movedIn('2024-10-05')), 'yearEnd-2026');
  expect(text(rules.templates.yearEnd.ifLate.en)).toBeVisible();
});

test('an insurance term that has run out is questioned, not saved', async () => {
  const phone = await openDetail(household(movedIn('2024-10-05')), 'insurance');
  await tap(t('editDate.title'));
  await tap('1 year');
  expect(text(t('editDate.expired'))).toBeVisible();
  expect(savedOn(phone).procedures).toEqual({});
  await tap('3 years');
  expect(savedOn(phone).procedures.insurance.userOverrideDate).toBe(
    '2027-10-05',
  );
});
