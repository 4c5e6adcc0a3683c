/** Haptic feedback for a changed selection, such as a ticked progress step. */
import { selectionAsync } from 'expo-haptics';

export const haptics = {
  playTick: () => selectionAsync(),
};
