import type {Day} from '../data/vocabulary';
import {dayOfTimestamp, plusYears} from './calendar/days';
import type {Household} from './household';
import {isOverdue, type Procedure} from './procedures/procedure';

export type Banner = 'blocked' | 'failed' | 'catchUp' | 'appPausing' | 'backup';

/** How the last rebuild of the reminders went. */
export type ReminderHealth = 'working' | 'blocked' | 'failed';

interface Phone {
  reminders: ReminderHealth;
  pausesUnusedApps: boolean;
}

/** Home shows one banner at a time: the first that applies. */
export function bannerFor(
  {profile, prompts}: Pick<Household, 'profile' | 'prompts'>,
  procedures: Procedure[],
  today: Day,
  {reminders, pausesUnusedApps}: Phone,
): Banner | null {
  const {notificationsOn, disclaimerAcceptedAt} = profile;
  if (notificationsOn && reminders !== 'working') {
    return reminders;
  }
  const installedOn = dayOfTimestamp(disclaimerAcceptedAt);
  if (
    !prompts.catchUpDismissed &&
    procedures.some(procedure => isOverdue(procedure, installedOn))
  ) {
    return 'catchUp';
  }
  if (notificationsOn && pausesUnusedApps && !prompts.appPausingDismissed) {
    return 'appPausing';
  }
  const backupIsDue =
    !prompts.backupHandledOn || plusYears(prompts.backupHandledOn, 1) <= today;
  return backupIsDue && procedures.some(({status}) => status === 'submitted')
    ? 'backup'
    : null;
}
