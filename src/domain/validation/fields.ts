import {string, type TestContext} from 'yup';
import type {Day} from '../../data/vocabulary';
import type {ErrorKey} from '../../i18n/wording';
import {isDay} from '../calendar/days';

export const LIMITS = {
  title: 60,
  note: 500,
  location: 100,
  customDeadlines: 500,
  backupMegabytes: 5,
};

/** Rules report a key, which the screen puts into the user's language. */
export const problem = (key: ErrorKey) => key;

/** Rules that depend on the date are given it as their context. */
export const todayOf = ({options}: TestContext): Day =>
  (options.context as {today: Day}).today;

export const cleanText = (text: string) => text.replace(/\r\n?/g, '\n').trim();

/** In code points, so that 𠮷 counts as the one character that it is. */
export const lengthOf = (text: string) => [...cleanText(text)].length;

const limitedText = (field: 'title' | 'note' | 'location') =>
  string().test(
    'length',
    problem(`${field}TooLong`),
    (text = '') => lengthOf(text) <= LIMITS[field],
  );

export const titleField = limitedText('title').test(
  'present',
  problem('titleRequired'),
  (text = '') => lengthOf(text) > 0,
);
export const noteField = limitedText('note');
export const locationField = limitedText('location');

export const optionalDayField = string()
  .nullable()
  .test('day', problem('dateOutOfRange'), day => day == null || isDay(day));
export const dayField = optionalDayField.required(problem('dateRequired'));

/** Folds letter case, width and spacing, and katakana into hiragana. */
export const foldForMatching = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f-]/g, '')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - 0x60),
    );

export const confirmsDeletion = (typed: string) =>
  ['削除', 'delete'].includes(foldForMatching(typed));
