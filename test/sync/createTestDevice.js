/** The real store and sync engine as one device, with a log of what the engine reports. */
import { createLocalStore } from '@/sync/createLocalStore';
import { createSyncEngine } from '@/sync/createSyncEngine';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';

/** Pass another device's `storage` to restart that device. The engine is not started. */
export async function createTestDevice({ uid, database, storage = createMemoryStorage(), getNow }) {
  const store = createLocalStore({ storage, uid, getNow });
  await store.loadRecords();

  const reports = { statuses: [], refusedWriteCount: 0, deniedReadCount: 0, errors: [] };
  const engine = createSyncEngine({
    store,
    database,
    uid,
    onStatusChange: () => reports.statuses.push(engine.getDownloadStatus()),
    onWriteRefused: () => (reports.refusedWriteCount += 1),
    onReadDenied: () => (reports.deniedReadCount += 1),
    onError: (error) => reports.errors.push(error),
  });
  return { store, engine, storage, database, reports };
}
