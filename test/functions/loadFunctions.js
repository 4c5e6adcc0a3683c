/** Loads the functions and their Admin SDK clients into the test, on the emulators' `projectId`. */
export function loadFunctions(projectId) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('This test requires the Auth and Firestore emulators. Run "npm test".');
  }
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });
  const admin = require('@/functions/admin');
  afterAll(() => admin.firestore.terminate());
  return { ...admin, functions: require('@/functions') };
}
