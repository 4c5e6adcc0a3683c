/** The callable Cloud Functions, each with a timeout that suits the screen waiting for it. */
import { httpsCallable } from 'firebase/functions';
import { callFirebase } from './callFirebase';

const GEOCODE_TIMEOUT_MS = 12_000;
const DELETION_TIMEOUT_MS = 30_000;

export function createFunctions(functions) {
  async function callFunction(name, data, timeout) {
    const callable = httpsCallable(functions, name, { timeout });
    const result = await callFirebase(() => callable(data), timeout);
    return result.data;
  }

  return {
    /** Resolves `{ lat, lng, isApproximate }`, or null when `address` is not found. */
    geocodeAddress: (address) => callFunction('geocodeAddress', { address }, GEOCODE_TIMEOUT_MS),
    requestAccountDeletion: () => callFunction('requestAccountDeletion', null, DELETION_TIMEOUT_MS),
  };
}
