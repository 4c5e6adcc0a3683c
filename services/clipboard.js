/** Plain text on the system clipboard. */
import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves an empty string when there is no text or the user refuses the iOS paste prompt. */
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};
