/** Devices on the memory server, for tests that run under Jest's fake timers. */
import { createMemoryServer } from '@/test/fakes/createMemoryServer';
import { createTestDevice } from './createTestDevice';
import { UID } from './fixtures';

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Also installs new fake timers, which discards the timers of earlier devices. */
export function createServerWithFakeTimers() {
  jest.useFakeTimers({ now: new Date(2027, 2, 10) });
  return createMemoryServer();
}

/** Resolves after the engine has done everything that needs no timer. */
export async function startDevice(database, options) {
  const device = await createTestDevice({ uid: UID, database, ...options });
  device.engine.startSync();
  await advanceTime(0);
  return device;
}

/** Ends a device's process: it sends nothing more, and only its storage remains. */
export async function terminateDevice({ engine, database }) {
  engine.stopSync();
  database.goOffline();
  await advanceTime(0);
}
