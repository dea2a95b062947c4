import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja as jaDates} from 'date-fns/locale/ja';
import {parseISO} from 'date-fns/parseISO';
import {createInstance, type ParseKeys} from 'i18next';
import {weakMapMemoize} from 'reselect';
import type {Day} from '../data/vocabulary';
import {en} from './en';
import {ja} from './ja';
import type {Language, Localized} from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type ErrorKey = keyof typeof en.errors;

const i18n = createInstance();
i18n.init({
  resources: {en: {translation: en}, ja: {translation: ja}},
  lng: 'ja',
  fallbackLng: false,
  initAsync: false,
  // Nothing here is HTML.
  interpolation: {escapeValue: false},
});

const REIWA_START = 2019;
const HEISEI_START = 1989;

export function eraYear(year: number) {
  const [era, start] =
    year >= REIWA_START ? ['令和', REIWA_START] : ['平成', HEISEI_START];
  return `${era}${year === start ? '元' : year - start + 1}年`;
}

// i18next is slow with no JIT, and each edit asks for the same phrases again.
function memoisedTranslator(language: Language) {
  const translate = i18n.getFixedT(language);
  const lookUp = weakMapMemoize((key: ParseKeys, options: string) =>
    translate(key, JSON.parse(options)),
  );
  return ((key: ParseKeys, options = {}) =>
    lookUp(key, JSON.stringify(options))) as unknown as typeof translate;
}

function createWording(language: Language) {
  const t = memoisedTranslator(language);
  const locale = language === 'ja' ? jaDates : enUS;
  const dayFormat = (pattern: string): ((day: Day) => string) =>
    weakMapMemoize((day: Day) => format(parseISO(day), pattern, {locale}));
  const fullDay = dayFormat(t('format.fullDay'));
  const shortDay = dayFormat(t('format.shortDay'));
  return {
    language,
    t,
    colon: t('format.colon'),
    comma: t('format.comma'),
    /** The Japanese name that English screens add, to be shown at a counter. */
    counterName: (name: Localized) => (language === 'ja' ? undefined : name.ja),
    /** Tue, Jan 12, 2027 */
    fullDay,
    /** Jan 12, 2027 */
    plainDay: dayFormat(t('format.plainDay')),
    /** Tue, Jan 12, with the year only if it is not that of `reference`. */
    nearDay: (day: Day, reference: Day) =>
      day.slice(0, 4) === reference.slice(0, 4) ? shortDay(day) : fullDay(day),
    monthName: (month: number) =>
      format(new Date(2000, month - 1), 'MMMM', {locale}),
    year: (year: number) => t('format.year', {year, era: eraYear(year)}),
    taxYear: (year: number) => t('format.taxYear', {year, era: eraYear(year)}),
  };
}

export type Wording = ReturnType<typeof createWording>;

export const wordings: Record<Language, Wording> = {
  ja: createWording('ja'),
  en: createWording('en'),
};
