/** Every operation on every path, for the owner, another user and a signed-out client. */
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
} from 'firebase/firestore';
import { createCampaignFields, createSettingsFields, USER_FIELDS } from '@/test/sync/fixtures';
import {
  addSyncedAt,
  CAMPAIGN_PATH,
  isAllowed,
  SETTINGS_PATH,
  setUpRulesEnvironment,
  USER_PATH,
} from './setUpRulesEnvironment';

const { getClient, seedDocument } = setUpRulesEnvironment('demo-rules-access');

const createUser = () => USER_FIELDS;
const createCampaign = (updatedAt) => addSyncedAt(createCampaignFields({ updatedAt }));
const createTombstone = (updatedAt) => addSyncedAt({ deletedAt: updatedAt, updatedAt });
const createSettings = (updatedAt) => addSyncedAt(createSettingsFields({ updatedAt }));

const ALL_BUT_DELETE = ['create', 'get', 'list', 'update'];
/** Name, path, data by `updatedAt`, and the operations that the owner may perform. */
const RECORD_TARGETS = [
  ['a campaign', CAMPAIGN_PATH, createCampaign, ALL_BUT_DELETE],
  ['a tombstone', CAMPAIGN_PATH, createTombstone, ALL_BUT_DELETE],
  ['the settings', SETTINGS_PATH, createSettings, ALL_BUT_DELETE],
];
const TARGETS = [
  ...RECORD_TARGETS,
  ['the user document', USER_PATH, createUser, ['create', 'get']],
  ['a second settings document', `${USER_PATH}/settings/other`, createSettings, ['get', 'list']],
  ['an unknown collection of the user', `${USER_PATH}/roles/a`, createCampaign, []],
  ['a collection under a campaign', `${CAMPAIGN_PATH}/campaigns/a`, createCampaign, []],
  ['a top-level collection', 'campaigns/a', createCampaign, []],
];

async function findAllowedOperations(clientName, path, createData) {
  const reference = doc(getClient(clientName), path);
  const results = { create: await isAllowed(setDoc(reference, createData(1000))) };
  await seedDocument(path, createData(1000));
  results.get = await isAllowed(getDocFromServer(reference));
  results.list = await isAllowed(getDocsFromServer(reference.parent));
  results.update = await isAllowed(setDoc(reference, createData(2000)));
  results.delete = await isAllowed(deleteDoc(reference));
  return Object.keys(results).filter((operation) => results[operation]);
}

describe.each(TARGETS)('%s', (_, path, createData, ownerOperations) => {
  test(`allows the owner [${ownerOperations}]`, async () => {
    expect(await findAllowedOperations('owner', path, createData)).toEqual(ownerOperations);
  });

  test.each(['otherUser', 'signedOut'])('allows %s nothing', async (clientName) => {
    expect(await findAllowedOperations(clientName, path, createData)).toEqual([]);
  });
});

describe.each(RECORD_TARGETS)('%s of a registered user', (_, path, createData, ownerOperations) => {
  test('is accessible without the deletion marker', async () => {
    await seedDocument(USER_PATH, createUser());
    expect(await findAllowedOperations('owner', path, createData)).toEqual(ownerOperations);
  });

  test('is blocked by the deletion marker', async () => {
    await seedDocument(USER_PATH, { deleteRequestedAt: 3000 });
    expect(await findAllowedOperations('owner', path, createData)).toEqual([]);
  });
});

test('the owner can read the deletion marker', async () => {
  await seedDocument(USER_PATH, { deleteRequestedAt: 3000 });
  expect(await isAllowed(getDocFromServer(doc(getClient('owner'), USER_PATH)))).toBe(true);
});

test.each(['campaigns', 'settings'])('a query of %s across users is denied', async (name) => {
  expect(await isAllowed(getDocsFromServer(collectionGroup(getClient('owner'), name)))).toBe(false);
});
