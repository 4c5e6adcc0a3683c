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
