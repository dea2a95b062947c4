import {getLocales, getTimeZone} from 'react-native-localize';
import {phoneLocale as locale} from '../../src/services/locale/phoneLocale';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map(languageCode => ({languageCode})));
  expect(locale.language()).toBe(language);
});

test('follows the phone from one zone to another', () => {
  getTimeZone.mockReturnValue('Asia/Tokyo');
  expect(locale.isOnJapanTime()).toBe(true);
  getTimeZone.mockReturnValue('Pacific/Honolulu');
  expect(locale.isOnJapanTime()).toBe(false);
});
