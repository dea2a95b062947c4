import {getLocales, getTimeZone} from 'react-native-localize';
import type {Locale} from './Locale';

export const phoneLocale: Locale = {
  language: () => (getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en'),
  // Hermes caches the offset of `Date`, which stays wrong after a flight.
  isOnJapanTime: () => getTimeZone() === 'Asia/Tokyo',
};
