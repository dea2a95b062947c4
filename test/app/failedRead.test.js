import {custom, withEntries} from '../support/households';
import {
  heading,
  home,
  onboard,
  open,
  phoneWith,
  savedOn,
  t,
  tap,
  text,
} from './driver';

const OLD = withEntries({
  'custom-1': custom('2027-01-20', {title: 'Solar grant'}),
});

function openUnreadable() {
  const phone = phoneWith(OLD);
  phone.repository.failReads = true;
  return open(phone);
}

test('Try again opens the record once it can be read', async () => {
  const phone = await openUnreadable();
  await tap(t('common.tryAgain'));
  expect(heading(t('welcome.beforeYouStart'))).toBeVisible();
  expect(text(t('unread.text'))).toBeVisible();

  phone.repository.failReads = false;
  await tap(t('common.tryAgain'));
  expect(text('Solar grant')).toBeVisible();
});

test('a record from a newer version asks for an update', async () => {
  const phone = phoneWith(OLD);
  phone.repository.values.format = '999';
  await open(phone);
  expect(text(t('unread.newer'))).toBeVisible();
});

test('data that cannot be set aside is written over only on request', async () => {
  const phone = await openUnreadable();
  await onboard();
  expect(heading(t('unread.overwriteTitle'))).toBeVisible();
  await tap(t('common.cancel'));
  expect(savedOn(phone).procedures).toEqual(OLD.procedures);

  await tap(t('welcome.finish'));
  await tap(t('unread.overwrite'));
  expect(heading(t('permission.title'))).toBeVisible();
  expect(savedOn(phone).profile.houseType).toBe('used');
  expect(savedOn(phone).procedures).toEqual({});
});

test('Settings recovers the record that a new start set aside', async () => {
  const phone = await openUnreadable();
  phone.repository.failReads = false;
  await onboard();
  await tap(t('permission.allow'));
  expect(text('Solar grant')).toBeNull();

  await tap(t('tabs.Settings'));
  await tap(t('unread.recover'));
  await tap(t('restore.confirm'));
  expect(home()).toBeVisible();
  expect(text('Solar grant')).toBeVisible();
  expect(savedOn(phone).profile).toEqual(OLD.profile);

  await tap(t('tabs.Settings'));
  expect(text(t('restore.fromFile'))).toBeVisible();
  expect(text(t('unread.recover'))).toBeNull();
});
