/** The requestAccountDeletion callable, together with the rules that enforce its marker. */
import { deleteUser } from 'firebase/auth';
import { deleteDoc, doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore';
import { addSyncedAt, isAllowed } from '@/test/rules/setUpRulesEnvironment';
import { USER_FIELDS, createCampaignFields, createSettingsFields } from '@/test/sync/fixtures';
import {
  callFunction,
  createDeviceWithNewUser,
  createSecondDevice,
  createSignedOutDevice,
} from './emulatorDevices';
import { loadFunctions } from './loadFunctions';

const { firestore: adminFirestore } = loadFunctions('demo-postdue');

const RECORDS = [
  { path: 'campaigns/a', createFields: createCampaignFields },
  { path: 'settings/default', createFields: createSettingsFields },
];

// The SDK logs each denied write, and these tests cause them deliberately.
setLogLevel('silent');

const requestDeletion = (device, data) => callFunction(device, 'requestAccountDeletion', data);
const getReference = ({ firestore, user }, ...path) => doc(firestore, 'users', user.uid, ...path);

function writeUser(device) {
  return setDoc(getReference(device), { ...USER_FIELDS, authSubject: device.user.uid });
}

function writeRecord(device, { path, createFields }) {
  return setDoc(getReference(device, path), addSyncedAt(createFields({ userId: device.user.uid })));
}

async function createDeviceWithData() {
  const device = await createDeviceWithNewUser();
  await writeUser(device);
  await Promise.all(RECORDS.map((record) => writeRecord(device, record)));
  return device;
}

async function readMarker(device) {
  return (await getDoc(getReference(device))).get('deleteRequestedAt');
}

async function listStoredCollections({ user }) {
  const collections = await adminFirestore.doc(`users/${user.uid}`).listCollections();
  return collections.map(({ id }) => id);
}

test("deletes the caller's campaigns and settings", async () => {
  const device = await createDeviceWithData();
  await requestDeletion(device);
  expect(await listStoredCollections(device)).toEqual([]);
});

test("keeps another user's data, even if the request names that user", async () => {
  const otherDevice = await createDeviceWithData();
  await requestDeletion(await createDeviceWithNewUser(), { uid: otherDevice.user.uid });
  expect(await listStoredCollections(otherDevice)).toEqual(['campaigns', 'settings']);
});

test('sets the marker of an account that has no user document', async () => {
  const device = await createDeviceWithNewUser();
  const startTime = Date.now();
  await requestDeletion(device);
  expect(await readMarker(device)).toBeGreaterThanOrEqual(startTime);
});

test('keeps the time of the first request when it is repeated', async () => {
  const device = await createDeviceWithData();
  await requestDeletion(device);
  const repeatTime = Date.now();
  await requestDeletion(device);
  expect(await readMarker(device)).toBeLessThanOrEqual(repeatTime);
});

test('refuses a signed-out caller', async () => {
  const request = requestDeletion(createSignedOutDevice());
  await expect(request).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

describe('a second device whose token outlives the account', () => {
  let secondDevice;

  beforeEach(async () => {
    const firstDevice = await createDeviceWithData();
    secondDevice = await createSecondDevice(firstDevice);
    await requestDeletion(firstDevice);
    await deleteUser(firstDevice.user);
  });

  test('can read the marker, which shows that its token is still valid', async () => {
    expect(await readMarker(secondDevice)).toEqual(expect.any(Number));
  });

  test.each(RECORDS)('cannot read $path', async ({ path }) => {
    expect(await isAllowed(getDoc(getReference(secondDevice, path)))).toBe(false);
  });

  test.each(RECORDS)('cannot recreate $path', async (record) => {
    expect(await isAllowed(writeRecord(secondDevice, record))).toBe(false);
  });

  test('cannot overwrite the marker with a new user document', async () => {
    expect(await isAllowed(writeUser(secondDevice))).toBe(false);
  });

  test('cannot delete the marker', async () => {
    expect(await isAllowed(deleteDoc(getReference(secondDevice)))).toBe(false);
  });
});
