import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '@/test/fakes/createMemoryBackend';
import { launchApp, USER } from '@/test/support/launchApp';
import {
  confirmAccountDeletion,
  pressButton,
  pressLabel,
  typeText,
} from '@/test/support/userActions';

async function launchWithOldSignIn(providerId) {
  const app = await launchApp({ campaigns: [{}], user: { ...USER, providerId } });
  app.auth.isSignInRecent = false;
  return app;
}

async function deleteWithPassword(password) {
  const app = await launchWithOldSignIn('password');
  await confirmAccountDeletion();
  await typeText('Password', password);
  await pressLabel('Delete account');
  return app;
}

test('is disabled until the keyword has been typed', async () => {
  await launchApp();
  await pressLabel('Settings');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELET');
  expect(screen.getByLabelText('Delete account')).toBeDisabled();
});

test('offline, says that a connection is needed and changes nothing', async () => {
  const app = await launchApp({ campaigns: [{}] });
  await app.goOffline();
  await confirmAccountDeletion();
  expect(screen.getByText(/needs a connection\. Nothing has changed/)).toBeOnTheScreen();
  expect(await app.getServerCampaigns()).toHaveLength(1);
});

describe('when the last sign-in is not recent', () => {
  test('the right password deletes the account', async () => {
    const app = await deleteWithPassword(FAKE_PASSWORD);
    expect(await app.getServerCampaigns()).toEqual([]);
  });

  test('a wrong password is reported and deletes nothing', async () => {
    const app = await deleteWithPassword('wrong');
    expect(await app.getServerCampaigns()).toHaveLength(1);
    expect(screen.getByText(/Couldn't delete.*password is wrong/)).toBeOnTheScreen();
  });

  test('a cancelled Google sign-in deletes nothing', async () => {
    const app = await launchWithOldSignIn('google.com');
    await confirmAccountDeletion();
    expect(await app.getServerCampaigns()).toHaveLength(1);
  });
});

test("revokes Apple's token with the code of a new sign-in", async () => {
  const { auth, socialSignIn } = await launchApp({ user: { ...USER, providerId: 'apple.com' } });
  socialSignIn.credentials = { providerId: 'apple.com', authorizationCode: 'code' };
  jest.spyOn(auth, 'revokeAppleToken');
  await confirmAccountDeletion();
  expect(auth.revokeAppleToken).toHaveBeenCalledWith('code');
});
