import { screen } from '@testing-library/react-native';
import { ServiceError } from '@/domain/ServiceError';
import { FAKE_PASSWORD } from '@/test/fakes/createMemoryBackend';
import { advanceTime, launchApp, USER } from '@/test/support/launchApp';
import { pressButton, pressLabel, submitSignIn, typeText } from '@/test/support/userActions';

const launchSignedOut = () => launchApp({ user: null });

test('signs in with an email that has spaces around it', async () => {
  const { auth } = await launchSignedOut();
  await submitSignIn(` ${USER.email} `, FAKE_PASSWORD);
  expect(await screen.findByText('March 2027')).toBeVisible();
  expect(auth.user.email).toBe(USER.email);
});

test('shows a toast and keeps the form when sign-in is refused', async () => {
  await launchSignedOut();
  await submitSignIn(USER.email, 'wrong');
  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(USER.email);
});

test('offers a retry when the service is unreachable', async () => {
  const { auth } = await launchSignedOut();
  jest.spyOn(auth, 'signIn').mockRejectedValueOnce(new ServiceError('unreachable'));
  await submitSignIn(USER.email, FAKE_PASSWORD);

  await pressButton('Retry');

  expect(await screen.findByText('March 2027')).toBeVisible();
});

test('explains a malformed email at its field', async () => {
  await launchSignedOut();
  await submitSignIn('mina', FAKE_PASSWORD);
  expect(screen.getByText('Enter an email such as name@example.com.')).toBeVisible();
});

test('requires eight characters for a new password', async () => {
  await launchSignedOut();
  await pressButton('Create account');
  await typeText('Email', USER.email);
  await typeText('Password', '1234567');
  await pressLabel('Create account');
  expect(screen.getByText('Use 8 or more characters.')).toBeVisible();
});

test('sends a reset link to the email that was already typed', async () => {
  const { auth } = await launchSignedOut();
  jest.spyOn(auth, 'sendPasswordReset');
  await typeText('Email', USER.email);

  await pressButton('Forgot password?');
  await pressLabel('Send reset link');

  expect(auth.sendPasswordReset).toHaveBeenCalledWith(USER.email, 'en');
});

test("signs in with Apple's credentials", async () => {
  const { auth, socialSignIn } = await launchSignedOut();
  socialSignIn.credentials = { providerId: 'apple.com', email: USER.email };
  await pressLabel('Continue with Apple');
  expect(auth.user.providerId).toBe('apple.com');
});

test('reports nothing when the user cancels a provider dialog', async () => {
  await launchSignedOut();
  await pressLabel('Continue with Google');
  await advanceTime();
  expect(screen.getByLabelText('Continue with Google')).toBeEnabled();
  expect(screen.queryByText(/Try again/)).toBeNull();
});

test('opens the privacy policy, which names the operator', async () => {
  await launchSignedOut();
  await pressButton('Privacy policy');
  expect(screen.getByText(/Example Inc\..*privacy@example\.com/)).toBeVisible();
});
