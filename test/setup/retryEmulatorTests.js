/**
 * The Firestore emulator occasionally misses a write or corrupts a listener's frame
 * (https://github.com/firebase/firebase-tools/issues/8654), so only emulator tests are retried.
 */
const EMULATOR_TEST_PATH = /test[\\/](acceptance|rules)[\\/]|\.emulator\.test\./;

if (EMULATOR_TEST_PATH.test(expect.getState().testPath)) {
  jest.retryTimes(2, { logErrorsBeforeRetry: true });
}
