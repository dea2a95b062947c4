import {dayInJapan, instantInJapan, plusDays} from '../../domain/calendar/days';
import type {Clock} from './Clock';

export const phoneClock: Clock = {
  now: () => Date.now(),

  onNewDay(listener) {
    let timer: ReturnType<typeof setTimeout>;

    function waitForMidnight() {
      const now = Date.now();
      const today = dayInJapan(now);
      const midnight = instantInJapan(plusDays(today, 1), '00:00');
      timer = setTimeout(() => {
        waitForMidnight();
        // A timer ends early if the phone's clock was put back meanwhile.
        if (dayInJapan(Date.now()) !== today) {
          listener();
        }
      }, midnight - now);
    }

    waitForMidnight();
    return () => clearTimeout(timer);
  },
};
