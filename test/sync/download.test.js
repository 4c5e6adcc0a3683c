import { createCampaignFields, getCampaignIds, REQUIRED_FIELDS, UID } from './fixtures';
import {
  advanceTime,
  createServerWithFakeTimers,
  startDevice,
  terminateDevice,
} from './memoryDevices';

let server;
let device;

const seedCampaign = (fields) => server.seedCampaigns(UID, [createCampaignFields(fields)]);
const getCursor = () => device.store.getCursor('campaigns');

beforeEach(async () => {
  server = createServerWithFakeTimers();
  seedCampaign({ id: 'a' });
  device = await startDevice(server.createDatabase());
});

describe('the cursor', () => {
  test('advances to the newest syncedAt after five seconds', async () => {
    await advanceTime(4999);
    expect(getCursor()).toBe(0);
    await advanceTime(500);
    expect(getCursor()).toBe(server.getDocuments(UID)[0].syncedAt);
  });

  test('does not advance if the listener stops being current', async () => {
    await advanceTime(4000);
    device.database.goOffline();
    await advanceTime(60_000);
    expect(getCursor()).toBe(0);
  });

  test('does not advance while a write is in flight', async () => {
    device.database.loseAcknowledgements();
    await device.store.createCampaign('b', REQUIRED_FIELDS);
    await advanceTime(60_000);
    expect(getCursor()).toBe(0);
  });

  test("does not advance to the echo of this device's own write", async () => {
    await advanceTime(6000);
    const cursor = getCursor();
    await device.store.updateCampaign('a', { notes: 'Edited' });
    await advanceTime(60_000);
    expect(getCursor()).toBe(cursor);
  });

  test('is where the next launch starts', async () => {
    await advanceTime(6000);
    await terminateDevice(device);
    const database = server.createDatabase();
    const subscribe = jest.spyOn(database, 'subscribeToCollection');
    await startDevice(database, { storage: device.storage });
    const cursor = server.getDocuments(UID)[0].syncedAt;
    expect(subscribe).toHaveBeenCalledWith(UID, 'campaigns', expect.objectContaining({ cursor }));
  });
});

test('a document that could not be stored is downloaded again', async () => {
  await advanceTime(500);
  device.storage.failWrites();
  seedCampaign({ id: 'b' });
  await advanceTime(600);
  device.storage.clearFailures();
  seedCampaign({ id: 'c' });
  await advanceTime(10_000);
  expect(getCampaignIds(device.store)).toEqual(['a', 'b', 'c']);
});

test("a new device stores this month's campaigns before its listener answers", async () => {
  seedCampaign({ id: 'february', deadline: '2027-02-28' });
  seedCampaign({ id: 'march', deadline: '2027-03-01' });
  const database = server.createDatabase();
  jest.spyOn(database, 'subscribeToCollection').mockReturnValue(() => {});
  const { store } = await startDevice(database);
  expect(getCampaignIds(store)).toEqual(['a', 'march']);
});

test('a denied listener is reported as a denied read, not as an error', () => {
  device.database.failListeners('permissionDenied');
  expect(device.reports).toMatchObject({ deniedReadCount: 2, errors: [] });
});

test('the delay between listener restarts doubles up to one minute', async () => {
  await advanceTime(500);
  const { subscribeToCollection } = device.database;
  const startTime = Date.now();
  const restartSeconds = [];
  device.database.subscribeToCollection = (uid, collectionName, options) => {
    if (collectionName === 'campaigns') restartSeconds.push((Date.now() - startTime) / 1000);
    return subscribeToCollection(uid, collectionName, options);
  };
  server.markAccountDeleted(UID);
  await advanceTime(200_000);
  expect(restartSeconds).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
});

test('stopSync discards documents that are waiting for their batch', async () => {
  seedCampaign({ id: 'b' });
  await advanceTime(0);
  device.engine.stopSync();
  await device.store.removeSyncedData();
  await advanceTime(10_000);
  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('stopSync leaves no timer running', () => {
  device.engine.stopSync();
  expect(jest.getTimerCount()).toBe(0);
});
