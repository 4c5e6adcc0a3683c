/** The same tests on the Firestore adapter and on the memory server that stands in for it. */
import { createMemoryServer } from '@/test/fakes/createMemoryServer';
import { createEmulatorAccount } from './createEmulatorAccount';
import { createCampaignFields, createSettingsFields, UID } from './fixtures';
import { waitUntil } from './waitUntil';

const PATH = 'campaigns/a';
const TOMBSTONE = { deletedAt: 2000, updatedAt: 2000 };
const DENIED = { name: 'ServiceError', reason: 'permissionDenied' };
const UNREACHABLE = { name: 'ServiceError', reason: 'unreachable' };

function createMemoryAccount() {
  const server = createMemoryServer();
  const setDeletionMarker = () => server.markAccountDeleted(UID);
  return { uid: UID, connectDatabase: server.createDatabase, setDeletionMarker };
}

describe.each([
  ['the memory server', createMemoryAccount],
  ['the Firestore adapter', createEmulatorAccount],
])('%s', (_, createAccount) => {
  let account, uid, database;

  const createFields = (overrides) => createCampaignFields({ userId: uid, ...overrides });

  function writeCampaign(overrides, writer = database) {
    const fields = createFields(overrides);
    return writer.writeDocument(uid, `campaigns/${fields.id}`, fields);
  }

  /** Resolves after the first server snapshot or error. */
  async function startListener(cursor = 0) {
    const listener = { documents: [], isCurrent: false, error: null };
    database.subscribeToCollection(uid, 'campaigns', {
      cursor,
      onSnapshot({ documents, isCurrent }) {
        listener.documents.push(...documents);
        listener.isCurrent = isCurrent;
      },
      onError: (error) => (listener.error = error),
    });
    await waitUntil(() => listener.isCurrent || listener.error);
    return listener;
  }

  beforeEach(async () => {
    account = await createAccount();
    uid = account.uid;
    database = await account.connectDatabase();
    await writeCampaign();
  });

  afterEach(() => account.closeAccount?.());

  test('reads back exactly the written fields', async () => {
    expect(await database.readDocument(uid, PATH)).toEqual(createFields());
  });

  test('reads an absent document as null', async () => {
    expect(await database.readDocument(uid, 'settings/default')).toBeNull();
  });

  test.each([999, 1000])('denies updatedAt %i over updatedAt 1000', async (updatedAt) => {
    await expect(writeCampaign({ updatedAt })).rejects.toMatchObject(DENIED);
  });

  test('replaces a document with its tombstone', async () => {
    await database.writeDocument(uid, PATH, TOMBSTONE);
    expect(await database.readDocument(uid, PATH)).toEqual(TOMBSTONE);
  });

  test('reads the campaigns due on or after a date', async () => {
    await writeCampaign({ id: 'earlier', deadline: '2027-03-11' });
    await database.writeDocument(uid, 'campaigns/deleted', TOMBSTONE);
    const documents = await database.readCampaignsDueFrom(uid, '2027-03-12');
    expect(documents).toMatchObject([{ path: PATH, fields: createFields() }]);
  });

  test('sends a listener only the documents of its collection after its cursor', async () => {
    const [{ syncedAt }] = await database.readCampaignsDueFrom(uid, '2027-01-01');
    await writeCampaign({ id: 'b' });
    await database.writeDocument(uid, 'settings/default', createSettingsFields({ userId: uid }));
    const { documents } = await startListener(syncedAt);
    expect(documents).toMatchObject([{ path: 'campaigns/b' }]);
  });

  test("sends a listener another device's write with a greater syncedAt", async () => {
    const { documents } = await startListener();
    await writeCampaign({ updatedAt: 2000 }, await account.connectDatabase());
    await waitUntil(() => documents.length > 1);
    expect(documents[1].fields).toEqual(createFields({ updatedAt: 2000 }));
    expect(documents[1].syncedAt).toBeGreaterThan(documents[0].syncedAt);
  });

  test("sends a listener this device's accepted write but not its denied write", async () => {
    const { documents } = await startListener();
    await expect(writeCampaign({ updatedAt: 1 })).rejects.toMatchObject(DENIED);
    await writeCampaign({ updatedAt: 2000 });
    await waitUntil(() => documents.at(-1).fields.updatedAt === 2000);
    expect(documents.map(({ fields }) => fields.updatedAt)).not.toContain(1);
  });

  test('holds an offline write until it is online', async () => {
    const otherDatabase = await account.connectDatabase();
    await database.goOffline();
    const write = writeCampaign({ updatedAt: 2000 });
    expect(await otherDatabase.readDocument(uid, PATH)).toMatchObject({ updatedAt: 1000 });
    await database.goOnline();
    await write;
    expect(await otherDatabase.readDocument(uid, PATH)).toMatchObject({ updatedAt: 2000 });
  });

  test('rejects reads while offline', async () => {
    await database.goOffline();
    await expect(database.readDocument(uid, PATH)).rejects.toMatchObject(UNREACHABLE);
    await expect(database.readCampaignsDueFrom(uid, '')).rejects.toMatchObject(UNREACHABLE);
    await expect(database.isDeletionRequested(uid)).rejects.toMatchObject(UNREACHABLE);
  });

  test('sends a listener what it missed while offline', async () => {
    const listener = await startListener();
    await database.goOffline();
    await waitUntil(() => !listener.isCurrent);
    await writeCampaign({ id: 'b' }, await account.connectDatabase());
    await database.goOnline();
    await waitUntil(() => listener.isCurrent);
    expect(listener.documents.at(-1).path).toBe('campaigns/b');
  });

  test('completes a read that is in progress during restartConnection', async () => {
    const read = database.readDocument(uid, PATH);
    await Promise.resolve();
    await database.restartConnection();
    expect(await read).toEqual(createFields());
  });

  test('lets two devices register the same user at once', async () => {
    const otherDatabase = await account.connectDatabase();
    await Promise.all([database.registerUser(uid), otherDatabase.registerUser(uid)]);
    expect(await database.isDeletionRequested(uid)).toBe(false);
  });

  test('finds no deletion request for an unregistered user', async () => {
    expect(await database.isDeletionRequested(uid)).toBe(false);
  });

  describe('with the deletion marker', () => {
    beforeEach(() => account.setDeletionMarker(3000));

    test('finds the deletion request, also after registerUser', async () => {
      await database.registerUser(uid);
      expect(await database.isDeletionRequested(uid)).toBe(true);
    });

    test('denies reads, writes and listeners', async () => {
      await expect(database.readDocument(uid, PATH)).rejects.toMatchObject(DENIED);
      await expect(writeCampaign({ id: 'b' })).rejects.toMatchObject(DENIED);
      expect((await startListener()).error).toMatchObject(DENIED);
    });
  });
});
