/**
 * A failure that an adapter has classified, so that no other layer reads an SDK's error codes.
 * `reason` is a key under `errors` in the locales.
 */
export class ServiceError extends Error {
  constructor(reason, cause) {
    super(`Service call failed with reason "${reason}"`, { cause });
    this.name = 'ServiceError';
    this.reason = reason;
  }
}

/** The locale key of the message that tells the user about `error`, which can be any error. */
export function getErrorKey(error) {
  return `errors.${error instanceof ServiceError ? error.reason : 'unknown'}`;
}
