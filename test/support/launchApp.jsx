/** Renders the real App on a memory server, under fake timers that start on 2027-03-10. */
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { getCampaignPath, SETTINGS_PATH } from '@/sync/recordPaths';
import { createFakeDeviceServices } from '@/test/fakes/createFakeDeviceServices';
import { createMemoryBackend } from '@/test/fakes/createMemoryBackend';
import { createMemoryServer } from '@/test/fakes/createMemoryServer';
import { fakeNativeViews } from '@/test/fakes/fakeNativeViews';
import { buildCampaign, parseInstant } from './buildCampaign';
import { openDetail } from './userActions';

export const USER = { uid: 'mina@example.com', email: 'mina@example.com', providerId: 'password' };

beforeEach(() => {
  jest.useFakeTimers({ now: parseInstant('2027-03-10T08:00') });
});

/** The default is long enough for two of the sync engine's batches. */
export function advanceTime(milliseconds = 550) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs something that happens outside the app, and lets the app react to it. */
export async function simulateEvent(triggerEvent) {
  await act(async () => triggerEvent());
  await advanceTime();
}

async function renderApp(services) {
  render(<App services={services} />);
  // React commits at the end of each `act`: once for the fonts, then once for the session.
  await advanceTime();
  await advanceTime();
}

/** `campaigns` are partial records for the server. `changeServices` runs before the launch. */
export async function launchApp(options = {}) {
  const { campaigns = [], settings, user = USER, language, changeServices } = options;
  const server = createMemoryServer();
  server.seedCampaigns(USER.uid, campaigns.map(buildCampaign));
  if (settings) server.seedSettings(USER.uid, settings);

  const services = {
    ...createFakeDeviceServices(language),
    ...createMemoryBackend(server, user),
    ...fakeNativeViews,
  };
  changeServices?.(services);
  await renderApp(services);

  async function getServerCampaigns() {
    await advanceTime();
    const documents = server.getDocuments(USER.uid);
    return documents.map(({ fields }) => fields).filter((fields) => fields.title !== undefined);
  }

  /** `buildVersion` receives the account's first campaign and returns the document to write. */
  async function writeOnOtherDevice(buildVersion) {
    const [campaign] = await getServerCampaigns();
    const fields = { ...buildVersion(campaign), updatedAt: Date.now() };
    await simulateEvent(() =>
      server.createDatabase().writeDocument(USER.uid, getCampaignPath(campaign.id), fields),
    );
  }

  return {
    ...services,
    server,
    getServerCampaigns,
    getServerSettings: () => server.getDocument(USER.uid, SETTINGS_PATH),
    editOnOtherDevice: (changes) => writeOnOtherDevice((campaign) => ({ ...campaign, ...changes })),
    deleteOnOtherDevice: () => writeOnOtherDevice(() => ({ deletedAt: Date.now() })),
    goOffline: () =>
      simulateEvent(() => {
        services.database.goOffline();
        services.network.setOnline(false);
      }),
    async restartApp() {
      screen.unmount();
      await renderApp(services);
    },
  };
}

/** Launches an account with the one partial `campaign` and opens its Detail screen. */
export async function launchDetail(campaign, options) {
  const app = await launchApp({ campaigns: [campaign], ...options });
  await openDetail(campaign.title);
  return app;
}
