/**
 * Runs an Auth or Functions request with a timeout and turns its failure into a ServiceError.
 * The SDK's timeouts do not suffice: Auth's is fixed at 60 s, and a callable's starts only after
 * the ID token has been refreshed.
 */
import { ServiceError } from '@/domain/ServiceError';

const DEFAULT_TIMEOUT_MS = 20_000;

const REASONS_BY_CODE = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/weak-password': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDisabled',
  'auth/account-exists-with-different-credential': 'otherProvider',
  'auth/user-mismatch': 'userMismatch',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/user-token-expired': 'recentSignInRequired',
  'auth/network-request-failed': 'unreachable',
  'functions/resource-exhausted': 'tooManyRequests',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  // The SDK reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
};

/** A request that times out is not cancelled, so it can still take effect. */
export function callFirebase(sendRequest, timeoutMs = DEFAULT_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new ServiceError('unreachable')), timeoutMs);
  });
  return Promise.race([classifyFailure(sendRequest), timeout]).finally(() => clearTimeout(timer));
}

async function classifyFailure(sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    throw new ServiceError(REASONS_BY_CODE[error.code] ?? 'unknown', error);
  }
}
