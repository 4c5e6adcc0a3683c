/** A new user on the emulators, and any number of devices that are signed in as that user. */
import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, setLogLevel } from 'firebase/firestore';
import { createDatabase } from '@/services/createDatabase';
import { createEmulatorApp } from '@/test/support/createEmulatorApp';
import { createTestDevice } from './createTestDevice';
import { waitUntil } from './waitUntil';

const PASSWORD = 'test-password';
const COLLECTION_COUNT = 2;

// The SDK logs each denied write, and these tests cause them deliberately.
setLogLevel('silent');

/** Adds `areListenersCurrent` to `database`. */
function observeListeners(database) {
  const currentListeners = new Set();

  function subscribeToCollection(uid, collectionName, options) {
    const unsubscribe = database.subscribeToCollection(uid, collectionName, {
      ...options,
      onSnapshot(snapshot) {
        if (snapshot.isCurrent) currentListeners.add(options);
        else currentListeners.delete(options);
        options.onSnapshot(snapshot);
      },
    });
    return () => {
      currentListeners.delete(options);
      unsubscribe();
    };
  }

  const areListenersCurrent = () => currentListeners.size === COLLECTION_COUNT;
  return { ...database, subscribeToCollection, areListenersCurrent };
}

export async function createEmulatorAccount() {
  const email = `${randomUUID()}@example.com`;
  const apps = [createEmulatorApp()];
  const engines = [];
  const { user } = await createUserWithEmailAndPassword(apps[0].auth, email, PASSWORD);
  const { uid } = user;

  /** The real adapter on a new Firebase app, with the memory database's network controls. */
  async function connectDatabase() {
    const app = createEmulatorApp();
    apps.push(app);
    await signInWithEmailAndPassword(app.auth, email, PASSWORD);
    return {
      ...observeListeners(createDatabase(app.firestore)),
      goOffline: () => disableNetwork(app.firestore),
      goOnline: () => enableNetwork(app.firestore),
      signOut: () => signOut(app.auth),
    };
  }

  async function createDevice(options) {
    const device = await createTestDevice({ uid, database: await connectDatabase(), ...options });
    engines.push(device.engine);
    return device;
  }

  /** Waits for the listeners, because the emulator can miss a write while one is attaching. */
  async function startDevice(options) {
    const device = await createDevice(options);
    device.engine.startSync();
    await waitUntil(device.database.areListenersCurrent);
    await waitUntil(() => device.engine.getDownloadStatus() === 'ready');
    return device;
  }

  async function setDeletionMarker(deleteRequestedAt) {
    const { projectId } = apps[0].auth.app.options;
    const environment = await initializeTestEnvironment({ projectId });
    await environment.withSecurityRulesDisabled((context) =>
      context.firestore().doc(`users/${uid}`).set({ deleteRequestedAt }, { merge: true }),
    );
    await environment.cleanup();
  }

  async function closeAccount() {
    engines.forEach((engine) => engine.stopSync());
    await Promise.all(apps.map((app) => app.closeApp()));
  }

  return { uid, connectDatabase, createDevice, startDevice, setDeletionMarker, closeAccount };
}
