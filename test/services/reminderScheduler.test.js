import * as Notifications from 'expo-notifications';
import { reminderScheduler } from '@/services/reminderScheduler';

jest.mock('expo-notifications', () =>
  require('./createNotificationsMock').createNotificationsMock(),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});
afterEach(() => jest.useRealTimers());

test('schedule requests a one-shot notification on the reminder channel', async () => {
  const time = new Date(2027, 2, 12, 9);

  await reminderScheduler.schedule(time, '1 due today, 2 urgent');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-2027-03-12',
    content: { body: '1 due today, 2 urgent', sound: 'default' },
    trigger: { type: 'date', date: time, channelId: 'reminders' },
  });
});

test('every time of one local date has the same identifier', async () => {
  await reminderScheduler.schedule(new Date(2027, 2, 12, 0, 0), 'body');
  await reminderScheduler.schedule(new Date(2027, 2, 12, 23, 59), 'body');

  const { calls } = Notifications.scheduleNotificationAsync.mock;
  const identifiers = calls.map(([request]) => request.identifier);
  expect(identifiers).toEqual(['reminder-2027-03-12', 'reminder-2027-03-12']);
});

test.each([-60_000, 0, 999])('schedule ignores a time %i ms from now', async (offsetMs) => {
  await reminderScheduler.schedule(new Date(Date.now() + offsetMs), 'body');

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancelAll cancels scheduled notifications and keeps delivered ones', async () => {
  await reminderScheduler.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledWith();
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission resolves %j as %s without a prompt', async (permissions, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permissions);

  expect(await reminderScheduler.permission()).toBe(expected);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each(['granted', 'denied'])(
  'permission prompts on a fresh Android install and resolves the answer %s',
  async (answer) => {
    const freshInstall = { status: 'denied', granted: false, canAskAgain: true };
    Notifications.getPermissionsAsync.mockResolvedValue(freshInstall);
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: answer === 'granted' });

    expect(await reminderScheduler.permission()).toBe(answer);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith();
  },
);
