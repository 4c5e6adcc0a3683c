/**
 * Gets an ID token from the native Apple or Google sign-in, because the Firebase SDK has no popup or
 * redirect flow on React Native.
 */
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { Platform } from 'react-native';
import { ServiceError } from '@/domain/ServiceError';

const APPLE_CANCELLED_CODE = 'ERR_REQUEST_CANCELED';

/** `CommonStatusCodes.NETWORK_ERROR` of Google Play services. */
const GOOGLE_NETWORK_ERROR_CODE = '7';

export function createSocialSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    providerIds: Platform.OS === 'ios' ? ['apple.com', 'google.com'] : ['google.com'],

    /** Resolves the credentials for `auth.signIn`, or null when the user cancels. */
    async requestCredentials(providerId) {
      const requestTokens = providerId === 'apple.com' ? requestAppleTokens : requestGoogleTokens;
      try {
        const tokens = await requestTokens();
        return tokens && { providerId, ...tokens };
      } catch (error) {
        if (error.code === APPLE_CANCELLED_CODE) return null;
        const reason = error.code === GOOGLE_NETWORK_ERROR_CODE ? 'unreachable' : 'unknown';
        throw new ServiceError(reason, error);
      }
    },
  };
}

/** Apple puts the nonce's hash in the token, and Firebase checks it against `rawNonce`. */
async function requestAppleTokens() {
  const rawNonce = Crypto.randomUUID();
  const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
    requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    nonce: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  return { idToken: identityToken, rawNonce, authorizationCode };
}

async function requestGoogleTokens() {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase keeps the session. A remaining Google session would skip the next account chooser.
  await GoogleSignin.signOut();
  return { idToken: response.data.idToken };
}
