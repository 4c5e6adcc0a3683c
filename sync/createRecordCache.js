/**
 * A write-through copy of one user's stored records and cursors, so that reads are synchronous.
 * Writes run one at a time and reach memory only after storage has accepted them.
 */
import { Mutex } from 'async-mutex';
import { CAMPAIGNS_COLLECTION, getCollectionName } from './recordPaths';

const isCampaignPath = (path) => getCollectionName(path) === CAMPAIGNS_COLLECTION;

export function createRecordCache(recordStorage) {
  const mutex = new Mutex();
  const listeners = new Set();
  let isLoaded = false;
  let records = new Map();
  let cursors = new Map();
  /** The result of getCampaigns, or null after a campaign has changed. */
  let campaigns = null;

  function notifyListeners(changedPaths) {
    if (changedPaths.some(isCampaignPath)) campaigns = null;
    listeners.forEach((listener) => listener());
  }

  function findPaths(predicate) {
    const paths = [];
    records.forEach((record, path) => {
      if (predicate(record)) paths.push(path);
    });
    return paths;
  }

  /** Rewinds the cursors, so that the next download restores the records at `corruptPaths`. */
  async function discardCorruptRecords(corruptPaths) {
    const collectionNames = [...cursors.keys()].filter((name) =>
      corruptPaths.some((path) => getCollectionName(path) === name),
    );
    collectionNames.forEach((name) => cursors.set(name, 0));
    try {
      await Promise.all(collectionNames.map((name) => recordStorage.writeCursor(name, 0)));
      await recordStorage.removeRecords(corruptPaths);
    } catch {
      // A full disk must not hide the valid records. The next launch repeats this step.
    }
  }

  async function loadOnce() {
    if (isLoaded) return;
    const stored = await recordStorage.readAll();
    cursors = stored.cursors;
    await discardCorruptRecords(stored.corruptPaths);
    records = stored.records;
    isLoaded = true;
    notifyListeners([...records.keys()]);
  }

  function runAfterLoad(operation) {
    return mutex.runExclusive(async () => {
      await loadOnce();
      await operation();
    });
  }

  /** `computeRecords` runs under the lock and returns a Map of the records to write, by path. */
  function writeRecords(computeRecords) {
    return runAfterLoad(async () => {
      const changedRecords = computeRecords();
      if (changedRecords.size === 0) return;
      await recordStorage.writeRecords(changedRecords);
      changedRecords.forEach((record, path) => records.set(path, record));
      notifyListeners([...changedRecords.keys()]);
    });
  }

  function saveCursor(collectionName, cursor) {
    return runAfterLoad(async () => {
      if (cursors.get(collectionName) === cursor) return;
      await recordStorage.writeCursor(collectionName, cursor);
      cursors.set(collectionName, cursor);
    });
  }

  /** Cursors go first: one that outlived its records would make the next download skip them. */
  async function removeData(paths, removeFromStorage) {
    await recordStorage.removeCursors();
    cursors.clear();
    await removeFromStorage(paths);
    paths.forEach((path) => records.delete(path));
    notifyListeners(paths);
  }

  function removeSyncedData() {
    return runAfterLoad(() => {
      const syncedPaths = findPaths((record) => !record.pendingSync);
      return removeData(syncedPaths, recordStorage.removeRecords);
    });
  }

  /** Does not load first, so that unreadable data can be erased too. */
  function removeAllData() {
    return mutex.runExclusive(() => removeData([...records.keys()], recordStorage.removeAll));
  }

  function getCampaigns() {
    // Settings have no `deletedAt`, so this comparison excludes them along with the tombstones.
    campaigns ??= Array.from(records.values()).filter((record) => record.deletedAt === null);
    return campaigns;
  }

  function subscribeToChanges(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    loadRecords: () => mutex.runExclusive(loadOnce),
    getRecord: (path) => records.get(path) ?? null,
    getCampaigns,
    getPendingPaths: () => findPaths((record) => record.pendingSync),
    /** Returns null until this device has finished a first download of the collection. */
    getCursor: (collectionName) => cursors.get(collectionName) ?? null,
    writeRecords,
    saveCursor,
    removeSyncedData,
    removeAllData,
    subscribeToChanges,
  };
}
