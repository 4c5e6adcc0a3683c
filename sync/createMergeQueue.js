/**
 * Batches server documents on their way into the store. Acknowledgements and snapshots arrive one
 * record at a time, and each store write makes the app recompute its screens and reminders.
 */

const BATCH_INTERVAL_MS = 250;

export function createMergeQueue(store) {
  let requests = [];
  let isThrottled = false;
  let isStopped = false;
  let timer;

  async function flushRequests() {
    isThrottled = requests.length > 0;
    if (!isThrottled) return;

    const batch = requests;
    requests = [];
    try {
      await store.mergeDocuments(batch.flatMap((request) => request.documents));
      batch.forEach((request) => request.resolve());
    } catch (error) {
      batch.forEach((request) => request.reject(error));
    }
    if (!isStopped) timer = setTimeout(flushRequests, BATCH_INTERVAL_MS);
  }

  return {
    /**
     * Resolves once `documents` are stored: at once if the queue is idle, otherwise with the next
     * batch. Calls settle in order. After stopMerging it discards `documents` and resolves.
     */
    mergeDocuments(documents) {
      if (isStopped) return Promise.resolve();
      return new Promise((resolve, reject) => {
        requests.push({ documents, resolve, reject });
        if (!isThrottled) flushRequests();
      });
    },

    stopMerging() {
      isStopped = true;
      clearTimeout(timer);
      requests.forEach((request) => request.resolve());
    },
  };
}
