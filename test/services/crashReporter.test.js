import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = { app: 'default' };
const handleErrorInCrashlytics = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

const error = new TypeError('Invalid title "성수 파스타"');
const redactedError = expect.objectContaining({ message: 'TypeError' });

let crashReporter;

beforeAll(() => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  // The package installs its global handler when the instance is created.
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(handleErrorInCrashlytics);
    return crashlytics;
  });
  ({ crashReporter } = require('@/services/crashReporter'));
});

beforeEach(() => recordError.mockClear());

test('recordError sends the redacted error', () => {
  crashReporter.recordError(error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, redactedError);
});

test("an uncaught error is redacted before it reaches the package's handler", () => {
  ErrorUtils.reportFatalError(error);

  expect(handleErrorInCrashlytics.mock.calls).toEqual([[redactedError, true]]);
});

test('an unhandled rejection is recorded redacted', () => {
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(0, error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, redactedError);
});
