/**
 * Opens and closes the session as the user signs in, signs out or deletes the account. Transitions
 * run one at a time. At launch the last user's session opens before Auth answers, which can take a
 * minute on a stalled network; sync starts once Auth has confirmed the user.
 */
import { Mutex } from 'async-mutex';
import { removeAuthUser, requestAccountDeletion } from './accountDeletion';
import { createSession } from './createSession';
import { readLastUser, removeDeviceState, writeLastUser } from './deviceState';

export function createSessionManager({
  services,
  t,
  onSessionChange,
  onWriteRefused,
  onForcedSignOut,
  onAccountDeleted,
  onFatalError,
}) {
  const { auth, database, storage, reminderScheduler, notifications, sharing } = services;
  const { recordError } = services.crashReporter;
  const mutex = new Mutex();
  let session = null;

  function runTransition(transition) {
    return mutex.runExclusive(transition).catch(onFatalError);
  }

  async function openSession(user) {
    session = await createSession({
      user,
      services,
      t,
      onWriteRefused,
      onReadDenied: () => checkDeletionMarker(user.uid),
    });
    onSessionChange(session);
  }

  /** Pending records survive a sign-out and upload at that user's next sign-in. */
  async function closeSession({ isAccountDeleted }) {
    const { store, stopSession } = session;
    session = null;
    onSessionChange(null);
    await stopSession();
    await reminderScheduler.cancelAll().catch(recordError);
    await notifications.dismissDelivered().catch(recordError);
    await sharing.removeSharedFiles().catch(recordError);
    await (isAccountDeleted ? store.removeAllData() : store.removeSyncedData());
    // Last, so that the next launch repeats an interrupted close.
    await removeDeviceState(storage);
  }

  async function finishAccountDeletion() {
    await closeSession({ isAccountDeleted: true });
    await removeAuthUser(services);
    onAccountDeleted();
  }

  /** A failed read decides nothing: the sync engine reports each further denied read. */
  async function checkDeletionMarker(uid) {
    const isDeletionRequested = await database.isDeletionRequested(uid).catch(() => false);
    if (!isDeletionRequested) return;
    await runTransition(async () => {
      if (session?.user.uid === uid) await finishAccountDeletion();
    });
  }

  async function restoreLastSession() {
    const lastUser = await readLastUser(storage);
    if (lastUser) await openSession(lastUser);
    else onSessionChange(null);
  }

  async function applyAuthUser(user) {
    if (session && session.user.uid !== user?.uid) {
      await closeSession({ isAccountDeleted: false });
      if (!user) onForcedSignOut();
    }
    if (!user) return;

    await writeLastUser(storage, user).catch(recordError);
    if (!session) await openSession(user);
    session.syncEngine.startSync();
    // Each launch repeats the registration, so a failure needs no retry here.
    database.registerUser(user.uid).catch(() => {});
    checkDeletionMarker(user.uid);
  }

  /** Returns the function that stops the manager and leaves the stored data as it is. */
  function startManager() {
    runTransition(restoreLastSession);
    const unsubscribe = auth.subscribeToUser((user) => runTransition(() => applyAuthUser(user)));
    return () => {
      unsubscribe();
      runTransition(async () => {
        await session?.stopSession();
        session = null;
      });
    };
  }

  function signOut() {
    return mutex.runExclusive(async () => {
      await auth.signOut();
      if (session) await closeSession({ isAccountDeleted: false });
    });
  }

  /** `credentials` is null when the last sign-in is recent. */
  function deleteAccount(credentials) {
    return mutex.runExclusive(async () => {
      if (!session) return;
      try {
        await requestAccountDeletion(services, credentials);
      } catch (error) {
        // The server may have set the marker although its response was lost.
        checkDeletionMarker(session.user.uid);
        throw error;
      }
      await finishAccountDeletion();
    });
  }

  return { startManager, signOut, deleteAccount };
}
