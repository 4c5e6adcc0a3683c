/** A device that performs the steps of a random history and survives restarts. */
import { CampaignDeletedError } from '@/sync/CampaignDeletedError';
import { createTestDevice } from './createTestDevice';
import { corruptStoredValue, REQUIRED_FIELDS, UID } from './fixtures';
import { terminateDevice } from './memoryDevices';

const STORAGE_FAILURE_MESSAGE = 'Storage write failed';

/** An edit can meet a failing storage, or a deletion that was merged just before it. */
function ignoreExpectedError(error) {
  if (error.message !== STORAGE_FAILURE_MESSAGE && !(error instanceof CampaignDeletedError)) {
    throw error;
  }
}

/** `onVersion(path, record)` receives every version that this device creates. */
export async function createSimulatedDevice(server, onVersion) {
  const allReports = [];
  let clockSkewMs = 0;
  let device;

  async function launchApp({ isOnline }) {
    const database = server.createDatabase();
    if (!isOnline) database.goOffline();
    const getNow = () => Date.now() + clockSkewMs;
    device = await createTestDevice({ uid: UID, database, storage: device?.storage, getNow });
    const { store, engine, reports } = device;
    allReports.push(reports);
    store.subscribeToChanges(() => {
      store.getPendingPaths().forEach((path) => onVersion(path, store.getRecord(path)));
    });
    engine.startSync();
  }

  async function restartApp(step, whileStopped) {
    await terminateDevice(device);
    await whileStopped?.().catch(ignoreExpectedError);
    await launchApp(step);
  }

  const actions = {
    saveCampaign: ({ id, text }) =>
      device.store.getCampaign(id)
        ? device.store.updateCampaign(id, { notes: text })
        : device.store.createCampaign(id, { ...REQUIRED_FIELDS, notes: text }),
    deleteCampaign: ({ id }) => device.store.deleteCampaign(id),
    saveSettings: ({ text }) => device.store.updateSettings({ smsTemplate: text }),
    goOffline: () => device.database.goOffline(),
    stopAnswering: () => device.database.stopAnswering(),
    loseAcknowledgements: () => device.database.loseAcknowledgements(),
    failListeners: () => device.database.failListeners('unreachable'),
    failStorage: () => device.storage.failWrites(),
    clearFaults() {
      device.storage.clearFailures();
      device.database.goOnline();
    },
    resumeSync: () => device.engine.resumeSync(),
    skewClock({ skewMs }) {
      clockSkewMs = skewMs;
    },
    restartApp: (step) => restartApp(step),
    signOutAndIn: (step) => restartApp(step, device.store.removeSyncedData),
    corruptSyncedCampaign: (step) =>
      restartApp(step, async () => {
        if (device.store.getCampaign(step.id)?.pendingSync !== false) return;
        await corruptStoredValue(device.storage, `campaigns/${step.id}`);
      }),
  };

  await launchApp({ isOnline: true });
  return {
    performStep: (step) => Promise.resolve(actions[step.action](step)).catch(ignoreExpectedError),
    getStore: () => device.store,
    hasReportedRefusal: () => allReports.some((reports) => reports.refusedWriteCount > 0),
    getUnexpectedErrors: () =>
      allReports
        .flatMap((reports) => reports.errors)
        .filter((error) => error.message !== STORAGE_FAILURE_MESSAGE),
  };
}
