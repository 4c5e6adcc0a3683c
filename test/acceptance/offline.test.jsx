import { screen } from '@testing-library/react-native';
import {
  addCampaign,
  launchDevice,
  launchWithNewAccount,
  PASSWORD,
  waitUntilSynced,
} from '@/test/support/launchOnEmulators';
import { submitSignIn } from '@/test/support/userActions';

async function readStoredCampaign(storage) {
  const key = (await storage.getAllKeys()).find((name) => name.includes('campaigns/'));
  return JSON.parse(await storage.getItem(key));
}

test('10. a campaign added offline reaches a second device after reconnecting', async () => {
  const firstDevice = await launchWithNewAccount();
  await firstDevice.setAirplaneMode(true);
  await addCampaign({ title: 'Pasta', deadline: '2027-03-12' });
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(await readStoredCampaign(firstDevice.storage)).toMatchObject({ pendingSync: true });

  await firstDevice.setAirplaneMode(false);
  await waitUntilSynced();
  expect(await readStoredCampaign(firstDevice.storage)).toMatchObject({ pendingSync: false });

  screen.unmount();
  launchDevice();
  await submitSignIn(firstDevice.email, PASSWORD);
  expect(await screen.findByText('Pasta')).toBeVisible();
});
