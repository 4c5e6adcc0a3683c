/** Keeps one collection's download running: Firestore never restarts a listener that has failed. */
import { createRetryTimer } from './createRetryTimer';
import { startDownload } from './startDownload';

/** Takes the options of startDownload. */
export function createDownloader({ onCursorSaved, onFailure, ...options }) {
  const retryTimer = createRetryTimer(startDownloading);
  let stopDownload;

  function stopDownloading() {
    retryTimer.cancelRetry();
    stopDownload?.();
  }

  function startDownloading() {
    stopDownloading();
    stopDownload = startDownload({
      ...options,
      onCursorSaved() {
        retryTimer.resetDelay();
        onCursorSaved();
      },
      onFailure(error) {
        retryTimer.scheduleRetry();
        onFailure(error);
      },
    });
  }

  return { startDownloading, stopDownloading };
}
