/** Restarts and failures, through the real store, engine, adapter and rules. */
import { MAX_LENGTHS } from '@/domain/campaign';
import { createEmulatorAccount } from './createEmulatorAccount';
import { corruptStoredValue, getCampaignIds, REQUIRED_FIELDS } from './fixtures';
import { waitUntil, waitUntilUploaded } from './waitUntil';

let account;
let device;

async function readServerCampaign(id) {
  const database = await account.connectDatabase();
  return database.readDocument(account.uid, `campaigns/${id}`);
}

function restartDevice() {
  device.engine.stopSync();
  return account.startDevice({ storage: device.storage });
}

beforeEach(async () => {
  account = await createEmulatorAccount();
  device = await account.startDevice();
  for (const id of ['a', 'b']) await device.store.createCampaign(id, REQUIRED_FIELDS);
  await waitUntilUploaded(device);
});

afterEach(() => account.closeAccount());

test('a delete made offline survives a restart', async () => {
  await device.database.goOffline();
  await device.store.deleteCampaign('a');
  const restartedDevice = await restartDevice();
  await waitUntilUploaded(restartedDevice);
  expect(getCampaignIds(restartedDevice.store)).toEqual(['b']);
  expect(await readServerCampaign('a')).toMatchObject({ deletedAt: expect.any(Number) });
});

test('a write that rules refuse stays pending, is reported once and blocks no other', async () => {
  const { store, reports } = device;
  const title = '가'.repeat(MAX_LENGTHS.title + 1);
  await store.updateCampaign('a', { title });
  await store.updateCampaign('b', { notes: 'valid' });
  await waitUntil(() => reports.refusedWriteCount > 0 && !store.getCampaign('b').pendingSync);
  expect(await readServerCampaign('b')).toMatchObject({ notes: 'valid' });
  expect(store.getCampaign('a')).toMatchObject({ title, pendingSync: true });
  expect(reports).toMatchObject({ refusedWriteCount: 1, errors: [] });
});

test('a write that is sent twice after a lost acknowledgement is not reported', async () => {
  const { writeDocument } = device.database;
  jest.spyOn(device.database, 'writeDocument').mockImplementationOnce(async (...args) => {
    await writeDocument(...args);
    return writeDocument(...args);
  });
  const readDocument = jest.spyOn(device.database, 'readDocument');
  await device.store.updateCampaign('a', { notes: 'sent twice' });
  await waitUntil(() => readDocument.mock.results.length > 0);
  await readDocument.mock.results[0].value;
  await waitUntilUploaded(device);
  expect(await readServerCampaign('a')).toMatchObject({ notes: 'sent twice' });
  expect(device.reports).toMatchObject({ refusedWriteCount: 0, errors: [] });
});

test('text that is cut inside an emoji is uploaded with a replacement character', async () => {
  await device.store.updateCampaign('a', { title: '맛집🔥🔥'.slice(0, -1) });
  await waitUntilUploaded(device);
  expect(await readServerCampaign('a')).toMatchObject({ title: '맛집🔥\ufffd' });
});

test('a listener that fails is restarted', async () => {
  const otherDevice = await account.startDevice();
  await device.database.goOffline();
  await otherDevice.store.createCampaign('c', REQUIRED_FIELDS);
  await waitUntilUploaded(otherDevice);

  await account.setDeletionMarker(Date.now());
  await device.database.goOnline();
  await waitUntil(() => device.reports.deniedReadCount >= 2);
  expect(getCampaignIds(device.store)).toEqual(['a', 'b']);

  await account.setDeletionMarker(null);
  await waitUntil(() => device.store.getCampaign('c'));
  expect(getCampaignIds(device.store)).toEqual(['a', 'b', 'c']);
});

test('a corrupt stored record hides no other and is restored from the server', async () => {
  device = await restartDevice();
  await waitUntil(() => device.store.getCursor('campaigns') > 0);
  device.engine.stopSync();
  await corruptStoredValue(device.storage, 'campaigns/a');

  const { store, engine } = await account.createDevice({ storage: device.storage });
  expect(getCampaignIds(store)).toEqual(['b']);
  engine.startSync();
  await waitUntil(() => store.getCampaign('a'));
  expect(store.getCampaign('a')).toEqual(device.store.getCampaign('a'));
});

describe('after a forced sign-out with a pending edit', () => {
  beforeEach(async () => {
    await device.database.goOffline();
    await device.store.updateCampaign('a', { notes: 'pending' });
    await device.database.signOut();
    device.engine.stopSync();
    await device.store.removeSyncedData();
  });

  test("the edit is uploaded at that user's next sign-in", async () => {
    await waitUntilUploaded(await restartDevice());
    expect(await readServerCampaign('a')).toMatchObject({ notes: 'pending' });
  });

  test("the removed records are downloaded at that user's next sign-in", async () => {
    const { store } = await restartDevice();
    expect(getCampaignIds(store)).toEqual(['a', 'b']);
  });

  test("the device's next user neither sees nor uploads the edit", async () => {
    const otherAccount = await createEmulatorAccount();
    const { store } = await otherAccount.startDevice({ storage: device.storage });
    await otherAccount.closeAccount();
    expect(store.getCampaigns()).toEqual([]);
    expect(store.getPendingCount()).toBe(0);
  });
});
