import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {createLinkInbox} from '../linkInbox';
import type {Scheduler} from './Scheduler';

const inbox = createLinkInbox();
const reportedIds = new Set<string | undefined>();

// The tap that launches the app can arrive by two of the three routes.
function report({id, data}: Notification) {
  if (typeof data?.link === 'string' && !reportedIds.has(id)) {
    reportedIds.add(id);
    inbox.deliver(data.link);
  }
}

async function onEvent({type, detail}: Event) {
  if (type === EventType.PRESS && detail.notification) {
    report(detail.notification);
  }
}

/** Call as the bundle loads: Android also runs it for events with no screen. */
export function listenForTaps() {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}

export const onTap: Scheduler['onTap'] = listener => {
  // Read on each mount, since Android can launch a new screen in an old process.
  notifee
    .getInitialNotification()
    .then(initial => initial && report(initial.notification));
  return inbox.subscribe(listener);
};
