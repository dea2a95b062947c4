import {dayInJapan} from '../../src/domain/calendar/days';
import type {Clock} from '../../src/services/clock/Clock';
import {parseJapanTime} from './japanTime';
import {createSignal} from './signal';

/** Epoch milliseconds, or `YYYY-MM-DDTHH:mm` in Japan. */
type Time = number | string;

export interface StandInClock extends Clock {
  set(time: Time): void;
  onChange(listener: () => void): () => void;
}

const toInstant = (time: Time) =>
  typeof time === 'string' ? parseJapanTime(time) : time;

/** Stands still until it is set. */
export function createClock(start: Time): StandInClock {
  const changed = createSignal();
  const newDay = createSignal();
  let now = toInstant(start);
  return {
    now: () => now,
    onNewDay: newDay.subscribe,
    onChange: changed.subscribe,
    set(time) {
      const previousDay = dayInJapan(now);
      now = toInstant(time);
      // What fell due is delivered before the new day makes the app replan.
      changed.emit();
      if (dayInJapan(now) !== previousDay) {
        newDay.emit();
      }
    },
  };
}
