/** One device's Auth, Firestore and Functions adapters on a memory server. A uid is its email. */
import { ServiceError } from '@/domain/ServiceError';
import { createEmitter } from './createEmitter';

export const FAKE_PASSWORD = 'correct-password';

function createFakeAuth(initialUser) {
  const userEvents = createEmitter();

  function setUser(user) {
    auth.user = user;
    userEvents.emitEvent(user);
  }

  async function checkCredentials({ providerId, password }) {
    if (providerId === 'password' && password !== FAKE_PASSWORD) {
      throw new ServiceError('invalidCredentials');
    }
  }

  const auth = {
    subscribeToUser(listener) {
      listener(auth.user);
      return userEvents.addListener(listener);
    },
    async signIn({ providerId, email, password }) {
      await checkCredentials({ providerId, password });
      setUser({ uid: email, email, providerId });
    },
    createAccount: async (email) => setUser({ uid: email, email, providerId: 'password' }),
    sendPasswordReset: async () => {},
    hasRecentSignIn: async () => auth.isSignInRecent,
    reauthenticateUser: checkCredentials,
    revokeAppleToken: async () => {},
    signOut: async () => setUser(null),
    deleteUser: async () => setUser(null),

    user: initialUser,
    isSignInRecent: true,
  };
  return auth;
}

export function createMemoryBackend(server, initialUser) {
  const auth = createFakeAuth(initialUser);
  const functions = {
    geocodeAddress: async (address) => functions.locations[address] ?? null,
    requestAccountDeletion: async () => server.markAccountDeleted(auth.user.uid),

    /** The geocoder's result per address. */
    locations: {},
  };
  return { auth, functions, database: server.createDatabase() };
}
