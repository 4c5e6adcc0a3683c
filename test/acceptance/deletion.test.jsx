import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  addCampaign,
  launchDevice,
  launchWithNewAccount,
  waitUntilSynced,
} from '@/test/support/launchOnEmulators';
import {
  confirmAccountDeletion,
  deleteFirstRow,
  getDayMarks,
  openDetail,
  pressLabel,
} from '@/test/support/userActions';

test('11. a deleted campaign leaves the list, the calendar and the stats', async () => {
  await launchWithNewAccount();
  await addCampaign({ deadline: '2027-03-20', texts: { 'Benefit *': '30000' } });
  await openDetail();
  await pressLabel('Post published');
  await pressLabel('Back');

  await deleteFirstRow();

  expect(await screen.findByText('No campaigns yet')).toBeVisible();
  await pressLabel('Calendar');
  expect(getDayMarks('2027-03-20', 'deadline-dot')).toHaveLength(0);
  await pressLabel('Stats');
  expect(screen.getByText('No completed benefits this month.')).toBeVisible();
});

test('12. after deleting the account, signing in again shows an empty app', async () => {
  const { socialSignIn } = launchDevice();
  const email = `${randomUUID()}@example.com`;
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  socialSignIn.credentials = { providerId: 'google.com', idToken };
  await pressLabel('Continue with Google');
  await screen.findByText('No deadlines this month.');
  await addCampaign();
  await waitUntilSynced();

  await confirmAccountDeletion();
  await screen.findByText('Your account has been deleted.');
  await pressLabel('Continue with Google');

  await pressLabel('List');
  expect(await screen.findByText('No campaigns yet')).toBeVisible();
});
