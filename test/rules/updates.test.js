/** What the owner may write over an existing document. */
import { createCampaignFields, createSettingsFields, USER_FIELDS } from '@/test/sync/fixtures';
import { CAMPAIGN_CASES } from './fieldCases';
import {
  addSyncedAt,
  CAMPAIGN_PATH,
  SETTINGS_PATH,
  setUpRulesEnvironment,
  USER_PATH,
} from './setUpRulesEnvironment';

const { canOwnerWrite, seedDocument } = setUpRulesEnvironment('demo-rules-updates');

const MERGE = { merge: true };
const TOMBSTONE = { deletedAt: 1000, updatedAt: 1000 };

describe.each([
  ['a campaign over a campaign', CAMPAIGN_PATH, createCampaignFields(), createCampaignFields()],
  ['a tombstone over a campaign', CAMPAIGN_PATH, TOMBSTONE, createCampaignFields()],
  ['a campaign over a tombstone', CAMPAIGN_PATH, createCampaignFields(), TOMBSTONE],
  ['a tombstone over a tombstone', CAMPAIGN_PATH, TOMBSTONE, TOMBSTONE],
  ['settings over settings', SETTINGS_PATH, createSettingsFields(), createSettingsFields()],
])('%s with updatedAt 1000', (_, path, fields, storedFields) => {
  test.each([
    [999, false],
    [1000, false],
    [1001, true],
  ])('with updatedAt %i is allowed: %s', async (updatedAt, expected) => {
    await seedDocument(path, addSyncedAt(storedFields));
    expect(await canOwnerWrite(path, addSyncedAt({ ...fields, updatedAt }))).toBe(expected);
  });
});

test('a tombstone that is merged into the content is denied', async () => {
  await seedDocument(CAMPAIGN_PATH, addSyncedAt(createCampaignFields()));
  const tombstone = addSyncedAt({ deletedAt: 2000, updatedAt: 2000 });
  expect(await canOwnerWrite(CAMPAIGN_PATH, tombstone, MERGE)).toBe(false);
});

test('an update that keeps the old syncedAt is denied', async () => {
  await seedDocument(CAMPAIGN_PATH, addSyncedAt(createCampaignFields()));
  expect(await canOwnerWrite(CAMPAIGN_PATH, { updatedAt: 2000 }, MERGE)).toBe(false);
});

test('a fully filled campaign stays within the limit of 1,000 expressions', async () => {
  const filledEntries = Object.keys(createCampaignFields()).map((name) => [
    name,
    CAMPAIGN_CASES[name].valid[0],
  ]);
  const campaign = addSyncedAt(Object.fromEntries(filledEntries));
  await seedDocument(USER_PATH, USER_FIELDS);
  expect(await canOwnerWrite(CAMPAIGN_PATH, { ...campaign, updatedAt: 1 }, MERGE)).toBe(true);
  expect(await canOwnerWrite(CAMPAIGN_PATH, { ...campaign, updatedAt: 2 }, MERGE)).toBe(true);
});

test.each([
  ['set the deletion marker', null, { deleteRequestedAt: 3000 }],
  ['clear the deletion marker', 3000, { deleteRequestedAt: null }],
  ['add a role', null, { role: 'admin' }],
  ['add a paid feature', null, { plan: 'premium' }],
])('the owner cannot %s', async (_, deleteRequestedAt, changes) => {
  await seedDocument(USER_PATH, { ...USER_FIELDS, deleteRequestedAt });
  expect(await canOwnerWrite(USER_PATH, changes, MERGE)).toBe(false);
});
