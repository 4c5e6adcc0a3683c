import { randomUUID } from 'node:crypto';
import { connectToEmulators } from '@/dev/connectToEmulators';

/** A separate Firebase app on the local emulators. Each one acts as one device. */
export function createEmulatorApp() {
  return connectToEmulators({ appName: randomUUID() });
}
