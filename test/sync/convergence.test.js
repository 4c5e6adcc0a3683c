/** Three devices run random histories. SYNC_HISTORY_COUNT and SYNC_SEED select the histories. */
import * as fc from 'fast-check';
import { createSimulatedDevice } from './createSimulatedDevice';
import { UID } from './fixtures';
import { advanceTime, createServerWithFakeTimers } from './memoryDevices';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 300);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + HISTORY_COUNT * 200;
const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;
/** Longer than the engine's longest retry delay, so that recovery needs no resumeSync. */
const RECOVERY_MS = 70_000;

const USER_ACTIONS = ['saveCampaign', 'saveCampaign', 'deleteCampaign', 'saveSettings'];
const RECOVERY_ACTIONS = ['clearFaults', 'clearFaults', 'resumeSync'];
const FAULT_ACTIONS = [
  'goOffline',
  'stopAnswering',
  'loseAcknowledgements',
  'failListeners',
  'failStorage',
  'skewClock',
  'restartApp',
  'signOutAndIn',
  'corruptSyncedCampaign',
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...USER_ACTIONS) },
    { weight: 2, arbitrary: fc.constantFrom(...FAULT_ACTIONS) },
    { weight: 1, arbitrary: fc.constantFrom(...RECOVERY_ACTIONS) },
  ),
  id: fc.constantFrom('a', 'b', 'c'),
  isOnline: fc.boolean(),
  skewMs: fc.constantFrom(0, -HOUR_MS, HOUR_MS, -1, 1),
  // null starts the next step while this step's requests are still in progress.
  delayMs: fc.constantFrom(null, 0, 1, 300, 6000),
});
const historyArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' });

/** Runs `steps`, ends all faults, and waits. `versionsByPath` holds every uploadable version. */
async function runHistory(steps) {
  const server = createServerWithFakeTimers();
  const versionsByPath = new Map();
  function addVersion(path, { pendingSync, ...fields }) {
    const versions = versionsByPath.get(path) ?? [];
    versionsByPath.set(path, fields.unmergedChanges ? versions : [...versions, fields]);
  }
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createSimulatedDevice(server, addVersion)),
  );

  for (const [index, step] of steps.entries()) {
    await devices[step.deviceIndex].performStep({ ...step, text: `step ${index}` });
    if (step.delayMs !== null) await advanceTime(step.delayMs);
  }
  for (const device of devices) await device.performStep({ action: 'clearFaults' });
  await advanceTime(RECOVERY_MS);
  return { server, devices, versionsByPath };
}

test(
  'all devices and the server end with the latest version of every record',
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (steps) => {
      const { server, devices, versionsByPath } = await runHistory(steps);

      for (const [path, versions] of versionsByPath) {
        const latestUpdatedAt = Math.max(...versions.map((version) => version.updatedAt));
        const latestVersions = versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
        const serverFields = server.getDocument(UID, path);
        expect(latestVersions).toContainEqual(serverFields);
        for (const device of devices) {
          const record = device.getStore().getRecord(path);
          expect(record).toEqual({ ...serverFields, pendingSync: false });
        }
      }
      for (const device of devices) {
        expect(device.getStore().getPendingCount()).toBe(0);
        expect(device.hasReportedRefusal()).toBe(false);
        expect(device.getUnexpectedErrors()).toEqual([]);
      }
    });
    await fc.assert(property, { numRuns: HISTORY_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
