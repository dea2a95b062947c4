import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {notifeeScheduler as scheduler} from '../../src/services/scheduler/notifeeScheduler';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

function phoneSays(status, channel) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  notifee.isChannelBlocked.mockResolvedValue(channel === 'off');
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['AUTHORIZED', 'on', true],
  ['AUTHORIZED', 'off', false],
  ['DENIED', 'on', false],
  ['NOT_DETERMINED', 'on', false],
])(
  '%s with the channel %s is permitted: %s',
  async (status, channel, permitted) => {
    phoneSays(status, channel);
    expect(await scheduler.isPermitted()).toBe(permitted);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    expect(await scheduler.requestPermission()).toBe(permitted);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test("iOS opens the app's page in Settings", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await scheduler.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(notifee.openNotificationSettings).not.toHaveBeenCalled();
});

test.each([
  ['AUTHORIZED', 'off', 'reminders'],
  ['AUTHORIZED', 'on', undefined],
  ['DENIED', 'off', undefined],
])(
  'Android, %s with the channel %s, opens the page with the switch',
  async (status, channel, channelId) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    phoneSays(status, channel);
    await scheduler.openSettings();
    expect(notifee.openNotificationSettings.mock.calls).toEqual([[channelId]]);
  },
);

test('cancels by id, and leaves what has been shown', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['a', 'b']);
  await scheduler.cancelAll();
  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['a', 'b']]]);
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
  expect(notifee.cancelDisplayedNotifications).not.toHaveBeenCalled();
});

test('dismisses what has been shown, and leaves what is pending', async () => {
  await scheduler.dismissShown();
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});
