/** Uploads pending records, each in its own write, so that a refused one blocks no other. */
import { createRetryTimer } from './createRetryTimer';
import { getServerFields } from './recordVersions';

export function createUploader({ store, database, uid, mergeDocuments, onRefusal, onFailure }) {
  const retryTimer = createRetryTimer(uploadPendingRecords);
  const activePaths = new Set();
  /** The refused `updatedAt` by path. That version is not sent again until retryUploads. */
  const refusedVersions = new Map();
  let isStopped = false;

  function needsUpload(path) {
    const record = store.getRecord(path);
    return !isStopped && record?.pendingSync && refusedVersions.get(path) !== record.updatedAt;
  }

  /** Resolves to the server's version if that is at least as new as `fields`, or else to null. */
  async function writeFields(path, fields) {
    try {
      await database.writeDocument(uid, path, fields);
      return fields;
    } catch (error) {
      if (error.reason !== 'permissionDenied' || isStopped) throw error;
      // Rules deny a stale write, a repeated write and an invalid write with the same error.
      const serverFields = await database.readDocument(uid, path);
      return serverFields && serverFields.updatedAt >= fields.updatedAt ? serverFields : null;
    }
  }

  /** Resolves to the fields to merge into the store, or to null if rules refuse `record`. */
  async function exchangeRecord(path, record) {
    const fields = getServerFields(record);
    if (!record.unmergedChanges) return writeFields(path, fields);
    // These changes need a base version first: the server's, or the defaults if it has none.
    return (await database.readDocument(uid, path)) ?? { ...fields, updatedAt: 0 };
  }

  async function uploadRecord(path) {
    const record = store.getRecord(path);
    const fields = await exchangeRecord(path, record);
    if (isStopped) return;
    if (fields) {
      // An acknowledged write merges like a download, so an edit made meanwhile stays pending.
      await mergeDocuments([{ path, fields }]);
    } else {
      refusedVersions.set(path, record.updatedAt);
      onRefusal(path, record.updatedAt);
    }
  }

  async function uploadUntilSynced(path) {
    activePaths.add(path);
    try {
      while (needsUpload(path)) await uploadRecord(path);
      retryTimer.resetDelay();
    } catch (error) {
      // One cause usually fails every active upload, so only the first failure is reported.
      if (isStopped || retryTimer.isScheduled()) return;
      retryTimer.scheduleRetry();
      onFailure(error);
    } finally {
      activePaths.delete(path);
    }
  }

  function uploadPendingRecords() {
    for (const path of store.getPendingPaths()) {
      if (!activePaths.has(path) && needsUpload(path)) uploadUntilSynced(path);
    }
  }

  return {
    uploadPendingRecords,
    isUploading: () => activePaths.size > 0,

    retryUploads() {
      refusedVersions.clear();
      uploadPendingRecords();
    },

    stopUploads() {
      isStopped = true;
      retryTimer.cancelRetry();
    },
  };
}
