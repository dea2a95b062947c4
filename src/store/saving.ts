import {
  countCustom,
  createHousehold,
  type HomeRecord,
} from '../domain/household';
import {advanceReminderLog} from '../domain/reminders/planReminders';
import {decodeHousehold, encodeHousehold} from '../domain/storage/encode';
import {
  listSetAside,
  markRecovered,
  setAside,
  type SetAside,
} from '../domain/storage/setAside';
import {isStorable} from '../domain/storage/storable';
import {LIMITS} from '../domain/validation/fields';
import type {ErrorKey} from '../i18n/wording';
import {applyEdit, type Edit} from './edits';
import {
  hasHousehold,
  selectHousehold,
  selectProcedures,
  type HomeState,
} from './selectors';
import {failed, failureCleared, recordDeleted} from './sessionSlice';
import {editSaved, storageReplaced} from './storageSlice';
import type {Thunk} from './store';

/** Resolves to whether `work` succeeded, and tells the user if it did not. */
export const attempt =
  (work: () => Promise<unknown>, failure: ErrorKey): Thunk<Promise<boolean>> =>
  async dispatch => {
    try {
      await work();
      return true;
    } catch {
      dispatch(failed(failure));
      return false;
    }
  };

const withReminderLog = (state: HomeState, now: number) => ({
  ...selectHousehold(state),
  reminderLog: advanceReminderLog(
    selectHousehold(state),
    selectProcedures(state),
    now,
    state.session.blockedUntil,
  ),
});

export const loadStorage =
  (): Thunk<Promise<void>> =>
  (dispatch, _, {repository, inTurn}) =>
    inTurn(async () => {
      const values = await repository.load().catch(() => null);
      const reading = values
        ? decodeHousehold(values)
        : {problem: 'unreadable' as const};
      dispatch(
        storageReplaced(
          'problem' in reading
            ? {readFailure: reading}
            : {household: reading.value, setAside: listSetAside(values ?? {})},
        ),
      );
    });

/** The path of every edit: apply it to what is saved, write, and only then show. */
export const saveEdit =
  (edit: Edit): Thunk<Promise<boolean>> =>
  (dispatch, getState, {repository, clock, inTurn}) => {
    dispatch(failureCleared());
    return inTurn(async () => {
      const state = getState();
      // A field can save itself just after Delete all.
      if (!hasHousehold(state)) {
        return false;
      }
      const next = applyEdit(withReminderLog(state, clock.now()), edit);
      if (countCustom(next) > LIMITS.customDeadlines) {
        dispatch(failed('tooManyDeadlines'));
        return false;
      }
      if (!isStorable(next, selectHousehold(state))) {
        dispatch(failed('saveFailed'));
        return false;
      }
      return dispatch(
        attempt(async () => {
          await repository.save(encodeHousehold(next, selectHousehold(state)));
          dispatch(editSaved(next));
        }, 'saveFailed'),
      );
    });
  };

export interface ReplaceOptions {
  /** The user has agreed to write over data that cannot be set aside. */
  overwrite?: boolean;
  /** The batch that this record was recovered from, whole. */
  recovered?: SetAside;
}

/** Starts over from a whole record: a new profile, or a restored one. */
export const replaceRecord =
  (
    record: HomeRecord,
    {overwrite, recovered}: ReplaceOptions = {},
  ): Thunk<Promise<'saved' | 'failed' | 'wouldOverwrite'>> =>
  (dispatch, getState, {repository, clock, inTurn}) => {
    dispatch(failureCleared());
    return inTurn(async () => {
      const state = getState();
      const now = clock.now();
      const unread = state.storage.readFailure
        ? await repository.load().catch(() => null)
        : {};
      if (!unread && !overwrite) {
        return 'wouldOverwrite';
      }
      const {prompts, reminderLog} = hasHousehold(state)
        ? withReminderLog(state, now)
        : {
            ...createHousehold(record.profile, now),
            reminderLog: {savedAt: now, remindedOn: state.session.remindedOn},
          };
      const household = {...record, prompts, reminderLog};
      const values = {
        ...setAside(unread ?? {}, now),
        ...(recovered && markRecovered(recovered)),
        ...encodeHousehold(household),
      };
      const batches = [
        ...state.storage.setAside.filter(({key}) => key !== recovered?.key),
        ...listSetAside({...unread, ...values}),
      ];
      const saved = await dispatch(
        attempt(async () => {
          await repository.save(values);
          dispatch(storageReplaced({household, setAside: batches}));
        }, 'saveFailed'),
      );
      return saved ? 'saved' : 'failed';
    });
  };

export const deleteEverything =
  (): Thunk<Promise<boolean>> =>
  (dispatch, getState, {repository, scheduler, files, clock, inTurn}) => {
    dispatch(failureCleared());
    return inTurn(() =>
      dispatch(
        attempt(async () => {
          // The copies go first, so that a failure leaves the record to try again from.
          await Promise.all([files.clear(), scheduler.dismissShown()]);
          await repository.clear();
          const state = getState();
          if (hasHousehold(state)) {
            dispatch(recordDeleted(withReminderLog(state, clock.now())));
          }
          dispatch(storageReplaced({}));
        }, 'deleteFailed'),
      ),
    );
  };
