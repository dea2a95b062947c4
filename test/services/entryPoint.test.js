import notifee from '@notifee/react-native';
import {render} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import {App} from '../../src/App';
import {createTestServices} from '../standIns';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('../../src/services/widget/phoneWidget', () => ({phoneWidget: {}}));
jest.mock('../../src/App', () => ({App: jest.fn(() => null)}));

const register = jest.spyOn(AppRegistry, 'registerComponent');
beforeAll(() => require('../../index'));

test('taps are listened for before any screen exists', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(notifee.onForegroundEvent).toHaveBeenCalledTimes(1);
});

test('each launch gets every service, and its own launching link', () => {
  const [name, provide] = register.mock.lastCall;
  const PhoneApp = provide();
  render(<PhoneApp />).unmount();
  render(<PhoneApp />).rerender(<PhoneApp />);

  expect(name).toBe('Sumizumi');
  expect(Object.keys(App.mock.lastCall[0].services).sort()).toEqual(
    Object.keys(createTestServices()).sort(),
  );
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(2);
});
