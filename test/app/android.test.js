import {screen} from '@testing-library/react-native';
import {createTestServices} from '../standIns';
import {household} from '../support/households';
import {heading, home, open, openWith, t, tap, text, when} from './driver';

const banner = () => text(t('banners.appPausing.title'));

test('Back turns the pages of Onboarding, and then leaves the app', async () => {
  const {system} = await open(createTestServices());
  const pressBack = jest.fn(system.pressBack);
  await tap(t('welcome.accept'));
  await tap(t('houseType.used.label'));
  await tap(t('common.next'));

  await when(pressBack);
  expect(pressBack).toHaveLastReturnedWith(true);
  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
    t('houseType.used.label'),
    {exact: false},
  );

  await when(pressBack);
  expect(pressBack).toHaveLastReturnedWith(true);
  expect(heading(t('welcome.beforeYouStart'))).toBeVisible();

  await when(pressBack);
  expect(pressBack).toHaveLastReturnedWith(false);
});

test('the app-pausing banner opens App info, and stays dismissed', async () => {
  const phone = await openWith(household(), {pausesUnusedApps: true});
  await tap(t('banners.appPausing.action'));
  expect(phone.system.settingsOpened).toBe(1);
  await tap(t('common.dismiss'));
  expect(banner()).toBeNull();

  await screen.unmountAsync();
  await open(phone);
  expect(home()).toBeVisible();
  expect(banner()).toBeNull();
});

test('the app-pausing banner waits until reminders are allowed', async () => {
  const phone = await openWith(household(), {
    pausesUnusedApps: true,
    permitted: false,
  });
  expect(text(t('banners.blocked.title'))).toBeVisible();
  expect(banner()).toBeNull();

  phone.scheduler.setPermitted(true);
  await when(phone.system.foreground);
  expect(text(t('banners.blocked.title'))).toBeNull();
  expect(banner()).toBeVisible();
});
