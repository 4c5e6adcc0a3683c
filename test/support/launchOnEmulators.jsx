/** Renders the real App and the real Firebase adapters on the emulators. Today is 2027-03-10. */
import { randomUUID } from 'node:crypto';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { App } from '@/app/App';
import { createFirebaseServices } from '@/services/createFirebaseServices';
import { createFakeDeviceServices } from '@/test/fakes/createFakeDeviceServices';
import { fakeNativeViews } from '@/test/fakes/fakeNativeViews';
import { parseInstant } from './buildCampaign';
import { createEmulatorApp } from './createEmulatorApp';
import {
  fillNewCampaign,
  pickValue,
  pressButton,
  pressLabel,
  saveForm,
  typeText,
} from './userActions';

export const PASSWORD = 'acceptance-password';

/** The SDKs need real timers, so only Date is faked. */
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

const openApps = [];

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  const now = parseInstant('2027-03-10T10:00');
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: REAL_TIMER_APIS });
  // Server events arrive at any time, so React must not expect each update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await Promise.all(openApps.splice(0).map((app) => app.closeApp()));
  jest.useRealTimers();
});

/** Launches the app on a new device, signed out. */
export function launchDevice() {
  const firebaseApp = createEmulatorApp();
  openApps.push(firebaseApp);
  const services = {
    ...createFakeDeviceServices(),
    ...createFirebaseServices(firebaseApp),
    ...fakeNativeViews,
  };
  render(<App services={services} />);

  return {
    ...services,
    async setAirplaneMode(isEnabled) {
      await (isEnabled ? disableNetwork : enableNetwork)(firebaseApp.firestore);
      await act(async () => services.network.setOnline(!isEnabled));
    },
    async setDeviceDate(day) {
      jest.setSystemTime(parseInstant(`${day}T10:00`));
      await act(async () => services.device.enterForeground());
    },
  };
}

export async function launchWithNewAccount() {
  const device = launchDevice();
  const email = `${randomUUID()}@example.com`;
  await pressButton('Create account');
  await typeText('Email', email);
  await typeText('Password', PASSWORD);
  await pressLabel('Create account');
  await screen.findByText('No deadlines this month.');
  return { ...device, email };
}

/** Adds a campaign through the form. `texts` maps a field's label to the text to type. */
export async function addCampaign({ title, deadline, category, texts = {} } = {}) {
  await fillNewCampaign({ title, deadline });
  if (category) await pickValue('Category', category);
  for (const [label, text] of Object.entries(texts)) await typeText(label, text);
  await saveForm();
  if (screen.queryByLabelText('Not now')) await pressLabel('Not now');
}

export async function waitUntilSynced() {
  await pressLabel('Settings');
  await screen.findByText('All changes synced');
}
