/**
 * One device's connection to the memory server: the interface of services/createDatabase.js, plus
 * controls for faults. Like the Firestore SDK, it keeps each write until it is acknowledged and
 * sends it again after a reconnection.
 */
import { ServiceError } from '@/domain/ServiceError';
import { getCollectionName } from '@/sync/recordPaths';

/** Defers `callback` without a timer, so that it also runs under fake timers. */
const runAsync = (callback) => Promise.resolve().then(callback);

export function createMemoryDatabase(getAccount) {
  const listeners = new Set();
  const unacknowledgedWrites = new Set();
  const unansweredReads = [];
  /** 'online', 'offline' or 'unresponsive'. */
  let networkState = 'online';
  let areAcknowledgementsLost = false;
  let isWriteRefused = () => false;

  function hasUnacknowledgedWrite(account, path) {
    return [...unacknowledgedWrites].some(
      (write) => write.account === account && write.path === path,
    );
  }

  function failListener(listener, reason) {
    listener.removeListener();
    listener.onError(new ServiceError(reason));
  }

  function takeChangedDocuments({ account, collectionName, cursor, changedPaths }) {
    const paths = [...changedPaths].filter((path) => !hasUnacknowledgedWrite(account, path));
    paths.forEach((path) => changedPaths.delete(path));
    return paths
      .filter((path) => getCollectionName(path) === collectionName)
      .map((path) => account.documents.get(path))
      .filter((document) => document.syncedAt > cursor);
  }

  function sendSnapshot(listener) {
    if (!listeners.has(listener) || networkState === 'unresponsive') return;
    const isCurrent = networkState === 'online';
    if (isCurrent && listener.account.isDeleted()) {
      failListener(listener, 'permissionDenied');
      return;
    }
    const documents = isCurrent ? takeChangedDocuments(listener) : [];
    if (documents.length === 0 && isCurrent === listener.wasCurrent) return;
    listener.wasCurrent = isCurrent;
    listener.onSnapshot({ documents, isCurrent });
  }

  function scheduleSnapshots() {
    listeners.forEach((listener) => runAsync(() => sendSnapshot(listener)));
  }

  /** Returns the server's error, or null if it accepts the write. */
  function commitWrite({ account, path, fields }) {
    if (isWriteRefused(path, fields)) return new ServiceError('permissionDenied');
    try {
      account.commitWrite(path, fields);
      return null;
    } catch (error) {
      return error;
    }
  }

  function sendWrite(write) {
    if (networkState !== 'online' || !unacknowledgedWrites.has(write)) return;
    const error = commitWrite(write);
    if (areAcknowledgementsLost) return;
    unacknowledgedWrites.delete(write);
    if (error) write.reject(error);
    else write.resolve();
    scheduleSnapshots();
  }

  function setNetworkState(state) {
    networkState = state;
    unansweredReads.splice(0).forEach((resumeRead) => resumeRead());
    unacknowledgedWrites.forEach((write) => runAsync(() => sendWrite(write)));
    scheduleSnapshots();
  }

  async function connectToAccount(uid) {
    while (networkState === 'unresponsive') {
      await new Promise((resolve) => unansweredReads.push(resolve));
    }
    if (networkState === 'offline') throw new ServiceError('unreachable');
    return getAccount(uid);
  }

  const adapter = {
    writeDocument(uid, path, fields) {
      return new Promise((resolve, reject) => {
        const write = { account: getAccount(uid), path, fields, resolve, reject };
        unacknowledgedWrites.add(write);
        runAsync(() => sendWrite(write));
      });
    },

    async readDocument(uid, path) {
      const account = await connectToAccount(uid);
      account.assertAccessible();
      if (hasUnacknowledgedWrite(account, path)) throw new ServiceError('unreachable');
      return account.documents.get(path)?.fields ?? null;
    },

    async readCampaignsDueFrom(uid, firstDeadline) {
      const account = await connectToAccount(uid);
      account.assertAccessible();
      return [...account.documents.values()]
        .filter(({ fields }) => fields.deadline >= firstDeadline)
        .filter(({ path }) => !hasUnacknowledgedWrite(account, path));
    },

    subscribeToCollection(uid, collectionName, options) {
      const account = getAccount(uid);
      const changedPaths = new Set(account.documents.keys());
      const listener = { ...options, account, collectionName, changedPaths, removeListener };
      function observeChanges(paths) {
        paths.forEach((path) => changedPaths.add(path));
        runAsync(() => sendSnapshot(listener));
      }
      function removeListener() {
        listeners.delete(listener);
        account.observers.delete(observeChanges);
      }
      listeners.add(listener);
      account.observers.add(observeChanges);
      runAsync(() => sendSnapshot(listener));
      return removeListener;
    },

    restartConnection: async () => setNetworkState(networkState),
    async registerUser(uid) {
      await connectToAccount(uid);
    },
    isDeletionRequested: async (uid) => (await connectToAccount(uid)).isDeleted(),
  };

  const controls = {
    /** Reads reject, writes wait, and listeners stop being current. */
    goOffline: () => setNetworkState('offline'),
    /** Reads, writes and listeners all wait without an error. */
    stopAnswering: () => setNetworkState('unresponsive'),
    /** The server commits writes, but this device does not learn their result. */
    loseAcknowledgements() {
      areAcknowledgementsLost = true;
    },
    /** Ends the three faults above. */
    goOnline() {
      areAcknowledgementsLost = false;
      setNetworkState('online');
    },
    /** Ends every current listener with a ServiceError. Later listeners work. */
    failListeners(reason = 'unknown') {
      [...listeners].forEach((listener) => failListener(listener, reason));
    },
    /** Denies each write for which `predicate(path, fields)` is true, until acceptWrites. */
    refuseWrites(predicate = () => true) {
      isWriteRefused = predicate;
    },
    acceptWrites() {
      isWriteRefused = () => false;
    },
  };

  return { ...adapter, ...controls };
}
