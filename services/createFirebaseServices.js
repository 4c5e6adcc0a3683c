/**
 * The Firebase adapters for the given SDK instances. Nothing here imports a native module, so every
 * entry point can use it.
 */
import { createAuth } from './createAuth';
import { createDatabase } from './createDatabase';
import { createFunctions } from './createFunctions';

export function createFirebaseServices({ auth, firestore, functions }) {
  return {
    auth: createAuth(auth),
    database: createDatabase(firestore),
    functions: createFunctions(functions),
  };
}
