/** One signed-in user's local store, sync engine and reminders, wired to the device's events. */
import { createLocalStore } from '@/sync/createLocalStore';
import { createSyncEngine } from '@/sync/createSyncEngine';
import { createReminders } from './createReminders';

/** Resolves as soon as the stored records are loaded. Nothing here waits for the network. */
export async function createSession({ user, services, t, onWriteRefused, onReadDenied }) {
  const { storage, database, device, network, crashReporter } = services;
  const { uid } = user;
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  const store = createLocalStore({ storage, uid });
  await store.loadRecords();

  const reminders = createReminders({ store, services, t, onPermissionChange: notifyListeners });
  const syncEngine = createSyncEngine({
    store,
    database,
    uid,
    onWriteRefused,
    onReadDenied,
    onStatusChange: notifyListeners,
    onError: crashReporter.recordError,
  });

  let wasOnline = true;
  function resumeOnReconnect(isOnline) {
    if (isOnline && !wasOnline) syncEngine.resumeSync();
    wasOnline = isOnline;
  }

  const subscriptions = [
    store.subscribeToChanges(notifyListeners),
    store.subscribeToChanges(reminders.rescheduleReminders),
    device.subscribeToForeground(reminders.forceReschedule),
    device.subscribeToForeground(syncEngine.resumeSync),
    network.subscribeToStatus(resumeOnReconnect),
  ];
  reminders.rescheduleReminders();

  function subscribeToChanges(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function stopSession() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    syncEngine.stopSync();
    await reminders.stopReminders();
  }

  return { user, store, syncEngine, reminders, subscribeToChanges, stopSession };
}
