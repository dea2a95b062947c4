import {EventType} from '@notifee/react-native';
import {settled} from './settled';
import {startOn} from './startOn';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const LINK = 'sumizumi://procedure/address';
const notification = {id: 'first', data: {link: LINK}};
const press = (pressed = notification) => ({
  type: EventType.PRESS,
  detail: {notification: pressed},
});

function launch() {
  startOn('android');
  const notifee = require('@notifee/react-native').default;
  const {
    listenForTaps,
    onTap,
  } = require('../../src/services/scheduler/notifeeTaps');
  notifee.getInitialNotification.mockResolvedValue(null);
  listenForTaps();
  return {
    notifee,
    inBackground: notifee.onBackgroundEvent.mock.lastCall[0],
    inForeground: notifee.onForegroundEvent.mock.lastCall[0],
    async mount() {
      const links = [];
      const unmount = onTap(link => links.push(link));
      await settled();
      return {links, unmount};
    },
  };
}

test('the tap that launched the app is reported once, by whichever routes it comes', async () => {
  const {notifee, inBackground, inForeground, mount} = launch();
  notifee.getInitialNotification.mockResolvedValue({notification});
  await inBackground(press());
  const {links} = await mount();
  await inForeground(press());
  expect(links).toEqual([LINK]);
});

test.each(['inBackground', 'inForeground'])(
  'a tap %s waits for a listener, and for the first only',
  async route => {
    const phone = launch();
    await phone[route](press());
    const first = await phone.mount();
    first.unmount();
    expect(first.links).toEqual([LINK]);
    expect((await phone.mount()).links).toEqual([]);
  },
);

test('a launch in a process that is already running is reported', async () => {
  const {notifee, mount} = launch();
  const first = await mount();
  first.unmount();
  notifee.getInitialNotification.mockResolvedValue({notification});
  expect((await mount()).links).toEqual([LINK]);
  expect(first.links).toEqual([]);
});

test('two reminders for one procedure can each be tapped', async () => {
  const {inForeground, mount} = launch();
  const {links} = await mount();
  await inForeground(press());
  await inForeground(press({...notification, id: 'second'}));
  expect(links).toEqual([LINK, LINK]);
});

test('nothing but a press on a reminder is a tap', async () => {
  const {inBackground, mount} = launch();
  const {links} = await mount();
  await inBackground({type: EventType.DELIVERED, detail: {notification}});
  await inBackground({type: EventType.DISMISSED, detail: {notification}});
  await inBackground({type: EventType.APP_BLOCKED, detail: {blocked: true}});
  await inBackground(press({id: 'without-link'}));
  expect(links).toEqual([]);
});
