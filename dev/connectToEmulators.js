/** Connects a Firebase app to the local emulators. The dev entry, the seed and tests share this. */
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/constants/firebase';
import { emulators } from '@/firebase.json';

/** Each distinct `appName` acts as a separate device. */
export function connectToEmulators({ host = '127.0.0.1', appName, persistence } = {}) {
  const app = initializeApp({ projectId: 'demo-postdue', apiKey: 'demo-api-key' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, emulators.functions.port);

  async function closeApp() {
    await terminate(firestore);
    await deleteApp(app);
  }

  return { auth, firestore, functions, closeApp };
}
