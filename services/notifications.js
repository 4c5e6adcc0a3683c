/** What reminders need besides scheduling: presentation, channel, permission state and taps. */
import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getLocalDay } from '@/domain/dates';

export const REMINDER_CHANNEL_ID = 'reminders';

const ANDROID_12_API_LEVEL = 31;
const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

// Without a handler nothing shows in the foreground, and without sound Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications = {
  /** Creates or renames the Android channel, which the permission prompt needs. No-op on iOS. */
  createChannel: (name) =>
    Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

  isPermissionGranted: async () => canNotify(await Notifications.getPermissionsAsync()),

  /** Whether the reminder on the local date of `time` is scheduled and not yet delivered. */
  async isReminderPending(time) {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.some((request) => request.identifier === getReminderId(time));
  },

  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  /** Until the user allows exact alarms there, Android may deliver a reminder an hour late. */
  openExactAlarmSettings: hasExactAlarmSetting
    ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null,
};

/** iOS delivers under provisional authorization, although `granted` is false then. */
export function canNotify({ granted, ios }) {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

/** One identifier per local date, so that scheduling a day again replaces its reminder. */
export function getReminderId(time) {
  return `reminder-${getLocalDay(time)}`;
}
