import {phoneClock as clock} from '../../src/services/clock/phoneClock';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const LAST_MINUTE = Date.parse('2027-01-07T23:59+09:00');

beforeEach(() => jest.useFakeTimers({now: LAST_MINUTE}));
afterEach(() => jest.useRealTimers());

test('reports each midnight in Japan until it is stopped', () => {
  const reportedAt = [];
  const stop = clock.onNewDay(() => reportedAt.push(clock.now()));
  jest.advanceTimersByTime(2 * DAY);
  stop();
  jest.advanceTimersByTime(2 * DAY);
  expect(reportedAt).toEqual([
    Date.parse('2027-01-08T00:00+09:00'),
    Date.parse('2027-01-09T00:00+09:00'),
  ]);
});

test('waits for the real midnight when the clock is put back', () => {
  const listener = jest.fn();
  clock.onNewDay(listener);
  jest.setSystemTime(LAST_MINUTE - 5 * MINUTE);
  jest.advanceTimersByTime(5 * MINUTE);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(MINUTE);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a listener can stop itself', () => {
  const stop = clock.onNewDay(() => stop());
  jest.advanceTimersByTime(MINUTE);
  expect(jest.getTimerCount()).toBe(0);
});
