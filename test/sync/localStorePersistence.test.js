import { createLocalStore } from '@/sync/createLocalStore';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import {
  corruptStoredValue,
  createCampaignFields,
  getCampaignIds,
  REQUIRED_FIELDS,
  UID,
} from './fixtures';

let storage;
let store;

async function loadStore(uid = UID) {
  const loadedStore = createLocalStore({ storage, uid });
  await loadedStore.loadRecords();
  return loadedStore;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  store = await loadStore();
  await store.createCampaign('pending', REQUIRED_FIELDS);
  const fields = createCampaignFields({ id: 'synced' });
  await store.mergeDocuments([{ path: 'campaigns/synced', fields }]);
  await store.saveCursor('campaigns', 77);
});

describe('loadRecords', () => {
  test('restores campaigns, settings and cursors', async () => {
    await store.updateSettings({ reminderTime: '21:00' });
    const restartedStore = await loadStore();
    expect(restartedStore.getCampaigns()).toEqual(store.getCampaigns());
    expect(restartedStore.getSettings()).toEqual(store.getSettings());
    expect(restartedStore.getCursor('campaigns')).toBe(77);
  });

  test('rejects after a failed read, and can be called again', async () => {
    const restartedStore = createLocalStore({ storage, uid: UID });
    storage.failReads();
    await expect(restartedStore.loadRecords()).rejects.toThrow('Storage read failed');
    storage.clearFailures();
    await restartedStore.loadRecords();
    expect(getCampaignIds(restartedStore)).toEqual(['pending', 'synced']);
  });

  test('ignores the records of a user whose uid starts with this uid', async () => {
    const otherStore = await loadStore(UID.slice(0, -1));
    expect(otherStore.getCampaigns()).toEqual([]);
  });
});

describe('a corrupt value', () => {
  test.each(['', '{"title":', 'null', '7', '{}', '{"updatedAt":1,"deletedAt":null}'])(
    '%j hides no other record',
    async (text) => {
      await corruptStoredValue(storage, 'campaigns/synced', text);
      expect(getCampaignIds(await loadStore())).toEqual(['pending']);
    },
  );

  test('hides no other record when storage is full', async () => {
    await corruptStoredValue(storage, 'campaigns/synced');
    storage.failWrites();
    expect(getCampaignIds(await loadStore())).toEqual(['pending']);
  });

  test.each(['campaigns/synced', 'cursors/campaigns'])(
    'at %s rewinds the cursor, also for later launches',
    async (keySuffix) => {
      await corruptStoredValue(storage, keySuffix);
      expect((await loadStore()).getCursor('campaigns')).toBe(0);
      expect((await loadStore()).getCursor('campaigns')).toBe(0);
    },
  );

  test('that the server cannot restore causes only one full download', async () => {
    await corruptStoredValue(storage, 'campaigns/pending');
    await (await loadStore()).saveCursor('campaigns', 88);
    expect((await loadStore()).getCursor('campaigns')).toBe(88);
  });
});

describe('removeSyncedData', () => {
  test('keeps only pending records', async () => {
    await store.removeSyncedData();
    expect(getCampaignIds(store)).toEqual(['pending']);
    expect(await storage.getAllKeys()).toEqual([`postdue/v1/${UID}/campaigns/pending`]);
  });

  test('keeps pending records when it is called before loadRecords', async () => {
    await createLocalStore({ storage, uid: UID }).removeSyncedData();
    expect(getCampaignIds(await loadStore())).toEqual(['pending']);
  });

  test('leaves no cursor when it is interrupted', async () => {
    const { multiRemove } = storage;
    storage.multiRemove = (keys) => multiRemove(keys).then(storage.failWrites);
    await expect(store.removeSyncedData()).rejects.toThrow('Storage write failed');
    expect((await loadStore()).getCursor('campaigns')).toBeNull();
  });
});

describe('removeAllData', () => {
  test('removes pending records too', async () => {
    await store.removeAllData();
    expect(store.getCampaigns()).toEqual([]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test("keeps another user's records", async () => {
    await (await loadStore('user-2')).createCampaign('other', REQUIRED_FIELDS);
    await store.removeAllData();
    expect(getCampaignIds(await loadStore('user-2'))).toEqual(['other']);
  });
});
