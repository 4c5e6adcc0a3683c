/** The daily purge. It visits every account of its project, so these tests have their own project. */
import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@/constants/firebase';
import { loadFunctions } from './loadFunctions';

const { auth, firestore, functions } = loadFunctions('demo-postdue-purge');

const MINUTE_MS = 60_000;
const INTACT = { hasAuthUser: true, hasRecords: true, hasUserDocument: true };
const MARKER_ONLY = { hasAuthUser: false, hasRecords: false, hasUserDocument: true };

const runPurge = () => functions.purgeDeletedAccounts.run({});
const getUserReference = (uid) => firestore.doc(`users/${uid}`);

/** By default, an account whose deletion stopped long ago, right after the marker was set. */
async function createAccount(userFields = { deleteRequestedAt: 1000 }) {
  const { uid } = await auth.createUser({ email: `${randomUUID()}@example.com` });
  await getUserReference(uid).set(userFields);
  await firestore.doc(`users/${uid}/campaigns/a`).set({ title: '달빛제과' });
  await firestore.doc(`users/${uid}/settings/default`).set({ reminderTime: '09:00' });
  return uid;
}

async function readAccountState(uid) {
  return {
    hasAuthUser: (await auth.getUsers([{ uid }])).users.length > 0,
    hasRecords: (await getUserReference(uid).listCollections()).length > 0,
    hasUserDocument: (await getUserReference(uid).get()).exists,
  };
}

async function backdateAuthDeletion(uid, minuteCount) {
  const authDeletedAt = (await getUserReference(uid).get()).get('authDeletedAt');
  await getUserReference(uid).update({ authDeletedAt: authDeletedAt - minuteCount * MINUTE_MS });
}

function failNextCall(client, methodName) {
  jest.spyOn(client, methodName).mockRejectedValueOnce(new Error('unavailable'));
}

afterEach(async () => {
  jest.restoreAllMocks();
  await firestore.recursiveDelete(firestore.collection('users'));
});

test("is scheduled daily in the app's region", () => {
  expect(functions.purgeDeletedAccounts.__endpoint).toMatchObject({
    region: [FUNCTIONS_REGION],
    scheduleTrigger: { schedule: 'every day 04:00', timeZone: 'Asia/Seoul' },
  });
});

test('keeps an account that requested no deletion', async () => {
  const uid = await createAccount({ deleteRequestedAt: null });
  await runPurge();
  expect(await readAccountState(uid)).toEqual(INTACT);
});

test('keeps the marker of an old request whose Auth user it has only just deleted', async () => {
  const uid = await createAccount();
  await runPurge();
  expect(await readAccountState(uid)).toEqual(MARKER_ONLY);
});

test('completes a deletion whose Auth user is already gone', async () => {
  const uid = await createAccount();
  await auth.deleteUser(uid);
  await runPurge();
  expect(await readAccountState(uid)).toEqual(MARKER_ONLY);
});

test.each([
  ['keeps', 119, true],
  ['removes', 120, false],
])(
  '%s the marker %i minutes after the Auth user is gone',
  async (action, minuteCount, hasUserDocument) => {
    const uid = await createAccount();
    await runPurge();
    await backdateAuthDeletion(uid, minuteCount);
    await runPurge();
    expect(await readAccountState(uid)).toEqual({ ...MARKER_ONLY, hasUserDocument });
  },
);

test.each([
  ['keeps the account if the request failed to set the marker', 'runTransaction', INTACT],
  ['completes a request that failed to delete the records', 'recursiveDelete', MARKER_ONLY],
])('%s', async (description, methodName, expectedState) => {
  const uid = await createAccount({ deleteRequestedAt: null });
  failNextCall(firestore, methodName);
  const request = functions.requestAccountDeletion.run({ auth: { uid } });
  await expect(request).rejects.toThrow('unavailable');

  await runPurge();

  expect(await readAccountState(uid)).toEqual(expectedState);
});

test.each([
  ['deleteUser', auth],
  ['recursiveDelete', firestore],
])('resumes after a run in which %s failed', async (methodName, client) => {
  const uid = await createAccount();
  failNextCall(client, methodName);
  await expect(runPurge()).rejects.toThrow('unavailable');

  await runPurge();

  expect(await readAccountState(uid)).toEqual(MARKER_ONLY);
});

test('purges the remaining accounts after one fails, and names the failed one', async () => {
  const [firstUid, secondUid] = [await createAccount(), await createAccount()].sort();
  failNextCall(auth, 'deleteUser');

  await expect(runPurge()).rejects.toThrow(`uid ${firstUid}: unavailable`);

  expect(await readAccountState(secondUid)).toEqual(MARKER_ONLY);
});
