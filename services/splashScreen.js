/** Keeps the native splash screen up until the app can draw its first screen. */
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// This must run before the first render, which would hide the splash screen.
preventAutoHideAsync();

export const splashScreen = {
  hideSplash: () => hide(),
};
