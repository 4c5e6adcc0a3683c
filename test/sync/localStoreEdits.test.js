import { SETTINGS_DEFAULTS } from '@/domain/settings';
import { CampaignDeletedError } from '@/sync/CampaignDeletedError';
import { createLocalStore } from '@/sync/createLocalStore';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import { createCampaignFields, REQUIRED_FIELDS, UID } from './fixtures';

let now;
let storage;
let store;
let listener;

beforeEach(async () => {
  now = 1000;
  storage = createMemoryStorage();
  store = createLocalStore({ storage, uid: UID, getNow: () => now });
  await store.createCampaign('a', REQUIRED_FIELDS);
  listener = jest.fn();
  store.subscribeToChanges(listener);
});

test('a new campaign has every default and is pending', () => {
  expect(store.getCampaigns()).toEqual([createCampaignFields({ pendingSync: true })]);
});

test('creating the same id twice leaves one campaign', async () => {
  await store.createCampaign('a', REQUIRED_FIELDS);
  expect(store.getCampaigns()).toHaveLength(1);
});

test('an edit sets updatedAt to the current time', async () => {
  now = 5000;
  await store.updateCampaign('a', { notes: '메모' });
  expect(store.getCampaign('a')).toMatchObject({ notes: '메모', createdAt: 1000, updatedAt: 5000 });
});

test('an edit increases updatedAt when the clock is behind', async () => {
  now = 10;
  await store.updateCampaign('a', { notes: '메모' });
  expect(store.getCampaign('a').updatedAt).toBe(1001);
});

test('concurrent edits each see the result of the previous one', async () => {
  const incrementBenefit = ({ benefitValue }) => ({ benefitValue: benefitValue + 1 });
  await Promise.all([1, 2, 3].map(() => store.updateCampaign('a', incrementBenefit)));
  expect(store.getCampaign('a').benefitValue).toBe(3);
});

test.each([
  ['a function that returns null', () => null],
  ['values that are already stored', REQUIRED_FIELDS],
  ['only undefined values', { title: undefined }],
])('an edit with %s writes nothing', async (_, changes) => {
  const campaign = store.getCampaign('a');
  await store.updateCampaign('a', changes);
  expect(store.getCampaign('a')).toBe(campaign);
  expect(listener).not.toHaveBeenCalled();
});

test('an undefined field of a new campaign gets its default', async () => {
  await store.createCampaign('b', { ...REQUIRED_FIELDS, phone: undefined });
  expect(store.getCampaign('b').phone).toBeNull();
});

test('an edit keeps the identity of the other campaigns', async () => {
  const [campaign] = store.getCampaigns();
  await store.createCampaign('b', REQUIRED_FIELDS);
  expect(store.getCampaigns()).toHaveLength(2);
  expect(store.getCampaigns()).toContain(campaign);
});

test('a settings edit keeps the identity of the campaign array', async () => {
  const campaigns = store.getCampaigns();
  await store.updateSettings({ reminderEnabled: true });
  expect(store.getCampaigns()).toBe(campaigns);
});

test('a deleted campaign is hidden and its deletion is pending', async () => {
  await store.deleteCampaign('a');
  expect(store.getCampaigns()).toEqual([]);
  expect(store.getCampaign('a')).toBeNull();
  expect(store.getPendingCount()).toBe(1);
});

test('deleting an absent campaign writes nothing', async () => {
  await store.deleteCampaign('absent');
  expect(listener).not.toHaveBeenCalled();
});

test.each(['a', 'absent'])('an edit to missing campaign %j rejects', async (id) => {
  await store.deleteCampaign('a');
  await expect(store.updateCampaign(id, { notes: '메모' })).rejects.toThrow(CampaignDeletedError);
});

test('settings are the defaults until they are stored', () => {
  expect(store.getSettings()).toBe(SETTINGS_DEFAULTS);
});

test('settings edits accumulate on top of the defaults', async () => {
  await store.updateSettings({ reminderEnabled: true });
  await store.updateSettings({ reminderTime: '21:00' });
  expect(store.getSettings()).toMatchObject({
    ...SETTINGS_DEFAULTS,
    reminderEnabled: true,
    reminderTime: '21:00',
  });
});

test.each([
  ['createCampaign', ['b', REQUIRED_FIELDS]],
  ['updateCampaign', ['a', { notes: '메모' }]],
  ['deleteCampaign', ['a']],
  ['updateSettings', [{ reminderEnabled: true }]],
])('%s rejects and changes nothing when storage fails', async (methodName, args) => {
  const campaigns = store.getCampaigns();
  storage.failWrites();
  await expect(store[methodName](...args)).rejects.toThrow('Storage write failed');
  expect([store.getCampaign('a'), store.getCampaign('b')]).toEqual([campaigns[0], null]);
  expect(store.getSettings()).toBe(SETTINGS_DEFAULTS);
  expect(listener).not.toHaveBeenCalled();
});

test('a listener is called once per write until it unsubscribes', async () => {
  const secondListener = jest.fn();
  const unsubscribe = store.subscribeToChanges(secondListener);
  await store.updateCampaign('a', { notes: '1' });
  unsubscribe();
  await store.updateCampaign('a', { notes: '2' });
  expect(secondListener).toHaveBeenCalledTimes(1);
});
