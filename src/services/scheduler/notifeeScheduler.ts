import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import {dayInJapan} from '../../domain/calendar/days';
import type {Localized} from '../../i18n/language';
import {lightPalette} from '../../styles/colors';
import {phoneLocale} from '../locale/phoneLocale';
import {onTap} from './notifeeTaps';
import type {Notice, Scheduler} from './Scheduler';

const CHANNEL_ID = 'reminders';
// Shown in the phone's settings, so it takes the phone's language, not the app's.
const CHANNEL_NAME: Localized = {
  ja: '期限のお知らせ',
  en: 'Deadline reminders',
};

// Notifee renders Android's texts as HTML.
const asLiteralText = (text: string) =>
  Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
        .replaceAll('\n', '<br>')
    : text;

function toNotification({at, title, text, link}: Notice): Notification {
  const body = asLiteralText(text);
  return {
    // Android deletes cancelled ids late, which would erase a reused one.
    id: `${at}-${uuid()}`,
    title: asLiteralText(title),
    body,
    data: {link},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.accent,
      // Android 7 has no channels, and takes the sound from here.
      sound: 'default',
      style: {type: AndroidStyle.BIGTEXT, text: body},
      // Without this a tap opens nothing.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

// Android's inexact alarm can come an hour after the time that leads its id.
function isLateToday(id: string) {
  const at = parseInt(id, 10);
  const now = Date.now();
  return at <= now && dayInJapan(at) === dayInJapan(now);
}

// Without ids, Android's late delete would also erase the next reminders.
async function cancelPending(matches: (id: string) => boolean) {
  const ids = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(ids.filter(matches));
}

async function isAppAllowed() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

// The app stays allowed when only its channel is turned off.
const isPermitted = async () =>
  (await isAppAllowed()) && !(await notifee.isChannelBlocked(CHANNEL_ID));

export const notifeeScheduler: Scheduler = {
  isPermitted,
  onTap,

  async requestPermission() {
    await notifee.requestPermission();
    return isPermitted();
  },

  async openSettings() {
    // Notifee's link does nothing on iOS.
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    const onlyChannelIsOff =
      (await isAppAllowed()) && (await notifee.isChannelBlocked(CHANNEL_ID));
    return notifee.openNotificationSettings(
      onlyChannelIsOff ? CHANNEL_ID : undefined,
    );
  },

  async schedule(notice) {
    // Creating it again only renames it. Sound and importance are set for good.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: CHANNEL_NAME[phoneLocale.language()],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(toNotification(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at,
      // An exact alarm needs a permission, and without it is dropped in silence.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },

  cancelAll: () => cancelPending(id => !isLateToday(id)),

  async dismissShown() {
    await cancelPending(isLateToday);
    await notifee.cancelDisplayedNotifications();
  },
};
