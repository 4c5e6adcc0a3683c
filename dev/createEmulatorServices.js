/** The real Firebase adapters on the emulators, and stand-ins for what needs a real project. */
import { createFirebaseServices } from '@/services/createFirebaseServices';
import { connectToEmulators } from './connectToEmulators';

/** The Auth emulator accepts unsigned JSON claims as a provider's ID token. */
async function requestCredentials(providerId) {
  const email = `demo-${providerId.replace('.com', '')}@example.com`;
  return { providerId, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
}

export function createEmulatorServices({ host, persistence, providerIds }) {
  return {
    ...createFirebaseServices(connectToEmulators({ host, persistence })),
    socialSignIn: { providerIds, requestCredentials },
    crashReporter: { recordError: (error) => console.error(error) },
    operator: { name: 'Example Inc.', email: 'privacy@example.com' },
  };
}
