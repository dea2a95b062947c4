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

describe('with reminders pending for 08:30 on February 9 and 10', () => {
  const DAYS = ['2027-02-09', '2027-02-10'];

  async function daysCancelledBy(method, now) {
    for (const day of DAYS) {
      const at = Date.parse(`${day}T08:30+09:00`);
      await scheduler.schedule({day, at, title: '', text: '', link: ''});
    }
    const ids = notifee.createTriggerNotification.mock.calls.map(
      ([{id}]) => id,
    );
    notifee.getTriggerNotificationIds.mockResolvedValue(ids);
    jest.useFakeTimers({now: Date.parse(`${now}+09:00`)});
    await scheduler[method]();
    expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
    const [cancelled] = notifee.cancelTriggerNotifications.mock.lastCall;
    return cancelled.map(id => DAYS[ids.indexOf(id)]);
  }

  afterEach(() => jest.useRealTimers());

  test.each([
    ['2027-02-09T08:29', DAYS],
    ['2027-02-09T08:30', ['2027-02-10']],
    ['2027-02-09T09:05', ['2027-02-10']],
    ['2027-02-09T23:59', ['2027-02-10']],
    ['2027-02-10T00:00', DAYS],
  ])('a rebuild at %s cancels %j, and leaves the shown', async (now, days) => {
    expect(await daysCancelledBy('cancelAll', now)).toEqual(days);
    expect(notifee.cancelDisplayedNotifications).not.toHaveBeenCalled();
  });

  test.each([
    ['2027-02-09T08:29', []],
    ['2027-02-09T09:05', ['2027-02-09']],
  ])('dismissing the shown at %s also cancels %j', async (now, days) => {
    expect(await daysCancelledBy('dismissShown', now)).toEqual(days);
    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  });
});
