import {
  Appearance,
  AppState,
  BackHandler,
  Linking,
  Platform,
} from 'react-native';
import {createPhoneSystem} from '../../src/services/system/phoneSystem';
import {settled} from './settled';

const LINK = 'sumizumi://procedure/address';

/** Returns a function that sends the event, and gives the listeners' answers. */
function mockEvent(module, name) {
  const listeners = new Set();
  jest
    .spyOn(module, 'addEventListener')
    .mockImplementation((type, listener) => {
      if (type === name) {
        listeners.add(listener);
      }
      return {remove: () => listeners.delete(listener)};
    });
  return event => [...listeners].map(listener => listener(event));
}

test.each([
  ['android', true],
  ['ios', false],
])('%s pauses unused apps: %s', (platform, pauses) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createPhoneSystem().pausesUnusedApps).toBe(pauses);
});

test.each(['before', 'after'])(
  'a launching link read %s the app listens is reported once',
  async when => {
    Linking.getInitialURL.mockResolvedValueOnce(LINK);
    const system = createPhoneSystem();
    const listener = jest.fn();
    if (when === 'before') {
      await settled();
    }
    const stop = system.onLink(listener);
    await settled();
    stop();
    system.onLink(listener);
    await settled();
    expect(listener.mock.calls).toEqual([[LINK]]);
  },
);

test('each later link is reported, even the same one again', async () => {
  const open = mockEvent(Linking, 'url');
  const listener = jest.fn();
  const stop = createPhoneSystem().onLink(listener);
  await settled();
  open({url: LINK});
  open({url: LINK});
  stop();
  open({url: LINK});
  expect(listener.mock.calls).toEqual([[LINK], [LINK]]);
});

test.each([
  ['active', 'foreground'],
  ['inactive', 'background'],
  ['background', 'background'],
])('becoming %s is reported as the %s', (state, expected) => {
  const become = mockEvent(AppState, 'change');
  const system = createPhoneSystem();
  const reports = [];
  const stops = [
    system.onForeground(() => reports.push('foreground')),
    system.onBackground(() => reports.push('background')),
  ];
  become(state);
  stops.forEach(stop => stop());
  become(state);
  expect(reports).toEqual([expected]);
});

test('Back gets the answer of the listener until it is stopped', () => {
  const pressBack = mockEvent(BackHandler, 'hardwareBackPress');
  const stop = createPhoneSystem().onBackPress(() => true);
  expect(pressBack()).toEqual([true]);
  stop();
  expect(pressBack()).toEqual([]);
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the %s theme is the scheme %s', (theme, scheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  createPhoneSystem().setTheme(theme);
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
});

test('opens settings and pages, and passes on a failure', async () => {
  const system = createPhoneSystem();
  await system.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await expect(system.openUrl('https://example.com/')).rejects.toThrow(
    'No browser',
  );
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});
