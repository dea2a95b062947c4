import {createLinkInbox} from '../../src/services/linkInbox';
import type {Notice, Scheduler} from '../../src/services/scheduler/Scheduler';
import type {StandInClock} from './clock';
import {createSignal} from './signal';

const PENDING_LIMIT = 50;
const CANCEL_TURNS = 20;

interface StandInScheduler extends Scheduler {
  /** Soonest first. */
  pending: readonly Notice[];
  /** Everything that was ever shown, oldest first. */
  delivered: readonly Notice[];
  /** The delivered notices that have not been tapped or dismissed. */
  shown: readonly Notice[];
  permitted: boolean;
  permissionRequests: number;
  settingsOpened: number;
  setPermitted(permitted: boolean): void;
  /** Taps the given notice, or else the newest one shown. */
  tap(notice?: Notice): void;
  onChange(listener: () => void): () => void;
}

// Counted in promise turns, so that it also ends under fake timers. A caller
// that does not wait loses what it schedules meanwhile, as on Android.
async function slowly() {
  for (let turn = 0; turn < CANCEL_TURNS; turn++) {
    await Promise.resolve();
  }
}

/** As strict as the stricter of the two phones. */
export function createScheduler(
  clock: StandInClock,
  permitted = true,
): StandInScheduler {
  const changed = createSignal();
  const taps = createLinkInbox();

  function update(fields: Partial<StandInScheduler>) {
    Object.assign(scheduler, fields);
    changed.emit();
  }

  const scheduler: StandInScheduler = {
    pending: [],
    delivered: [],
    shown: [],
    permitted,
    permissionRequests: 0,
    settingsOpened: 0,
    onChange: changed.subscribe,
    onTap: taps.subscribe,
    isPermitted: async () => scheduler.permitted,
    setPermitted: value => update({permitted: value}),
    async requestPermission() {
      update({permissionRequests: scheduler.permissionRequests + 1});
      return scheduler.permitted;
    },
    async openSettings() {
      update({settingsOpened: scheduler.settingsOpened + 1});
    },
    async schedule(notice) {
      if (!(notice.at > clock.now())) {
        throw new Error(`The reminder for ${notice.day} is not in the future.`);
      }
      if (scheduler.pending.length >= PENDING_LIMIT) {
        throw new Error(`A phone holds at most ${PENDING_LIMIT} reminders.`);
      }
      const pending = [...scheduler.pending, notice];
      update({pending: pending.sort((a, b) => a.at - b.at)});
    },
    async cancelAll() {
      await slowly();
      update({pending: []});
    },
    dismissShown: async () => update({shown: []}),
    tap(notice = scheduler.shown.at(-1)) {
      if (!notice) {
        throw new Error('No notification is shown.');
      }
      update({shown: scheduler.shown.filter(other => other !== notice)});
      taps.deliver(notice.link);
    },
  };

  clock.onChange(() => {
    const due = scheduler.pending.filter(({at}) => at <= clock.now());
    // Without permission a phone drops what falls due.
    const arrived = scheduler.permitted ? due : [];
    update({
      pending: scheduler.pending.slice(due.length),
      delivered: [...scheduler.delivered, ...arrived],
      shown: [...scheduler.shown, ...arrived],
    });
  });

  return scheduler;
}
