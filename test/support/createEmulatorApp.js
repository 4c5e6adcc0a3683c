/** A separate Firebase app on the local emulators. Each one acts as one device. */
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/constants/firebase';
import { emulators } from '@/firebase.json';

const HOST = '127.0.0.1';

export function createEmulatorApp() {
  const app = initializeApp({ projectId: 'demo-postdue', apiKey: 'demo-api-key' }, randomUUID());

  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${HOST}:${emulators.auth.port}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, emulators.firestore.port);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, HOST, emulators.functions.port);

  async function closeApp() {
    await terminate(firestore);
    await deleteApp(app);
  }

  return { auth, firestore, functions, closeApp };
}
