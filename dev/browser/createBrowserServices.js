/** The browser preview's services: the adapters that work in a browser, and stand-ins for the rest. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createEmulatorServices } from '@/dev/createEmulatorServices';
import { clipboard } from '@/services/clipboard';
import { device } from '@/services/device';
import { network } from '@/services/network';
import { createFakeDeviceServices } from '@/test/fakes/createFakeDeviceServices';
import { browserMap } from './browserMap';
import { browserPickers } from './browserPickers';

const sms = {
  async openComposer(phone, message) {
    window.alert(`${phone}\n\n${message}`);
    return true;
  },
};

const linking = {
  async openUrl(url) {
    if (!/^(https?|tel):/.test(url)) throw new Error(`The browser has no handler for ${url}`);
    window.open(url);
  },
  openSettings: async () => window.alert('A phone opens its system settings here.'),
};

const sharing = {
  async shareCsv(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  removeSharedFiles: async () => {},
};

export function createBrowserServices() {
  const fakes = createFakeDeviceServices();
  return {
    ...fakes,
    ...createEmulatorServices({
      persistence: browserLocalPersistence,
      providerIds: fakes.socialSignIn.providerIds,
    }),
    clipboard,
    linking,
    network,
    sharing,
    sms,
    device: { ...device, subscribeToBackButton: fakes.device.subscribeToBackButton },
    map: browserMap,
    pickers: browserPickers,
    storage: AsyncStorage,
  };
}
