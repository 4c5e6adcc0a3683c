import { createTestDevice } from './createTestDevice';
import { createCampaignFields, UID } from './fixtures';
import { advanceTime, createServerWithFakeTimers, startDevice } from './memoryDevices';

let server;
let database;

beforeEach(() => {
  server = createServerWithFakeTimers();
  database = server.createDatabase();
});

test('is loading on a new device before startSync', async () => {
  const { engine } = await createTestDevice({ uid: UID, database });
  expect(engine.getDownloadStatus()).toBe('loading');
});

test('becomes ready for an account without campaigns', async () => {
  const { reports } = await startDevice(database);
  expect(reports.statuses).toEqual(['ready']);
});

test('becomes ready only after the whole history is stored', async () => {
  server.seedCampaigns(UID, [createCampaignFields({ deadline: '2020-01-01' })]);
  const { store, engine, reports } = await createTestDevice({ uid: UID, database });
  const statusesAtWrite = [];
  store.subscribeToChanges(() => statusesAtWrite.push(engine.getDownloadStatus()));
  engine.startSync();
  await advanceTime(500);
  expect(statusesAtWrite).toEqual(['loading']);
  expect(reports.statuses).toEqual(['ready']);
});

test('is ready after a restart, before startSync', async () => {
  const { storage } = await startDevice(database);
  const { engine } = await createTestDevice({ uid: UID, database, storage });
  expect(engine.getDownloadStatus()).toBe('ready');
});

test('stays ready through later failures', async () => {
  const { reports } = await startDevice(database);
  database.goOffline();
  database.failListeners();
  await advanceTime(60_000);
  expect(reports.statuses).toEqual(['ready']);
});

test('is failed on a new device that is offline, with no error reported', async () => {
  database.goOffline();
  const { reports } = await startDevice(database);
  expect(reports).toMatchObject({ statuses: ['failed'], errors: [] });
});

test('is failed after 30 seconds without an answer', async () => {
  database.stopAnswering();
  const { reports } = await startDevice(database);
  await advanceTime(29_999);
  expect(reports.statuses).toEqual([]);
  await advanceTime(1);
  expect(reports.statuses).toEqual(['failed']);
});

test('returns to loading on resumeSync', async () => {
  database.goOffline();
  const { engine, reports } = await startDevice(database);
  database.goOnline();
  await engine.resumeSync();
  await advanceTime(0);
  expect(reports.statuses).toEqual(['failed', 'loading', 'ready']);
});

test('recovers from failed without resumeSync', async () => {
  database.goOffline();
  const { reports } = await startDevice(database);
  database.goOnline();
  await advanceTime(1000);
  expect(reports.statuses).toEqual(['failed', 'ready']);
});
