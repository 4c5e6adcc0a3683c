import { CAMPAIGN, flushAsyncWork, startSession, USER } from './startSession';

const ENABLED = { settings: { reminderEnabled: true } };
const TODAYS_REMINDER = { time: new Date('2027-03-10T09:00'), body: '1 due today, 1 urgent' };

const denyPermission = ({ notifications }) => notifications.setPermission('denied');

async function getScheduled({ reminderScheduler }) {
  await flushAsyncWork();
  return reminderScheduler.scheduled;
}

test('neither prompts nor schedules while the reminder is off', async () => {
  const app = await startSession();
  expect(await getScheduled(app)).toEqual([]);
  expect(await app.notifications.isPermissionGranted()).toBe(false);
});

test('schedules again at start, since a force stop cancels alarms', async () => {
  const app = await startSession(ENABLED);
  app.stopManager();
  await app.reminderScheduler.cancelAll();
  app.database.goOffline();

  app.manager.startManager();

  expect(await getScheduled(app)).toEqual([TODAYS_REMINDER]);
});

test('drops the reminder of a campaign that was completed', async () => {
  const app = await startSession(ENABLED);
  await app.session.store.updateCampaign(CAMPAIGN.id, { postedAt: Date.now() });
  expect(await getScheduled(app)).toEqual([]);
});

test('cancels nothing for an edit that leaves the plan unchanged', async () => {
  const app = await startSession(ENABLED);
  jest.spyOn(app.reminderScheduler, 'cancelAll');
  await app.session.store.updateCampaign(CAMPAIGN.id, { notes: 'Edited' });
  await flushAsyncWork();
  expect(app.reminderScheduler.cancelAll).not.toHaveBeenCalled();
});

test('schedules an unchanged plan again on return to the foreground', async () => {
  const app = await startSession(ENABLED);
  await app.reminderScheduler.cancelAll();
  app.device.enterForeground();
  expect(await getScheduled(app)).toEqual([TODAYS_REMINDER]);
});

test('follows a time that another device set', async () => {
  const app = await startSession(ENABLED);
  app.server.seedSettings(USER.uid, { reminderEnabled: true, reminderTime: '20:30' });
  expect(await getScheduled(app)).toMatchObject([{ time: new Date('2027-03-10T20:30') }]);
});

test('cancels everything when the reminder is turned off', async () => {
  const app = await startSession(ENABLED);
  await app.session.reminders.setReminderEnabled(false);
  expect(await getScheduled(app)).toEqual([]);
});

test('schedules no duplicate when reschedules overlap', async () => {
  const app = await startSession(ENABLED);
  app.device.enterForeground();
  await app.session.store.updateCampaign(CAMPAIGN.id, { notes: 'Edited' });
  app.device.enterForeground();
  expect(await getScheduled(app)).toEqual([TODAYS_REMINDER]);
});

test('schedules the later days when one request is rejected', async () => {
  const app = await startSession(ENABLED);
  app.database.goOffline();
  jest.spyOn(app.reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Past date'));
  await app.session.store.updateCampaign(CAMPAIGN.id, { deadline: '2027-03-11' });
  expect(await getScheduled(app)).toMatchObject([{ time: new Date('2027-03-11T09:00') }]);
});

test('a denied permission leaves the synced setting on for other devices', async () => {
  const { session } = await startSession({ ...ENABLED, prepareLaunch: denyPermission });
  expect(session.reminders.isPermissionDenied()).toBe(true);
  expect(session.store.getSettings().reminderEnabled).toBe(true);
});

test('turns on once system settings grant the permission that enabling was denied', async () => {
  const app = await startSession({ prepareLaunch: denyPermission });
  await app.session.reminders.setReminderEnabled(true);

  app.notifications.setPermission('granted');
  app.device.enterForeground();

  expect(await getScheduled(app)).toEqual([TODAYS_REMINDER]);
});

test('notices a permission that was revoked in system settings', async () => {
  const app = await startSession(ENABLED);
  denyPermission(app);
  app.device.enterForeground();
  await flushAsyncWork();
  expect(app.session.reminders.isPermissionDenied()).toBe(true);
});

test('leaves nothing scheduled when a sign-out overlaps a reschedule', async () => {
  const app = await startSession(ENABLED);
  app.device.enterForeground();
  await app.auth.signOut();
  expect(await getScheduled(app)).toEqual([]);
});

describe("on return to the foreground after today's time", () => {
  function enterForegroundLate({ device }) {
    jest.setSystemTime(new Date('2027-03-10T09:20'));
    device.enterForeground();
  }

  test('a reminder that the system has not delivered yet is delivered at once', async () => {
    const app = await startSession(ENABLED);
    enterForegroundLate(app);
    expect(await getScheduled(app)).toMatchObject([{ time: new Date('2027-03-10T09:20:05') }]);
  });

  test('a delivered reminder is not repeated', async () => {
    const app = await startSession(ENABLED);
    app.reminderScheduler.scheduled = [];
    enterForegroundLate(app);
    expect(await getScheduled(app)).toEqual([]);
  });
});
