/**
 * Fakes of the device adapters, apart from the map and the pickers. In each, the members after the
 * blank line are controls and records that the real adapter does not have.
 */
import { createEmitter } from './createEmitter';
import { createFakeNotifications } from './createFakeNotifications';
import { createMemoryStorage } from './createMemoryStorage';

function createFakeDevice(language) {
  const foregroundEvents = createEmitter();
  const backPresses = createEmitter();
  const device = {
    getLanguage: () => language,
    getTimeZone: () => device.timeZone,
    createId: () => crypto.randomUUID(),
    subscribeToForeground: foregroundEvents.addListener,
    subscribeToBackButton: backPresses.addListener,
    reloadApp: async () => (device.reloadCount += 1),

    timeZone: 'Asia/Seoul',
    reloadCount: 0,
    enterForeground: foregroundEvents.emitEvent,
    pressBackButton: backPresses.emitEvent,
  };
  return device;
}

function createFakeNetwork() {
  const statusEvents = createEmitter();
  let isOnline = true;
  return {
    subscribeToStatus(listener) {
      listener(isOnline);
      return statusEvents.addListener(listener);
    },
    refreshStatus: async () => {},

    setOnline(value) {
      isOnline = value;
      statusEvents.emitEvent(isOnline);
    },
  };
}

export function createFakeDeviceServices(language = 'en') {
  const sms = {
    async openComposer(phone, message) {
      if (sms.isAvailable) sms.composedMessages.push({ phone, message });
      return sms.isAvailable;
    },

    isAvailable: true,
    composedMessages: [],
  };
  const linking = {
    async openUrl(url) {
      if (!linking.schemes.includes(url.split(':')[0])) throw new Error(`No handler for ${url}`);
      linking.openedUrls.push(url);
    },
    openSettings: async () => linking.openedUrls.push('app-settings:'),

    schemes: ['http', 'https', 'tel'],
    openedUrls: [],
  };
  const clipboard = {
    readText: async () => clipboard.text,
    writeText: async (text) => (clipboard.text = text),

    text: '',
  };
  const sharing = {
    shareCsv: async (fileName, text) => sharing.files.push({ fileName, text }),
    removeSharedFiles: async () => (sharing.files = []),

    files: [],
  };
  const crashReporter = {
    recordError: (error) => crashReporter.errors.push(error),

    errors: [],
  };
  const socialSignIn = {
    providerIds: ['apple.com', 'google.com'],
    requestCredentials: async () => socialSignIn.credentials,

    /** Null stands for a cancelled sign-in. */
    credentials: null,
  };

  return {
    ...createFakeNotifications(),
    clipboard,
    crashReporter,
    linking,
    sharing,
    sms,
    socialSignIn,
    device: createFakeDevice(language),
    network: createFakeNetwork(),
    storage: createMemoryStorage(),
    haptics: { playTick: () => {} },
    splashScreen: { hideSplash: () => {} },
    operator: { name: 'Example Inc.', email: 'privacy@example.com' },
  };
}
