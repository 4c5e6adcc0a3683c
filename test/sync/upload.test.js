import { ServiceError } from '@/domain/ServiceError';
import { createSettingsFields, REQUIRED_FIELDS, UID } from './fixtures';
import { advanceTime, createServerWithFakeTimers, startDevice } from './memoryDevices';

let server;
let store, engine, storage, database, reports;

beforeEach(async () => {
  server = createServerWithFakeTimers();
  ({ store, engine, storage, database, reports } = await startDevice(server.createDatabase()));
  jest.spyOn(database, 'writeDocument');
});

async function createCampaignAndWait(durationMs = 500) {
  await store.createCampaign('a', REQUIRED_FIELDS);
  await advanceTime(durationMs);
}

test('a record has at most one write in flight', async () => {
  database.stopAnswering();
  await createCampaignAndWait();
  await store.updateCampaign('a', { notes: '메모' });
  await engine.resumeSync();
  await advanceTime(120_000);
  expect(database.writeDocument).toHaveBeenCalledTimes(1);
});

test('a write whose acknowledgement is lost ends synced, with no refusal reported', async () => {
  database.loseAcknowledgements();
  await createCampaignAndWait();
  expect(store.getPendingCount()).toBe(1);
  database.goOnline();
  await advanceTime(500);
  expect(store.getPendingCount()).toBe(0);
  expect(reports.refusedWriteCount).toBe(0);
});

test('an unexpected write failure is reported and the write is retried', async () => {
  const error = new ServiceError('unknown');
  database.writeDocument.mockRejectedValueOnce(error);
  await createCampaignAndWait(1000);
  expect(reports.errors).toEqual([error]);
  expect(store.getPendingCount()).toBe(0);
});

test('a record stays pending until its acknowledgement can be stored', async () => {
  database.goOffline();
  await createCampaignAndWait();
  storage.failWrites();
  database.goOnline();
  await advanceTime(500);
  expect(store.getPendingCount()).toBe(1);
  storage.clearFailures();
  await advanceTime(2000);
  expect(store.getPendingCount()).toBe(0);
});

test('the first settings edit of a new account uploads complete settings', async () => {
  await store.updateSettings({ reminderEnabled: true });
  await advanceTime(500);
  expect(server.getDocument(UID, 'settings/default')).toEqual(
    createSettingsFields({ reminderEnabled: true, updatedAt: expect.any(Number) }),
  );
});

test('an acknowledgement that arrives after stopSync stores nothing', async () => {
  database.stopAnswering();
  await createCampaignAndWait();
  engine.stopSync();
  await store.removeAllData();
  database.goOnline();
  await advanceTime(10_000);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('nothing is uploaded while sync is stopped, even after resumeSync', async () => {
  engine.stopSync();
  await engine.resumeSync();
  await createCampaignAndWait();
  expect(database.writeDocument).not.toHaveBeenCalled();
});

describe('a refused version', () => {
  beforeEach(() => database.refuseWrites());

  test('is not sent again before resumeSync', async () => {
    await createCampaignAndWait(120_000);
    expect(database.writeDocument).toHaveBeenCalledTimes(1);
  });

  test('is sent again but not reported again after resumeSync', async () => {
    await createCampaignAndWait();
    await engine.resumeSync();
    await advanceTime(500);
    expect(database.writeDocument).toHaveBeenCalledTimes(2);
    expect(reports.refusedWriteCount).toBe(1);
  });

  test('does not suppress the report for the next version', async () => {
    await createCampaignAndWait();
    await store.updateCampaign('a', { notes: '메모' });
    await advanceTime(500);
    expect(reports.refusedWriteCount).toBe(2);
  });

  test("is reported only after the server's version has been read", async () => {
    jest.spyOn(database, 'readDocument').mockRejectedValueOnce(new ServiceError('unreachable'));
    await createCampaignAndWait();
    expect(reports.refusedWriteCount).toBe(0);
    await advanceTime(1000);
    expect(reports).toMatchObject({ refusedWriteCount: 1, errors: [] });
  });
});

test('a write to a deleted account reports a denied read instead of a refusal', async () => {
  server.markAccountDeleted(UID);
  await advanceTime(0);
  const { deniedReadCount } = reports;
  await createCampaignAndWait();
  expect(reports).toMatchObject({ deniedReadCount: deniedReadCount + 1, refusedWriteCount: 0 });
});
