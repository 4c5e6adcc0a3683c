/**
 * One listener on one collection. It stores each document written after the saved cursor and then
 * advances the cursor, so that a launch reads only what has changed.
 */
import { lightFormat } from 'date-fns/lightFormat';
import { CAMPAIGNS_COLLECTION } from './recordPaths';

/** Server timestamps can commit out of order. This is the time allowed for an earlier one. */
const CURSOR_DELAY_MS = 5000;

/** Returns a function that stops the download. It also stops itself before calling `onFailure`. */
export function startDownload({
  store,
  database,
  uid,
  collectionName,
  mergeDocuments,
  isUploading,
  onCursorSaved,
  onFailure,
}) {
  let isStopped = false;
  let hasBeenCurrent = false;
  let newestSyncedAt = 0;
  let latestMerge = Promise.resolve();
  let cursorTimer;
  let unsubscribe;

  function stopDownload() {
    isStopped = true;
    clearTimeout(cursorTimer);
    unsubscribe?.();
  }

  function handleFailure(error) {
    if (isStopped) return;
    stopDownload();
    onFailure(error);
  }

  /** Waits until every received document is stored, so that `cursor` never skips one. */
  async function saveCursor(cursor) {
    try {
      await latestMerge;
      if (isStopped) return;
      await store.saveCursor(collectionName, cursor);
      onCursorSaved();
    } catch (error) {
      handleFailure(error);
    }
  }

  function scheduleCursorSave() {
    cursorTimer = setTimeout(() => {
      // A listener withholds other devices' changes to a document that this device is writing.
      if (isUploading()) scheduleCursorSave();
      else saveCursor(newestSyncedAt);
    }, CURSOR_DELAY_MS);
  }

  function handleSnapshot({ documents, isCurrent }) {
    if (isStopped) return;
    clearTimeout(cursorTimer);
    // Later snapshots do not move the cursor: the SDK reports this device's own writes as current
    // even while the listener's connection is stalled and other devices' writes are missing.
    if (!hasBeenCurrent) {
      for (const { syncedAt } of documents) newestSyncedAt = Math.max(newestSyncedAt, syncedAt);
    }
    if (documents.length > 0) latestMerge = mergeDocuments(documents).catch(handleFailure);
    if (!isCurrent) return;
    hasBeenCurrent = true;

    // A cursor of 0 skips nothing, and records that the first download is complete.
    if (store.getCursor(collectionName) === null) saveCursor(0);
    scheduleCursorSave();
  }

  /** Fills a new device's calendar before years of history arrive. */
  async function downloadCurrentCampaigns() {
    const monthStart = lightFormat(new Date(), 'yyyy-MM-01');
    await mergeDocuments(await database.readCampaignsDueFrom(uid, monthStart));
  }

  async function startListener() {
    await store.loadRecords();
    if (isStopped) return;
    const cursor = store.getCursor(collectionName);
    if (cursor === null && collectionName === CAMPAIGNS_COLLECTION) {
      await downloadCurrentCampaigns();
      if (isStopped) return;
    }
    newestSyncedAt = cursor ?? 0;
    unsubscribe = database.subscribeToCollection(uid, collectionName, {
      cursor: newestSyncedAt,
      onSnapshot: handleSnapshot,
      onError: handleFailure,
    });
  }

  startListener().catch(handleFailure);
  return stopDownload;
}
