import {addMonths} from 'date-fns/addMonths';
import {addYears} from 'date-fns/addYears';
import {formatISO} from 'date-fns/formatISO';
import {isLastDayOfMonth} from 'date-fns/isLastDayOfMonth';
import {isValid} from 'date-fns/isValid';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {parseISO} from 'date-fns/parseISO';
import type {Day} from '../../data/vocabulary';

const DAY_MS = 86_400_000;
const JAPAN_OFFSET_MS = 9 * 3_600_000;

// A bare ISO day parses as midnight UTC, so no device time zone enters here.
const utcDay = (instant: number): Day =>
  new Date(instant).toISOString().slice(0, 10);

export const dayInJapan = (instant: number) =>
  utcDay(instant + JAPAN_OFFSET_MS);

export const dayOfTimestamp = (iso: string) => dayInJapan(Date.parse(iso));

/** The instant at which clocks in Japan show `time` (`HH:mm`) on `day`. */
export const instantInJapan = (day: Day, time: string) =>
  Date.parse(`${day}T${time}:00Z`) - JAPAN_OFFSET_MS;

export const plusDays = (day: Day, count: number) =>
  utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

const localDay = (date: Date): Day => formatISO(date, {representation: 'date'});

/** Counts as the Civil Code does: from a month's last day to a last day. */
export function plusMonths(day: Day, count: number): Day {
  const start = parseISO(day);
  const end = addMonths(start, count);
  return localDay(isLastDayOfMonth(start) ? lastDayOfMonth(end) : end);
}

/** The same day in another year, as a policy or an employer counts it. */
export const plusYears = (day: Day, count: number) =>
  localDay(addYears(parseISO(day), count));

export const isWeekend = (day: Day) => new Date(day).getUTCDay() % 6 === 0;

export const yearOf = (day: Day) => Number(day.slice(0, 4));

/** Both ends are included. */
export const yearsFrom = (first: number, last: number) =>
  Array.from({length: Math.max(0, last - first + 1)}, (_, i) => first + i);

export const monthDayOf = (day: Day) => day.slice(5);

export const inYear = (year: number, monthDay: string): Day =>
  `${year}-${monthDay}`;

/** Only this century: anything else is a slip of the finger. */
export const isDay = (text: string) =>
  /^20\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
