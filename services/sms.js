/** Opens the system's SMS composer. Android does not report whether the user sent the message. */
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

let pendingResult = null;

export const sms = {
  /**
   * Resolves true when the composer closes, or false when the device cannot text. Calls made
   * meanwhile share that result, because iOS rejects a second composer.
   */
  openComposer(phone, message) {
    pendingResult ??= presentComposer(phone, message).finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  },
};

async function presentComposer(phone, message) {
  try {
    if (!(await isAvailableAsync())) return false;
    await sendSMSAsync([phone], message);
    return true;
  } catch {
    // Android has telephony hardware but no SMS app, or iOS failed to send.
    return false;
  }
}
