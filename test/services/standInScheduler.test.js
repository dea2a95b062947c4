import {instantInJapan, plusDays} from '../../src/domain/calendar/days';
import {createTestServices} from '../standIns';

// The reminder tests prove something only while this stand-in stays strict.

function noticeIn(days) {
  const day = plusDays('2027-01-07', days);
  return {day, at: instantInJapan(day, '09:00'), link: `link-${days}`};
}

test('rejects the present moment, and a 51st reminder', async () => {
  const {scheduler} = createTestServices({now: '2027-01-07T09:00'});
  await expect(scheduler.schedule(noticeIn(0))).rejects.toThrow('future');
  for (let days = 1; days <= 50; days++) {
    await scheduler.schedule(noticeIn(days));
  }
  await expect(scheduler.schedule(noticeIn(51))).rejects.toThrow('at most 50');
});

test('a cancel that is not awaited erases what is scheduled after it', async () => {
  const {scheduler} = createTestServices();
  const cancelling = scheduler.cancelAll();
  await scheduler.schedule(noticeIn(1));
  await cancelling;
  expect(scheduler.pending).toEqual([]);
});

test('delivers what fell due, in order, before it reports the new day', async () => {
  const {scheduler, clock} = createTestServices();
  for (const days of [3, 2, 1]) {
    await scheduler.schedule(noticeIn(days));
  }
  const seenOnNewDay = [];
  clock.onNewDay(() => seenOnNewDay.push(scheduler.delivered));
  clock.set('2027-01-07T23:59');
  clock.set('2027-01-09T09:00');
  expect(seenOnNewDay).toEqual([[noticeIn(1), noticeIn(2)]]);
  expect(scheduler.pending).toEqual([noticeIn(3)]);
});

test('drops what falls due without permission', async () => {
  const {scheduler, clock} = createTestServices({permitted: false});
  await scheduler.schedule(noticeIn(0));
  clock.set('2027-01-07T09:00');
  expect(scheduler).toMatchObject({pending: [], delivered: []});
});

test('a tap removes the notification, and waits for the app', async () => {
  const {scheduler, clock} = createTestServices();
  await scheduler.schedule(noticeIn(0));
  clock.set('2027-01-07T09:00');
  scheduler.tap();
  const listener = jest.fn();
  scheduler.onTap(listener);
  expect(listener.mock.calls).toEqual([['link-0']]);
  expect(scheduler.shown).toEqual([]);
});
