import { createLocalStore } from '@/sync/createLocalStore';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import { createCampaignFields, REQUIRED_FIELDS, UID } from './fixtures';

let store;

const createDocument = (fields) => ({ path: 'campaigns/a', fields: createCampaignFields(fields) });

beforeEach(async () => {
  store = createLocalStore({ storage: createMemoryStorage(), uid: UID, getNow: () => 1000 });
  await store.createCampaign('a', { ...REQUIRED_FIELDS, notes: 'local' });
});

test.each([
  [999, { notes: 'local', pendingSync: true }],
  [1000, { notes: 'remote', pendingSync: false }],
  [1001, { notes: 'remote', pendingSync: false }],
])('a document of time %i merges with a record of time 1000 to %j', async (updatedAt, expected) => {
  await store.mergeDocuments([createDocument({ updatedAt, notes: 'remote' })]);
  expect(store.getCampaign('a')).toMatchObject(expected);
});

test('the newest of several versions in one batch wins', async () => {
  await store.mergeDocuments([3000, 2000].map((updatedAt) => createDocument({ updatedAt })));
  expect(store.getCampaign('a').updatedAt).toBe(3000);
});

test('an identical document keeps the identity of the campaign array', async () => {
  await store.mergeDocuments([createDocument()]);
  const campaigns = store.getCampaigns();
  await store.mergeDocuments([createDocument()]);
  expect(store.getCampaigns()).toBe(campaigns);
});
