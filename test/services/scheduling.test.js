import {startOn} from './startOn';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

const NOTICE = {
  day: '2099-02-09',
  at: Date.parse('2099-02-09T09:00+09:00'),
  title: 'Q&A',
  text: '<b>外構</b> &amp; fence\nOpen the app',
  link: 'sumizumi://procedure/address',
};

// Notifee's mock accepts anything, so here its real validation runs, over a
// mock of the native module alone.
function start(platform) {
  const {NativeModules} = startOn(platform);
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn().mockResolvedValue(),
  };
  NativeModules.NotifeeApiModule = native;
  const {
    notifeeScheduler,
  } = require('../../src/services/scheduler/notifeeScheduler');

  async function schedule(fields) {
    await notifeeScheduler.schedule({...NOTICE, ...fields});
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall;
    return {notification, trigger};
  }
  return {native, schedule};
}

describe.each(['ios', 'android'])('on %s', platform => {
  test('a reminder carries its time and its link', async () => {
    const {notification, trigger} = await start(platform).schedule();
    expect(trigger.timestamp).toBe(NOTICE.at);
    expect(notification.data).toEqual({link: NOTICE.link});
    expect(notification[platform].sound).toBe('default');
  });

  test('a past time is rejected, and the next reminder still goes in', async () => {
    const {native, schedule} = start(platform);
    await expect(schedule({at: Date.now()})).rejects.toThrow('in the future');
    await schedule();
    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('no id is used again, even after a restart', async () => {
    const {schedule} = start(platform);
    const scheduled = [
      await schedule(),
      await schedule(),
      await start(platform).schedule(),
    ];
    expect(
      new Set(scheduled.map(({notification}) => notification.id)).size,
    ).toBe(3);
  });
});

test('iOS gets the texts as they were typed', async () => {
  const {notification} = await start('ios').schedule();
  expect(notification).toMatchObject({title: NOTICE.title, body: NOTICE.text});
});

test('Android gets the texts escaped, also when expanded', async () => {
  const {notification} = await start('android').schedule();
  const body = '&lt;b&gt;外構&lt;/b&gt; &amp;amp; fence<br>Open the app';
  expect(notification).toMatchObject({
    title: 'Q&amp;A',
    body,
    android: {style: {text: body}},
  });
});

test('Android gets an inexact alarm, an icon and a tap that opens the app', async () => {
  const {notification, trigger} = await start('android').schedule();
  const {AlarmType} = require('@notifee/react-native');
  expect(trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
  expect(notification.android).toMatchObject({
    channelId: 'reminders',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default', launchActivity: 'default'},
  });
});

test.each([
  ['ja', '期限のお知らせ'],
  ['en', 'Deadline reminders'],
])(
  'Android in %s first gets a channel that sounds, named %s',
  async (languageCode, name) => {
    const {native, schedule} = start('android');
    require('react-native-localize').getLocales.mockReturnValue([
      {languageCode},
    ]);
    await schedule();
    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'reminders',
      name,
      sound: 'default',
    });
    expect(native.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      native.createTriggerNotification.mock.invocationCallOrder[0],
    );
  },
);
