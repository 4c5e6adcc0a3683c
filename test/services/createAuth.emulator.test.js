/** The Auth adapter on the real SDK, against the Auth emulator. */
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { createAuth } from '@/services/createAuth';

const PASSWORD = 'correct-password';

let app;
let auth;
let email;

beforeEach(async () => {
  app = initializeApp({ apiKey: 'demo-api-key', projectId: 'demo-postdue' }, randomUUID());
  const sdkAuth = initializeAuth(app);
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST ?? '127.0.0.1:9099';
  connectAuthEmulator(sdkAuth, `http://${host}`, { disableWarnings: true });
  auth = createAuth(sdkAuth);
  email = createEmail();
  await auth.createAccount(email, PASSWORD);
});

afterEach(() => deleteApp(app));

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function createPasswordCredentials(overrides) {
  return { providerId: 'password', email, password: PASSWORD, ...overrides };
}

function getCurrentUser() {
  return new Promise((resolve) => {
    const unsubscribe = auth.subscribeToUser((user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

test('createAccount signs the new user in', async () => {
  expect(await getCurrentUser()).toEqual({
    uid: expect.any(String),
    email,
    providerId: 'password',
  });
});

test.each([
  ['emailInUse', () => [email, PASSWORD]],
  ['invalidEmail', () => ['not-an-email', PASSWORD]],
  ['weakPassword', () => [createEmail(), '12345']],
])('createAccount rejects with %s', async (reason, getArguments) => {
  await expect(auth.createAccount(...getArguments())).rejects.toMatchObject({ reason });
});

test('signOut reports a null user', async () => {
  await auth.signOut();

  expect(await getCurrentUser()).toBeNull();
});

test('signIn with a password restores the same user', async () => {
  const expectedUser = await getCurrentUser();
  await auth.signOut();

  await auth.signIn(createPasswordCredentials());

  expect(await getCurrentUser()).toEqual(expectedUser);
});

test.each([{ password: 'wrong-password' }, { email: 'unknown@example.com' }])(
  'signIn with %j rejects with invalidCredentials',
  async (overrides) => {
    const result = auth.signIn(createPasswordCredentials(overrides));

    await expect(result).rejects.toMatchObject({ reason: 'invalidCredentials' });
  },
);

test.each(['google.com', 'apple.com'])('signIn accepts an ID token of %s', async (providerId) => {
  const claims = { sub: randomUUID(), email: createEmail(), email_verified: true };

  await auth.signIn({ providerId, idToken: JSON.stringify(claims) });

  expect(await getCurrentUser()).toMatchObject({ email: claims.email, providerId });
});

test('sendPasswordReset resolves for an unknown email', async () => {
  await expect(auth.sendPasswordReset(createEmail(), 'ko')).resolves.toBeUndefined();
});

test('a new session counts as a recent sign-in', async () => {
  expect(await auth.hasRecentSignIn()).toBe(true);
});

test("reauthenticateUser accepts the user's own password", async () => {
  await expect(auth.reauthenticateUser(createPasswordCredentials())).resolves.toBeUndefined();
});

test("reauthenticateUser rejects another user's credentials with userMismatch", async () => {
  await auth.createAccount(createEmail(), PASSWORD);

  const result = auth.reauthenticateUser(createPasswordCredentials());

  await expect(result).rejects.toMatchObject({ reason: 'userMismatch' });
});

test('deleteUser removes the account', async () => {
  await auth.deleteUser();

  const result = auth.signIn(createPasswordCredentials());

  await expect(result).rejects.toMatchObject({ reason: 'invalidCredentials' });
});

test('deleteUser without a session rejects with recentSignInRequired', async () => {
  await auth.signOut();

  await expect(auth.deleteUser()).rejects.toMatchObject({ reason: 'recentSignInRequired' });
});
