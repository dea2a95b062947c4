import {household, movedIn} from '../support/households';
import {wordings} from '../../src/i18n/wording';
import {rules} from '../../src/data/rules';
import {openWith, savedOn, t, tap, text, titleOf} from './driver';

test('catching up also closes the year-end adjustments of past years', async () => {
  const phone = await openWith(household(movedIn('2024-10-05')));
  const yearEnd = year => titleOf('yearEnd') + wordings.en.taxYearSuffix(year);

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
