import {describeHome} from '../../src/components/profile/describeHome';
import {wordings} from '../../src/i18n/wording';
import {entry, withEntries} from '../support/households';
import {
  heading,
  openWith,
  pickDate,
  pickPrefecture,
  savedOn,
  t,
  tap,
} from './driver';

const TAX = entry({userOverrideDate: '2027-01-29', note: 'Counter 3'});
const question = () => heading(t('profile.taxDateTitle'));

async function editProfile(entries = {acquisitionTax: TAX}) {
  const record = withEntries(entries);
  const phone = await openWith(record);
  await tap(t('tabs.Settings'));
  await tap(describeHome(record.profile, wordings.en).headline);
  return phone;
}

test('the entered tax date can be kept through a new handover date', async () => {
  const phone = await editProfile();
  await pickDate(t('profile.handoverDate'), '2026-12-10');
  await tap(t('common.save'));
  expect(question()).toBeVisible();
  await tap(t('common.close'));
  expect(savedOn(phone).profile.handoverDate).toBe('2026-12-18');

  await tap(t('common.save'));
  await tap(t('profile.taxDateKeep'));
  expect(heading(t('tabs.Settings'))).toBeVisible();
  expect(savedOn(phone)).toMatchObject({
    profile: {handoverDate: '2026-12-10'},
    procedures: {acquisitionTax: TAX},
  });
});

test('the entered tax date can be cleared for a new prefecture', async () => {
  const phone = await editProfile();
  await pickPrefecture('13');
  await tap(t('common.save'));
  await tap(t('profile.taxDateClear'));
  expect(savedOn(phone)).toMatchObject({
    profile: {prefectureCode: '13'},
    procedures: {acquisitionTax: {...TAX, userOverrideDate: null}},
  });
});

test.each([
  ['the edit cannot move the tax', 'occupancyDate', {acquisitionTax: TAX}],
  ['no tax date was entered', 'handoverDate', {}],
])('nothing is asked if %s', async (_, name, entries) => {
  const phone = await editProfile(entries);
  await pickDate(t(`profile.${name}`), '2026-12-20');
  await tap(t('common.save'));
  expect(question()).toBeNull();
  expect(savedOn(phone).profile[name]).toBe('2026-12-20');
  expect(savedOn(phone).procedures).toEqual(entries);
});
