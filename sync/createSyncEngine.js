/**
 * Keeps one user's local store equal to the server, and reports to the app what it must show.
 * docs/sync.md describes the protocol.
 */
import { createDownloader } from './createDownloader';
import { createMergeQueue } from './createMergeQueue';
import { createUploader } from './createUploader';
import { CAMPAIGNS_COLLECTION, SETTINGS_COLLECTION } from './recordPaths';

/** After this time a first download reports 'failed', although it continues. */
const FIRST_DOWNLOAD_TIMEOUT_MS = 30_000;

export function createSyncEngine({
  store,
  database,
  uid,
  onStatusChange,
  onWriteRefused,
  onReadDenied,
  onError,
}) {
  /** The last `updatedAt` reported through onWriteRefused, by path. */
  const reportedRefusals = new Map();
  /** The parts that run between startSync and stopSync, or null. */
  let transfers = null;
  let hasDownloadFailed = false;
  let downloadTimer;
  let reportedStatus = getDownloadStatus();

  function getDownloadStatus() {
    if (store.getCursor(CAMPAIGNS_COLLECTION) !== null) return 'ready';
    return hasDownloadFailed ? 'failed' : 'loading';
  }

  function reportStatus() {
    if (getDownloadStatus() === reportedStatus) return;
    reportedStatus = getDownloadStatus();
    onStatusChange();
  }

  function markDownloadFailed() {
    hasDownloadFailed = true;
    reportStatus();
  }

  function markDownloadStarted() {
    hasDownloadFailed = false;
    clearTimeout(downloadTimer);
    downloadTimer = setTimeout(markDownloadFailed, FIRST_DOWNLOAD_TIMEOUT_MS);
    reportStatus();
  }

  function reportRefusal(path, updatedAt) {
    if (reportedRefusals.get(path) === updatedAt) return;
    reportedRefusals.set(path, updatedAt);
    onWriteRefused();
  }

  function reportFailure(error) {
    if (error.reason === 'permissionDenied') onReadDenied();
    else if (error.reason !== 'unreachable') onError(error);
  }

  function createTransfers() {
    const { mergeDocuments, stopMerging } = createMergeQueue(store);
    const options = { store, database, uid, mergeDocuments };
    const uploader = createUploader({
      ...options,
      onRefusal: reportRefusal,
      onFailure: reportFailure,
    });
    const downloaders = [CAMPAIGNS_COLLECTION, SETTINGS_COLLECTION].map((collectionName) =>
      createDownloader({
        ...options,
        collectionName,
        isUploading: uploader.isUploading,
        onCursorSaved: reportStatus,
        onFailure(error) {
          if (collectionName === CAMPAIGNS_COLLECTION) markDownloadFailed();
          reportFailure(error);
        },
      }),
    );
    return { uploader, downloaders, stopMerging };
  }

  function startTransfers() {
    transfers.downloaders.forEach((downloader) => downloader.startDownloading());
    transfers.uploader.retryUploads();
  }

  function stopDownloads() {
    transfers.downloaders.forEach((downloader) => downloader.stopDownloading());
  }

  function startSync() {
    if (transfers) return;
    transfers = createTransfers();
    startTransfers();
    markDownloadStarted();
  }

  /** Responses that arrive after this call are discarded. */
  function stopSync() {
    if (!transfers) return;
    clearTimeout(downloadTimer);
    stopDownloads();
    transfers.uploader.stopUploads();
    transfers.stopMerging();
    transfers = null;
  }

  /** Retries everything now instead of after a backoff. Does nothing while sync is stopped. */
  async function resumeSync() {
    if (!transfers) return;
    const resumedTransfers = transfers;
    stopDownloads();
    markDownloadStarted();
    await database.restartConnection().catch(reportFailure);
    if (transfers === resumedTransfers) startTransfers();
  }

  store.subscribeToChanges(() => {
    reportStatus();
    transfers?.uploader.uploadPendingRecords();
  });

  return { startSync, stopSync, resumeSync, getDownloadStatus };
}
