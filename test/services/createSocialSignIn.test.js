import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createSocialSignIn } from '@/services/createSocialSignIn';
import { createSdkError } from './createSdkError';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'google-token' } })),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(async () => ({ identityToken: 'apple-token', authorizationCode: 'code' })),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));

const CLIENT_IDS = { webClientId: 'web-client-id', iosClientId: 'ios-client-id' };

function requestCredentials(providerId) {
  return createSocialSignIn(CLIENT_IDS).requestCredentials(providerId);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', ['google.com']],
  ['ios', ['apple.com', 'google.com']],
])('%s offers %j', (platformName, expectedProviderIds) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  expect(createSocialSignIn(CLIENT_IDS).providerIds).toEqual(expectedProviderIds);
});

describe('Google', () => {
  test('is configured with both client ids', () => {
    createSocialSignIn(CLIENT_IDS);

    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
  });

  test('resolves the ID token', async () => {
    expect(await requestCredentials('google.com')).toEqual({
      providerId: 'google.com',
      idToken: 'google-token',
    });
  });

  test('ends its own session, so that the next request shows the account chooser', async () => {
    await requestCredentials('google.com');

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('resolves null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await requestCredentials('google.com')).toBeNull();
  });

  test.each([
    ['7', 'unreachable'],
    ['10', 'unknown'],
  ])('rejects the status code %s with the reason %s', async (code, reason) => {
    GoogleSignin.signIn.mockRejectedValueOnce(createSdkError(code));

    await expect(requestCredentials('google.com')).rejects.toMatchObject({ reason });
  });
});

describe('Apple', () => {
  test('receives the hashed nonce and only the email scope', async () => {
    await requestCredentials('apple.com');

    expect(signInAsync).toHaveBeenCalledWith({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: 'SHA-256(raw-nonce)',
    });
  });

  test('resolves the ID token, the raw nonce and the authorization code', async () => {
    expect(await requestCredentials('apple.com')).toEqual({
      providerId: 'apple.com',
      idToken: 'apple-token',
      rawNonce: 'raw-nonce',
      authorizationCode: 'code',
    });
  });

  test('resolves null when the user cancels', async () => {
    signInAsync.mockRejectedValueOnce(createSdkError('ERR_REQUEST_CANCELED'));

    expect(await requestCredentials('apple.com')).toBeNull();
  });
});
