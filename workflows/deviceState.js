/** What the device stores about the signed-in user besides the synced records. */
import { z } from 'zod';

const LAST_USER_KEY = 'device/v1/lastUser';
const REMINDER_OFFERED_KEY = 'device/v1/reminderOffered';

const userSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  providerId: z.string(),
});

/** A corrupt value reads as no user. Auth then reports the user, and the value is rewritten. */
export async function readLastUser(storage) {
  const text = await storage.getItem(LAST_USER_KEY);
  try {
    return userSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function writeLastUser(storage, user) {
  return storage.setItem(LAST_USER_KEY, JSON.stringify(user));
}

/** Resolves true only the first time that it is called for the signed-in user. */
export async function claimReminderOffer(storage) {
  if (await storage.getItem(REMINDER_OFFERED_KEY)) return false;
  await storage.setItem(REMINDER_OFFERED_KEY, 'true');
  return true;
}

export function removeDeviceState(storage) {
  return storage.multiRemove([REMINDER_OFFERED_KEY, LAST_USER_KEY]);
}
