/** Loads firestore.rules into an emulator project that belongs to one test file. */
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { UID } from '@/test/sync/fixtures';

export const USER_PATH = `users/${UID}`;
export const CAMPAIGN_PATH = `${USER_PATH}/campaigns/a`;
export const SETTINGS_PATH = `${USER_PATH}/settings/default`;

/** Resolves to whether rules allow `request`, and rejects on any other failure. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export const addSyncedAt = (fields) => ({ syncedAt: serverTimestamp(), ...fields });

/** Registers Jest hooks. Every test starts with an empty database. */
export function setUpRulesEnvironment(projectId) {
  let environment;
  let clients;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(require.resolve('@/firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    clients = {
      owner: environment.authenticatedContext(UID).firestore(),
      otherUser: environment.authenticatedContext('user-2').firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    };
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** `name` is 'owner', 'otherUser' or 'signedOut'. */
    getClient: (name) => clients[name],
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
    canOwnerWrite: (path, data, options = {}) =>
      isAllowed(setDoc(doc(clients.owner, path), data, options)),
  };
}
