import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { notifications } from '@/services/notifications';
import { loadOnPlatform } from './loadOnPlatform';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-notifications', () =>
  require('./createNotificationsMock').createNotificationsMock(),
);

function loadNotifications(platformFields) {
  return loadOnPlatform(platformFields, () => require('@/services/notifications').notifications);
}

test('a reminder in the foreground shows a banner with sound', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('createChannel creates the reminder channel with the given name', async () => {
  await notifications.createChannel('마감 알림');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: '마감 알림',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test.each([
  [{ granted: true }, true],
  [{ granted: false, ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } }, true],
  [{ granted: false, canAskAgain: true }, false],
])('isPermissionGranted resolves %j as %s without a prompt', async (permissions, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permissions);

  expect(await notifications.isPermissionGranted()).toBe(expected);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('subscribeToTaps reports a notification response', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER });

  expect(listener).toHaveBeenCalledWith();
});

test('subscribeToTaps returns a function that removes the subscription', () => {
  const remove = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = notifications.subscribeToTaps(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('dismissDelivered clears the notification list', async () => {
  await notifications.dismissDelivered();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledWith();
});

test('openExactAlarmSettings sends the settings intent on Android 12', async () => {
  await loadNotifications({ OS: 'android', Version: 31 }).openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test.each([
  { OS: 'android', Version: 30 },
  { OS: 'ios', Version: '31.0' },
])('openExactAlarmSettings is null on $OS version $Version', (platformFields) => {
  expect(loadNotifications(platformFields).openExactAlarmSettings).toBeNull();
});

test.each([
  ['2027-03-10T09:05', true],
  ['2027-03-11T09:05', false],
])('isReminderPending at %s is %s when only March 10 is scheduled', async (time, expected) => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'reminder-2027-03-10' },
  ]);

  expect(await notifications.isReminderPending(new Date(time))).toBe(expected);
});
