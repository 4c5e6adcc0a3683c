/**
 * Keeps the device's scheduled notifications equal to the reminder plan of one user's store.
 * A denied permission belongs to this device, so it never changes the synced `reminderEnabled`.
 */
import { Mutex } from 'async-mutex';
import { planReminders } from '@/domain/reminderPlan';
import { saveSettings } from './saveSettings';

export function createReminders({ store, services, t, onPermissionChange }) {
  const { reminderScheduler, notifications, crashReporter, device } = services;
  const mutex = new Mutex();
  let hasRequestedPermission = false;
  let isPermissionGranted = false;
  let isEnableRequested = false;
  let isRescheduleQueued = false;
  let isStopped = false;
  /** The JSON of the plan that is scheduled now, or null if that is unknown. */
  let scheduledPlanJson = null;

  async function requestPermission() {
    await notifications.createChannel(t('reminder.channel'));
    isPermissionGranted = (await reminderScheduler.permission()) === 'granted';
    hasRequestedPermission = true;
  }

  /** Prompts once per session, which covers a reminder that another device turned on. */
  async function refreshPermission() {
    if (store.getSettings().reminderEnabled && !hasRequestedPermission) {
      await requestPermission();
    } else {
      isPermissionGranted = await notifications.isPermissionGranted();
    }
    onPermissionChange();
  }

  /** A denied request to enable stays open, and completes when system settings grant permission. */
  async function completeEnableRequest() {
    if (!isEnableRequested || !isPermissionGranted) return;
    isEnableRequested = false;
    await saveSettings({ store, device }, { reminderEnabled: true });
  }

  async function createPlan() {
    const { reminderEnabled, reminderTime } = store.getSettings();
    if (!reminderEnabled || !isPermissionGranted) return [];
    const isTodayPending = await notifications.isReminderPending(Date.now());
    return planReminders(store.getCampaigns(), { reminderTime, now: Date.now(), isTodayPending });
  }

  /** An unchanged plan stays as it is, because an app killed during the loop loses reminders. */
  async function replaceScheduledReminders() {
    const plan = await createPlan();
    if (JSON.stringify(plan) === scheduledPlanJson) return;

    await reminderScheduler.cancelAll();
    scheduledPlanJson = JSON.stringify(plan);
    for (const { time, dueCount, urgentCount } of plan) {
      const body = t('reminder.body', { dueCount, urgentCount });
      await reminderScheduler.schedule(time, body).catch(crashReporter.recordError);
    }
  }

  /** Calls that arrive while one is waiting to start share that run. */
  async function rescheduleReminders() {
    if (isRescheduleQueued || isStopped) return;
    isRescheduleQueued = true;
    await mutex
      .runExclusive(async () => {
        isRescheduleQueued = false;
        await refreshPermission();
        await completeEnableRequest();
        await replaceScheduledReminders();
      })
      .catch(crashReporter.recordError);
  }

  /** For the foreground: the system may have cancelled alarms, or allowed exact ones. */
  function forceReschedule() {
    scheduledPlanJson = null;
    return rescheduleReminders();
  }

  async function setReminderEnabled(isEnabled) {
    isEnableRequested = isEnabled;
    if (isEnabled) {
      await requestPermission();
      onPermissionChange();
      await completeEnableRequest();
    } else {
      await saveSettings({ store, device }, { reminderEnabled: false });
    }
  }

  async function stopReminders() {
    isStopped = true;
    await mutex.waitForUnlock();
  }

  return {
    rescheduleReminders,
    forceReschedule,
    setReminderEnabled,
    stopReminders,
    isPermissionDenied: () => hasRequestedPermission && !isPermissionGranted,
  };
}
