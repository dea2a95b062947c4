import {LANGUAGES} from '../src/i18n/language';
import {SAMPLE_NAMES} from './samples';
import {parseJapanTime} from './standIns/japanTime';

export const FRESH_INSTALL = 'fresh-install';
export const SAMPLE_CHOICES = [...SAMPLE_NAMES, FRESH_INSTALL] as const;
export type SampleChoice = (typeof SAMPLE_CHOICES)[number];

type Setting = 'now' | 'lang' | 'sample' | 'permission' | 'platform';

const read = (name: Setting) => new URLSearchParams(location.search).get(name);

function readChoice<const T>(name: Setting, choices: readonly T[]) {
  const value = read(name);
  const choice = choices.find(candidate => candidate === value);
  if (value !== null && choice === undefined) {
    throw new Error(`${name}=${value} is not one of ${choices.join(', ')}.`);
  }
  return choice;
}

/** The preview's settings live in the address, so they survive a reload. */
export function readAddress() {
  const now = read('now');
  const browserLanguage = navigator.language.startsWith('ja') ? 'ja' : 'en';
  return {
    now: now === null ? Date.now() : parseJapanTime(now),
    language: readChoice('lang', LANGUAGES) ?? browserLanguage,
    sample: readChoice('sample', SAMPLE_CHOICES),
    permitted: readChoice('permission', ['granted', 'denied']) !== 'denied',
    android: readChoice('platform', ['ios', 'android']) === 'android',
  };
}

export type PreviewSettings = ReturnType<typeof readAddress>;

export const followsRealTime = () => read('now') === null;

/** Null returns the setting to its default. */
export function writeAddress(name: Setting, value: string | null) {
  const url = new URL(location.href);
  if (value === null) {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  history.replaceState(history.state, '', url);
}
