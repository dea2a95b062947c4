import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import type {ReminderHealth} from '../domain/banners';
import {planReminders, type Reminder} from '../domain/reminders/planReminders';
import {buildWidgetSnapshot} from '../domain/widgetSnapshot';
import type {Services} from '../services/Services';
import {createQueue} from './queue';
import {
  hasHousehold,
  selectHousehold,
  selectPending,
  selectProcedures,
  selectToday,
  selectWording,
} from './selectors';
import {remindersRebuilt, surroundingsRead} from './sessionSlice';
import {editSaved, storageReplaced} from './storageSlice';
import type {RootState} from './store';

const planFor = (state: RootState, now: number) =>
  hasHousehold(state)
    ? planReminders(
        selectHousehold(state),
        selectProcedures(state),
        now,
        selectWording(state),
      )
    : [];

const updateWidget = ({widget}: Services, state: RootState) =>
  hasHousehold(state)
    ? widget.write(
        buildWidgetSnapshot(
          selectPending(state)[0],
          selectToday(state),
          selectWording(state),
        ),
      )
    : widget.clear();

async function reschedule(
  {scheduler, clock}: Services,
  plan: Reminder[],
  title: string,
): Promise<ReminderHealth> {
  const permitted = await scheduler.isPermitted();
  await scheduler.cancelAll();
  if (!permitted) {
    return 'blocked';
  }
  let health: ReminderHealth = 'working';
  for (const reminder of plan) {
    try {
      await scheduler.schedule({...reminder, title});
    } catch {
      // A time that passed a moment ago is refused, and that is no fault.
      if (reminder.at > clock.now()) {
        health = 'failed';
      }
    }
  }
  return health;
}

/** The one listener that keeps the reminders and the widget true to the store. */
export function createPhoneSync(services: Services) {
  const listener = createListenerMiddleware<RootState>();
  const inTurn = createQueue();

  listener.startListening({
    matcher: isAnyOf(storageReplaced, editSaved, surroundingsRead),
    effect: (action, {getState, dispatch}) =>
      inTurn(async () => {
        const state = getState();
        // Data that could not be read may still have good reminders pending.
        if (state.storage.generation === 0 || state.storage.readFailure) {
          return;
        }
        // A stale widget must not cost a reminder; the next change retries it.
        await updateWidget(services, state).catch(() => undefined);

        const at = services.clock.now();
        const plan = planFor(state, at);
        const {reminders, reminderHealth} = state.session;
        // A note saves as the app closes, when a rebuild could be cut off
        // halfway. So an edit that changes no reminder leaves them be.
        if (
          editSaved.match(action) &&
          reminderHealth === 'working' &&
          JSON.stringify(plan) === JSON.stringify(reminders)
        ) {
          return;
        }
        const title = selectWording(state).t('reminder.title');
        const health = await reschedule(services, plan, title).catch(
          () => 'failed' as const,
        );
        dispatch(remindersRebuilt({health, plan, at}));
      }),
  });

  return listener.middleware;
}
