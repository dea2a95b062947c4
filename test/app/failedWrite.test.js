import {createTestServices} from '../standIns';
import {household} from '../support/households';
import {
  back,
  field,
  heading,
  home,
  onboard,
  open,
  openWith,
  pause,
  pickDate,
  savedOn,
  t,
  tap,
  text,
  titleOf,
  type,
  when,
} from './driver';

const failure = () => text(t('errors.saveFailed'));

test('a custom deadline stays in its form, and is saved once on the next try', async () => {
  const phone = await openWith(household());
  await tap(t('custom.add'));
  await type(t('custom.title'), 'Solar grant');
  await type(t('custom.note'), 'Counter 3');
  await pickDate(t('custom.date'), '2027-01-20');
  phone.repository.failWrites = true;
  await tap(t('common.save'));

  expect(failure()).toBeVisible();
  expect(field(t('custom.title'))).toHaveDisplayValue('Solar grant');
  expect(field(t('custom.note'))).toHaveDisplayValue('Counter 3');

  phone.repository.failWrites = false;
  await tap(t('common.save'));
  expect(failure()).toBeNull();
  expect(home()).toBeVisible();
  expect(Object.values(savedOn(phone).procedures)).toMatchObject([
    {note: 'Counter 3', custom: {title: 'Solar grant', dueDate: '2027-01-20'}},
  ]);
});

test('a note stays in its field, is guarded, and is saved when it can be', async () => {
  const phone = await openWith(household());
  await tap(titleOf('address'));
  phone.repository.failWrites = true;
  await type(t('custom.note'), 'Counter 3');
  await pause();
  expect(failure()).toBeVisible();
  expect(text(t('errors.notSavedYet'))).toBeVisible();

  await back();
  expect(heading(t('leave.title'))).toBeVisible();
  await tap(t('common.cancel'));
  expect(field(t('custom.note'))).toHaveDisplayValue('Counter 3');

  phone.repository.failWrites = false;
  await when(phone.system.background);
  expect(savedOn(phone).procedures.address.note).toBe('Counter 3');
  expect(text(t('errors.notSavedYet'))).toBeNull();
});

test('a status stays as it was, and the error can be dismissed', async () => {
  const phone = await openWith(household());
  await tap(titleOf('address'));
  phone.repository.failWrites = true;
  await tap(t('status.notNeeded'));
  expect(failure()).toBeVisible();
  expect(text(t('detail.markSubmitted'))).toBeVisible();

  await tap(t('common.dismiss'));
  expect(failure()).toBeNull();
});

test('Onboarding keeps its answers', async () => {
  const phone = await open(createTestServices());
  phone.repository.failWrites = true;
  await onboard();
  expect(failure()).toBeVisible();

  phone.repository.failWrites = false;
  await tap(t('welcome.finish'));
  expect(savedOn(phone).profile).toMatchObject({
    houseType: 'used',
    handoverDate: '2027-01-05',
    prefectureCode: '23',
  });
});
