/** What the Auth emulator cannot show. createAuth.emulator.test.js covers the rest. */
import * as firebaseAuth from 'firebase/auth';
import { createAuth } from '@/services/createAuth';
import { createSdkError } from './createSdkError';

jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  deleteUser: jest.fn(),
  getIdToken: jest.fn(async () => 'firebase-id-token'),
  getIdTokenResult: jest.fn(),
  onAuthStateChanged: jest.fn(),
  sendPasswordResetEmail: jest.fn(async () => {}),
  signInWithCredential: jest.fn(),
}));

const currentUser = { uid: 'user-1', email: 'mina@example.com' };
const sdkAuth = { currentUser, config: { apiKey: 'api-key' }, authStateReady: async () => {} };
const auth = createAuth(sdkAuth);

test('signIn passes the Apple ID token with the raw nonce', async () => {
  await auth.signIn({ providerId: 'apple.com', idToken: 'apple-token', rawNonce: 'raw-nonce' });

  const [authArgument, credential] = firebaseAuth.signInWithCredential.mock.lastCall;
  expect(authArgument).toBe(sdkAuth);
  expect(credential.toJSON()).toMatchObject({
    providerId: 'apple.com',
    idToken: 'apple-token',
    nonce: 'raw-nonce',
  });
});

test('an account linked to Apple and Google reports Google, which works on both platforms', () => {
  const listener = jest.fn();
  auth.subscribeToUser(listener);
  const [, emitUser] = firebaseAuth.onAuthStateChanged.mock.lastCall;

  const providerData = [{ providerId: 'apple.com' }, { providerId: 'google.com' }];
  emitUser({ ...currentUser, providerData });

  expect(listener).toHaveBeenCalledWith({ ...currentUser, providerId: 'google.com' });
});

test('sendPasswordReset requests the email in the given language', async () => {
  await auth.sendPasswordReset('mina@example.com', 'ko');

  expect(firebaseAuth.sendPasswordResetEmail).toHaveBeenCalledWith(
    expect.objectContaining({ languageCode: 'ko' }),
    'mina@example.com',
  );
});

test.each([
  [179, true],
  [180, false],
])('hasRecentSignIn %i seconds after sign-in is %s', async (ageSeconds, expected) => {
  const claims = { auth_time: 1000, iat: 1000 + ageSeconds };
  firebaseAuth.getIdTokenResult.mockResolvedValue({ claims });

  expect(await auth.hasRecentSignIn()).toBe(expected);
  expect(firebaseAuth.getIdTokenResult).toHaveBeenLastCalledWith(currentUser, true);
});

test('deleteUser on an old session rejects with recentSignInRequired', async () => {
  firebaseAuth.deleteUser.mockRejectedValue(createSdkError('auth/requires-recent-login'));

  await expect(auth.deleteUser()).rejects.toMatchObject({ reason: 'recentSignInRequired' });
});

describe('revokeAppleToken', () => {
  const fetchMock = jest.fn();
  beforeAll(() => {
    globalThis.fetch = fetchMock;
  });
  afterEach(() => jest.useRealTimers());

  test('posts the authorization code with the ID token', async () => {
    fetchMock.mockResolvedValue({ ok: true });

    await auth.revokeAppleToken('apple-code');

    const [url, { method, body }] = fetchMock.mock.lastCall;
    expect(url).toBe('https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=api-key');
    expect(method).toBe('POST');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'firebase-id-token',
    });
  });

  test('rejects when the server refuses', async () => {
    fetchMock.mockResolvedValue({ ok: false, status: 400 });

    await expect(auth.revokeAppleToken('apple-code')).rejects.toMatchObject({ reason: 'unknown' });
  });

  test('times out after 5 seconds', async () => {
    jest.useFakeTimers();
    fetchMock.mockReturnValue(new Promise(() => {}));

    const reason = auth.revokeAppleToken('apple-code').catch((error) => error.reason);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await reason).toBe('unreachable');
  });
});
