import { createTestDevice } from './createTestDevice';
import { createCampaignFields, REQUIRED_FIELDS, UID } from './fixtures';
import { advanceTime, createServerWithFakeTimers } from './memoryDevices';

const IDS = Array.from({ length: 5000 }, (_, index) => `campaign-${index}`);
/** Each test transfers for five seconds, and the engine stores at most four batches a second. */
const MAX_BATCH_COUNT = 22;

let server;
let device;

beforeEach(async () => {
  server = createServerWithFakeTimers();
  device = await createTestDevice({ uid: UID, database: server.createDatabase() });
});

/** Starts sync and returns a function that gives the larger of notifications and storage calls. */
function startCountingBatches() {
  const listener = jest.fn();
  const multiSet = jest.spyOn(device.storage, 'multiSet');
  device.store.subscribeToChanges(listener);
  device.engine.startSync();
  return () => Math.max(listener.mock.calls.length, multiSet.mock.calls.length);
}

test('5,000 acknowledgements that arrive one by one are stored in batches', async () => {
  for (const id of IDS) await device.store.createCampaign(id, REQUIRED_FIELDS);
  const { writeDocument } = device.database;
  let latestDelay = Promise.resolve();
  device.database.writeDocument = async (...args) => {
    latestDelay = latestDelay.then(() => new Promise((resolve) => setTimeout(resolve, 1)));
    await latestDelay;
    return writeDocument(...args);
  };

  const getBatchCount = startCountingBatches();
  await advanceTime(6000);
  expect(device.store.getPendingCount()).toBe(0);
  expect(getBatchCount()).toBeLessThanOrEqual(MAX_BATCH_COUNT);
});

test('5,000 documents that arrive one by one are stored in batches', async () => {
  const getBatchCount = startCountingBatches();
  for (const id of IDS) {
    server.seedCampaigns(UID, [createCampaignFields({ id })]);
    await advanceTime(1);
  }
  await advanceTime(1000);
  expect(device.store.getCampaigns()).toHaveLength(IDS.length);
  expect(getBatchCount()).toBeLessThanOrEqual(MAX_BATCH_COUNT);
});
