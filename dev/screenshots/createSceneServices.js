/**
 * The services of one screenshot: a memory server and fake devices, so that a scene can show any
 * state without the emulators. `window.sceneActions` lets the script change that state.
 */
import { browserMap } from '@/dev/browser/browserMap';
import { browserPickers } from '@/dev/browser/browserPickers';
import { createDemoCampaigns } from '@/dev/demo/createDemoCampaigns';
import { ServiceError } from '@/domain/ServiceError';
import { getCampaignPath } from '@/sync/recordPaths';
import { createFakeDeviceServices } from '@/test/fakes/createFakeDeviceServices';
import { createMemoryBackend } from '@/test/fakes/createMemoryBackend';
import { createMemoryServer } from '@/test/fakes/createMemoryServer';
import { EXTREME_CAMPAIGNS } from './extremeCampaigns';

const USER = { uid: 'blogger', email: 'blogger@example.com', providerId: 'password' };

const ACCOUNTS = {
  demo: (language) => createDemoCampaigns(language),
  extreme: (language) => createDemoCampaigns(language, EXTREME_CAMPAIGNS),
  empty: () => [],
  signedOut: () => [],
};

function createSceneActions(services, server, campaigns) {
  const { auth, database, functions, network, notifications } = services;
  const waitForever = () => new Promise(() => {});
  const rejectAsUnreachable = () => Promise.reject(new ServiceError('unreachable'));

  return {
    goOffline() {
      database.goOffline();
      network.setOnline(false);
    },
    deleteOnOtherDevice() {
      const tombstone = { deletedAt: Date.now(), updatedAt: Date.now() };
      for (const { id } of campaigns) {
        server.createDatabase().writeDocument(USER.uid, getCampaignPath(id), tombstone);
      }
    },
    stallDownload: () => database.stopAnswering(),
    failDownload: () => database.goOffline(),
    failStorage: () => services.storage.failReads(),
    stallSignIn: () => (auth.signIn = waitForever),
    failSignIn: () => (auth.signIn = rejectAsUnreachable),
    expireSignIn: () => (auth.isSignInRecent = false),
    findEveryAddress: () => (functions.geocodeAddress = async () => ({ lat: 37.5, lng: 127 })),
    denyNotifications: () => notifications.setPermission('denied'),
    addExactAlarmSetting: () => (notifications.openExactAlarmSettings = waitForever),
    disableSms: () => (services.sms.isAvailable = false),
    removeMapsKey: () => (services.map = { ...browserMap, StoreMap: null }),
    copyText: (text) => services.clipboard.writeText(text),
  };
}

/** The screen benchmark passes `storedEntries` and reads `window.launchTime`. */
export function createSceneServices({ language, account, launchActions = [], storedEntries }) {
  const server = createMemoryServer();
  const campaigns = ACCOUNTS[account](language);
  server.seedCampaigns(USER.uid, campaigns);

  const services = {
    ...createFakeDeviceServices(language),
    ...createMemoryBackend(server, account === 'signedOut' ? null : USER),
    map: browserMap,
    pickers: browserPickers,
  };
  window.sceneActions = createSceneActions(services, server, campaigns);
  launchActions.forEach((name) => window.sceneActions[name]());
  if (storedEntries) services.storage.multiSet(storedEntries);
  window.launchTime = performance.now();
  return services;
}
