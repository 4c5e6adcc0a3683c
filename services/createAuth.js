/** Firebase Authentication behind plain values, so that no other layer holds an SDK object. */
import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  getIdToken,
  getIdTokenResult,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import { ServiceError } from '@/domain/ServiceError';
import { callFirebase } from './callFirebase';

/** An account with several providers reports the first. Apple is last: Android cannot use it. */
const PROVIDER_IDS = ['google.com', 'password', 'apple.com'];

/** Firebase allows five minutes; the remainder is for the steps that precede `deleteUser`. */
const MAX_SIGN_IN_AGE_SECONDS = 3 * 60;

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOKE_TOKEN_TIMEOUT_MS = 5_000;

export function createAuth(auth) {
  /** `currentUser` is null until the SDK has restored the stored session. */
  function callWithUser(sendRequest, timeoutMs) {
    return callFirebase(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) throw new ServiceError('recentSignInRequired');
      return sendRequest(auth.currentUser);
    }, timeoutMs);
  }

  return {
    subscribeToUser(listener) {
      return onAuthStateChanged(auth, (user) => listener(user && serializeUser(user)));
    },

    async signIn(credentials) {
      await callFirebase(() => signInWithCredential(auth, createCredential(credentials)));
    },

    async createAccount(email, password) {
      await callFirebase(() => createUserWithEmailAndPassword(auth, email, password));
    },

    /** Resolves for an unknown `email` too, so that it does not reveal who has an account. */
    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return callFirebase(() =>
        sendPasswordResetEmail(auth, email).catch((error) => {
          if (error.code !== 'auth/user-not-found') throw error;
        }),
      );
    },

    /** Compares two server times in a fresh ID token, because the device clock can be wrong. */
    async hasRecentSignIn() {
      const { claims } = await callWithUser((user) => getIdTokenResult(user, true));
      return claims.iat - claims.auth_time < MAX_SIGN_IN_AGE_SECONDS;
    },

    async reauthenticateUser(credentials) {
      await callWithUser((user) =>
        reauthenticateWithCredential(user, createCredential(credentials)),
      );
    },

    /**
     * The SDK's `revokeAccessToken` cannot send an authorization code, so this calls the REST API.
     * The request always goes to Google, whichever host `auth` is connected to.
     */
    revokeAppleToken(authorizationCode) {
      return callWithUser(async (user) => {
        const response = await fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({
            providerId: 'apple.com',
            tokenType: 'CODE',
            token: authorizationCode,
            idToken: await getIdToken(user),
          }),
        });
        if (!response.ok) throw new Error(`accounts:revokeToken returned HTTP ${response.status}`);
      }, REVOKE_TOKEN_TIMEOUT_MS);
    },

    signOut: () => callFirebase(() => signOut(auth)),

    deleteUser: () => callWithUser(deleteUser),
  };
}

function createCredential({ providerId, email, password, idToken, rawNonce }) {
  return providerId === 'password'
    ? EmailAuthProvider.credential(email, password)
    : new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

function serializeUser({ uid, email, providerData }) {
  const linkedProviderIds = providerData.map((provider) => provider.providerId);
  return { uid, email, providerId: PROVIDER_IDS.find((id) => linkedProviderIds.includes(id)) };
}
