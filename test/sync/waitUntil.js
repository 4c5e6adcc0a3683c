/** Polls a condition on the real clock, for code that talks to the emulators. */
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(isSatisfied, timeoutMs = 30_000) {
  const endTime = Date.now() + timeoutMs;
  while (!isSatisfied()) {
    if (Date.now() > endTime) throw new Error(`Still false after ${timeoutMs} ms: ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export function waitUntilUploaded(device) {
  return waitUntil(() => device.store.getPendingCount() === 0);
}
