/**
 * Crashlytics, with every JavaScript error redacted first so that no campaign text reaches a
 * report. Importing this module installs the global handlers.
 */
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { redactError } from './redactError';

const crashlytics = getCrashlytics();

export const crashReporter = {
  recordError: (error) => recordError(crashlytics, redactError(error)),
};

// `getCrashlytics` has installed a handler that reports an uncaught error's message and then passes
// the error to React Native, whose native crash quotes the message again.
const handleUncaughtError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

// The package's rejection handler observes only the `promise` polyfill, which Hermes does not use.
globalThis.HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id, error) => crashReporter.recordError(error),
});
