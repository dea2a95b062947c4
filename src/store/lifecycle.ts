import {dayInJapan} from '../domain/calendar/days';
import {edits} from './edits';
import {attempt, loadStorage, saveEdit} from './saving';
import {linkReceived, surroundingsRead} from './sessionSlice';
import type {Thunk} from './store';

/** Moves today on, and has the permission re-read and the reminders topped up. */
export const refresh =
  (): Thunk<void> =>
  (dispatch, _, {clock, locale}) => {
    dispatch(
      surroundingsRead({
        today: dayInJapan(clock.now()),
        phoneLanguage: locale.language(),
      }),
    );
  };

/** Loads the record and listens to the phone. Returns how to stop. */
export const start =
  (): Thunk<() => void> =>
  (dispatch, _, {clock, system, scheduler, files}) => {
    const onReturn = () => dispatch(refresh());
    const onLink = (link: string) => dispatch(linkReceived(link));
    onReturn();
    dispatch(loadStorage());
    // Shared files outlive their share sheet. A failure waits for the next launch.
    files.clear().catch(() => undefined);
    const subscriptions = [
      clock.onNewDay(onReturn),
      system.onForeground(onReturn),
      system.onLink(onLink),
      scheduler.onTap(onLink),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };

export const askPermission =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _, {scheduler}) => {
    const permitted = await scheduler.requestPermission().catch(() => false);
    dispatch(refresh());
    await dispatch(saveEdit(edits.answerPrompt({permissionAsked: true})));
    return permitted;
  };

/** iOS lists no notification settings for an app that has never asked. */
export const unblockReminders =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {scheduler}) => {
    if (!(await dispatch(askPermission()))) {
      await dispatch(attempt(() => scheduler.openSettings(), 'openFailed'));
    }
  };
