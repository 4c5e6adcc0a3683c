/** A recording ReminderScheduler, and the notification adapter that shares its permission. */
import { isSameDay } from 'date-fns/isSameDay';
import { createEmitter } from './createEmitter';

export function createFakeNotifications() {
  const taps = createEmitter();
  /** 'undetermined', 'granted' or 'denied'. */
  let permission = 'undetermined';

  const reminderScheduler = {
    /** The `{ time, body }` of each `schedule` call since the last `cancelAll`. */
    scheduled: [],
    async schedule(time, body) {
      reminderScheduler.scheduled.push({ time, body });
    },
    async cancelAll() {
      reminderScheduler.scheduled = [];
    },
    async permission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
  };

  const notifications = {
    createChannel: async () => {},
    dismissDelivered: async () => {},
    isPermissionGranted: async () => permission === 'granted',
    isReminderPending: async (now) =>
      reminderScheduler.scheduled.some(({ time }) => isSameDay(time, now)),
    subscribeToTaps: taps.addListener,
    openExactAlarmSettings: null,

    tapNotification: taps.emitEvent,
    setPermission(value) {
      permission = value;
    },
  };

  return { reminderScheduler, notifications };
}
