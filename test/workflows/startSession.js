/** Runs the real session manager on fakes, without React, under timers that start on 2027-03-10. */
import { createI18n } from '@/locales/createI18n';
import { createFakeDeviceServices } from '@/test/fakes/createFakeDeviceServices';
import { createMemoryBackend } from '@/test/fakes/createMemoryBackend';
import { createMemoryServer } from '@/test/fakes/createMemoryServer';
import { buildCampaign, parseInstant } from '@/test/support/buildCampaign';
import { createSessionManager } from '@/workflows/createSessionManager';

export const USER = { uid: 'mina', email: 'mina@example.com', providerId: 'password' };
export const CAMPAIGN = buildCampaign({ deadline: '2027-03-10' });

beforeEach(() => {
  jest.useFakeTimers({ now: parseInstant('2027-03-10T08:00') });
});

/** Long enough for two of the sync engine's batches. */
export function flushAsyncWork() {
  return jest.advanceTimersByTimeAsync(550);
}

/** The account holds CAMPAIGN. `prepareLaunch` receives the services and the server. */
export async function startSession({ settings, prepareLaunch } = {}) {
  const server = createMemoryServer();
  server.seedCampaigns(USER.uid, [CAMPAIGN]);
  if (settings) server.seedSettings(USER.uid, settings);
  const services = { ...createFakeDeviceServices(), ...createMemoryBackend(server, USER) };
  const app = { ...services, server, session: undefined };
  prepareLaunch?.(app);

  app.manager = createSessionManager({
    services,
    t: createI18n('en').t,
    onSessionChange: (session) => (app.session = session),
    onWriteRefused: () => {},
    onForcedSignOut: () => {},
    onAccountDeleted: () => {},
    onFatalError: services.crashReporter.recordError,
  });
  app.stopManager = app.manager.startManager();
  await flushAsyncWork();
  return app;
}
