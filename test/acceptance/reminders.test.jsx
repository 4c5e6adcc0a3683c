import { screen, waitFor } from '@testing-library/react-native';
import { addCampaign, launchWithNewAccount } from '@/test/support/launchOnEmulators';
import {
  confirmPicker,
  pressButton,
  pressLabel,
  setReminderSwitch,
} from '@/test/support/userActions';

test('8. a reminder two minutes from now says "1 due today"', async () => {
  const { reminderScheduler } = await launchWithNewAccount();
  await addCampaign({ deadline: '2027-03-10' });
  await pressLabel('Settings');

  await setReminderSwitch(true);
  await pressButton(/^Time/);
  await confirmPicker(new Date('2027-03-10T10:02'));

  await waitFor(() =>
    expect(reminderScheduler.scheduled).toEqual([
      { time: new Date('2027-03-10T10:02'), body: '1 due today, 1 urgent' },
    ]),
  );
});

test('9. with permission denied, the toggle reverts and a banner opens system settings', async () => {
  const { notifications, linking } = await launchWithNewAccount();
  notifications.setPermission('denied');
  await pressLabel('Settings');

  await setReminderSwitch(true);
  await pressButton('Open settings');

  await waitFor(() => expect(screen.getByLabelText('Daily reminder')).not.toBeChecked());
  expect(linking.openedUrls).toEqual(['app-settings:']);
});
