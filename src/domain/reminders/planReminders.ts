import type {Day} from '../../data/vocabulary';
import type {Wording} from '../../i18n/wording';
import {dayInJapan, instantInJapan} from '../calendar/days';
import type {Household, ReminderLog} from '../household';
import {HOME_LINK, procedureLink} from '../links';
import type {Procedure} from '../procedures/procedure';
import {collectReminderDays, type ReminderDay} from './reminderDays';
import {reminderText} from './reminderText';

/** Android's cap on pending notifications, which is lower than iOS's. */
const MOST_SCHEDULED = 50;

export interface Reminder {
  day: Day;
  at: number;
  text: string;
  link: string;
}

const linkFor = ({mentions: [first, second], decemberNotices}: ReminderDay) =>
  first && !second && decemberNotices.length === 0
    ? procedureLink(first.procedure.id)
    : HOME_LINK;

/** Exactly what is scheduled: at most one reminder a day, soonest first. */
export function planReminders(
  household: Pick<Household, 'profile' | 'reminderPrefs' | 'reminderLog'>,
  procedures: Procedure[],
  now: number,
  wording: Wording,
): Reminder[] {
  const {notificationsOn, notifyTime} = household.profile;
  if (!notificationsOn) {
    return [];
  }
  const today = dayInJapan(now);
  const todayIsFree =
    household.reminderLog.remindedOn !== today &&
    instantInJapan(today, notifyTime) > now;
  const contents = collectReminderDays(household, procedures);
  const days = [...contents.keys()]
    .filter(day => day > today || (day === today && todayIsFree))
    .sort();
  const lastBeforeTopUp =
    days.length > MOST_SCHEDULED ? days[MOST_SCHEDULED - 1] : null;

  return days.slice(0, MOST_SCHEDULED).flatMap(day => {
    const content = contents.get(day);
    return content
      ? {
          day,
          at: instantInJapan(day, notifyTime),
          text: reminderText(content, day === lastBeforeTopUp, wording),
          link: linkFor(content),
        }
      : [];
  });
}

/**
 * The log to store with an edit. What was last saved is what was scheduled, so
 * a reminder of its that came due since then has been sent, unless the phone
 * was blocking reminders at the time.
 */
export function advanceReminderLog(
  saved: Household,
  procedures: Procedure[],
  now: number,
  blockedUntil = 0,
): ReminderLog {
  const {savedAt, remindedOn} = saved.reminderLog;
  const today = dayInJapan(now);
  const dueAt = instantInJapan(today, saved.profile.notifyTime);
  const sent =
    saved.profile.notificationsOn &&
    Math.max(savedAt, blockedUntil) < dueAt &&
    dueAt <= now &&
    collectReminderDays(saved, procedures).has(today);
  return {savedAt: now, remindedOn: sent ? today : remindedOn};
}
