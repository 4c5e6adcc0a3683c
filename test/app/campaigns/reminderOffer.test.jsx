import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '@/test/support/launchApp';
import { fillNewCampaign, pressButton, pressLabel, saveForm } from '@/test/support/userActions';

async function saveFirstCampaign(options) {
  const app = await launchApp(options);
  await fillNewCampaign();
  await saveForm();
  return app;
}

test('accepting the offer after the first campaign schedules its reminders', async () => {
  const { reminderScheduler } = await saveFirstCampaign();
  await pressLabel('Turn on reminder');
  await advanceTime();
  expect(reminderScheduler.scheduled).toHaveLength(4);
});

test('accepting the offer says so when permission is denied', async () => {
  const { notifications } = await saveFirstCampaign();
  notifications.setPermission('denied');
  await pressLabel('Turn on reminder');
  expect(await screen.findByText('Notifications are off for PostDue.')).toBeOnTheScreen();
});

test('a declined offer is not repeated, also after a restart', async () => {
  const app = await saveFirstCampaign();
  await pressLabel('Not now');
  await app.restartApp();
  await fillNewCampaign({ title: 'Second' });
  await saveForm();
  expect(screen.queryByLabelText('Turn on reminder')).toBeNull();
});

test('a toast replaces the offer when the reminder is already on', async () => {
  await saveFirstCampaign({ settings: { reminderEnabled: true } });
  expect(screen.getByText('Added. Post by Sat, Mar 20.')).toBeOnTheScreen();
});

test("accepting the offer points to Android's exact alarm setting", async () => {
  const { notifications } = await saveFirstCampaign();
  notifications.openExactAlarmSettings = jest.fn();
  await pressLabel('Turn on reminder');
  await pressButton('Open settings');
  expect(notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
