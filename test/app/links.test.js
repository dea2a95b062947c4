import {screen} from '@testing-library/react-native';
import {procedureLink} from '../../src/domain/links';
import {createTestServices} from '../standIns';
import {custom, household, withEntries} from '../support/households';
import {
  back,
  field,
  heading,
  home,
  onboard,
  open,
  openWith,
  pause,
  phoneWith,
  t,
  tap,
  titleOf,
  type,
  when,
} from './driver';

const TAX = procedureLink('acquisitionTax');
const ADDRESS_REMINDER = '2027-01-11T09:00';

async function follow(phone, link) {
  await when(() => phone.system.link(link));
  await pause();
}

function launchBy(phone, link) {
  phone.system.link(link);
  return open(phone);
}

describe.each([
  ['that launches the app', launchBy],
  [
    'into the running app',
    async (phone, link) => follow(await open(phone), link),
  ],
])('a link %s', (_, arrive) => {
  test('opens Detail, with Home behind it', async () => {
    await arrive(phoneWith(household()), TAX);
    expect(heading(titleOf('acquisitionTax'))).toBeVisible();
    expect(home()).toBeNull();
    await back();
    expect(home()).toBeVisible();
  });

  test('opens Home if its item is unknown', async () => {
    await arrive(phoneWith(household()), procedureLink('custom-deleted'));
    expect(home()).toBeVisible();
  });

  test('is forgotten if there is no profile', async () => {
    await arrive(createTestServices(), TAX);
    await onboard();
    await tap(t('permission.allow'));
    expect(home()).toBeVisible();
  });
});

test('a link replaces the screens that were open', async () => {
  const phone = await openWith(household());
  await tap(t('tabs.Settings'));
  await tap(t('upcoming.title'));
  await follow(phone, TAX);
  await back();
  expect(home()).toBeVisible();
});

test('a link asks before it replaces a form with unsaved text', async () => {
  const phone = await openWith(household());
  await tap(t('custom.add'));
  await type(t('custom.title'), 'Solar grant');
  await follow(phone, TAX);
  await tap(t('common.cancel'));
  expect(field(t('custom.title'))).toHaveDisplayValue('Solar grant');

  await follow(phone, TAX);
  await tap(t('leave.discard'));
  expect(heading(titleOf('acquisitionTax'))).toBeVisible();
});

test('a tapped reminder launches the app on its item', async () => {
  const phone = await openWith(household());
  await screen.unmountAsync();
  phone.clock.set(ADDRESS_REMINDER);
  phone.scheduler.tap();
  await open(phone);
  expect(heading(titleOf('address'))).toBeVisible();
  await back();
  expect(home()).toBeVisible();
});

test.each([
  ['one item opens its Detail', {}, titleOf('address')],
  [
    'several items opens Home',
    {'custom-1': custom('2027-01-11')},
    t('appName'),
  ],
])('a tapped reminder of %s', async (_, entries, title) => {
  const phone = await openWith(withEntries(entries));
  await tap(t('tabs.Timeline'));
  await when(() => phone.clock.set(ADDRESS_REMINDER));
  expect(heading(title)).toBeNull();

  await when(() => phone.scheduler.tap());
  await pause();
  expect(heading(title)).toBeVisible();
});
