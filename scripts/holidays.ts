import {writeFileSync} from 'node:fs';
import holidayJp from '@holiday-jp/holiday_jp';
import type {Localized} from '../src/i18n/language';

const OUTPUT = 'src/data/holidays.json';
const FIRST_DAY = '2014-01-01';
const LAST_DAY = '2050-12-31';

// Names are read inside a sentence: "3 May is Constitution Memorial Day".
const SUBSTITUTE: Localized = {ja: '振替休日', en: 'a substitute holiday'};
const RENAMED: Record<string, Localized> = {
  休日: {ja: '国民の休日', en: 'a public holiday'},
  '休日（祝日扱い）': {ja: '祝日', en: 'a public holiday'},
  '体育の日（スポーツの日）': {ja: '体育の日', en: 'Health and Sports Day'},
  スポーツの日: {ja: 'スポーツの日', en: 'Sports Day'},
  文化の日: {ja: '文化の日', en: 'Culture Day'},
  勤労感謝の日: {ja: '勤労感謝の日', en: 'Labour Thanksgiving Day'},
  天皇誕生日: {ja: '天皇誕生日', en: "the Emperor's Birthday"},
};

function plainName(name: Localized): Localized {
  return name.ja.endsWith(SUBSTITUTE.ja)
    ? SUBSTITUTE
    : (RENAMED[name.ja] ?? name);
}

const holidays = Object.values(holidayJp.holidays)
  .filter(({date}) => date >= FIRST_DAY && date <= LAST_DAY)
  .map(({date, name, name_en}) => [date, plainName({ja: name, en: name_en})]);

// Unindented, so that Prettier lays it out as one holiday a line.
writeFileSync(OUTPUT, JSON.stringify(Object.fromEntries(holidays)));
