/** Hands a URL to another app, or opens this app's page in the system settings. */
import { openSettings, openURL } from 'expo-linking';

export const linking = {
  /** Rejects when no app handles `url`. Unlike `canOpenURL`, it needs no declared scheme. */
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};
