/**
 * The ReminderScheduler on expo-notifications. Each reminder is a one-shot notification, because a
 * daily trigger would repeat one day's counts.
 */
import * as Notifications from 'expo-notifications';
import { canNotify, getReminderId, REMINDER_CHANNEL_ID } from './notifications';

/** iOS converts the date to whole seconds from now and rejects an interval that is not positive. */
const MIN_DELAY_MS = 2_000;

export const reminderScheduler = {
  /** Replaces the reminder on the local date of `time`. A `time` that has passed is ignored. */
  async schedule(time, body) {
    if (time.getTime() - Date.now() < MIN_DELAY_MS) return;
    await Notifications.scheduleNotificationAsync({
      identifier: getReminderId(time),
      content: { body, sound: 'default' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  },

  /** Cancels scheduled reminders. Delivered ones stay in the notification list. */
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  /** Prompts by `canAskAgain`, not `status`, which is `denied` on a fresh Android install. */
  async permission() {
    let permissions = await Notifications.getPermissionsAsync();
    if (!canNotify(permissions) && permissions.canAskAgain) {
      permissions = await Notifications.requestPermissionsAsync();
    }
    return canNotify(permissions) ? 'granted' : 'denied';
  },
};
