import {
  dayInJapan,
  instantInJapan,
  isDay,
} from '../../src/domain/calendar/days';

/** Reads `YYYY-MM-DDTHH:mm` as a time in Japan, and a bare day as its start. */
export function parseJapanTime(text: string): number {
  const [, day, time = '00:00'] =
    /^([\d-]+)(?:T((?:[01]\d|2[0-3]):[0-5]\d))?$/.exec(text) ?? [];
  if (!day || !isDay(day)) {
    throw new Error(
      `"${text}" is not a time: now must be a time in Japan, such as 2027-01-07T08:00.`,
    );
  }
  return instantInJapan(day, time);
}

export function formatJapanTime(instant: number): string {
  const day = dayInJapan(instant);
  const sinceMidnight = new Date(instant - instantInJapan(day, '00:00'));
  return `${day}T${sinceMidnight.toISOString().slice(11, 16)}`;
}
