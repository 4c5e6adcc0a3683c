import { callFirebase } from '@/services/callFirebase';
import { createSdkError } from './createSdkError';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/password-does-not-meet-requirements', 'weakPassword'],
  ['auth/too-many-requests', 'tooManyRequests'],
  ['auth/user-disabled', 'accountDisabled'],
  ['auth/account-exists-with-different-credential', 'otherProvider'],
  ['auth/requires-recent-login', 'recentSignInRequired'],
  ['auth/network-request-failed', 'unreachable'],
  ['functions/internal', 'unreachable'],
  ['functions/deadline-exceeded', 'unreachable'],
  ['functions/invalid-argument', 'unknown'],
])('rejects the code %s with the reason %s', async (code, reason) => {
  const cause = createSdkError(code);

  const result = callFirebase(() => Promise.reject(cause));

  await expect(result).rejects.toMatchObject({ name: 'ServiceError', reason, cause });
});

test('rejects with unreachable when a request gets no response in 20 seconds', async () => {
  const onRejected = jest.fn();
  callFirebase(() => new Promise(() => {})).catch(onRejected);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unreachable' }));
});

test('leaves no timer after a response', async () => {
  await callFirebase(async () => 'response');

  expect(jest.getTimerCount()).toBe(0);
});
