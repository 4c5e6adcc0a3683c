/** Calls `onRetry` after a delay that doubles with each consecutive failure. */

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export function createRetryTimer(onRetry) {
  let delayMs = INITIAL_DELAY_MS;
  let timer = null;

  function cancelRetry() {
    clearTimeout(timer);
    timer = null;
  }

  function scheduleRetry() {
    cancelRetry();
    timer = setTimeout(() => {
      timer = null;
      onRetry();
    }, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
  }

  function resetDelay() {
    delayMs = INITIAL_DELAY_MS;
  }

  return { scheduleRetry, cancelRetry, resetDelay, isScheduled: () => timer !== null };
}
