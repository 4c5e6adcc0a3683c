/** The operating system's language, time zone, random ids and app events. */
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';

const LANGUAGES = ['ko', 'en'];

export const device = {
  /** The first of the user's preferred languages that the app supports. */
  getLanguage() {
    const preferredLanguages = getLocales().map((locale) => locale.languageCode);
    return preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? 'en';
  },

  /** Read natively, because Hermes caches the zone until the app restarts. */
  getTimeZone: () => getCalendars()[0].timeZone,

  createId: () => randomUUID(),

  reloadApp: () => reloadAppAsync(),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  /** Android's back button or gesture. `handler` returns true when it has handled the event. */
  subscribeToBackButton(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};
