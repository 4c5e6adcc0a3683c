import { ServiceError } from '@/domain/ServiceError';
import { CAMPAIGN, flushAsyncWork, startSession, USER } from './startSession';

const UNREACHABLE = new ServiceError('unreachable');

test('erases all local data, pending edits included', async () => {
  const app = await startSession();
  app.database.stopAnswering();
  await app.session.store.updateCampaign(CAMPAIGN.id, { notes: 'Pending' });
  await app.manager.deleteAccount(null);
  expect(await app.storage.getAllKeys()).toEqual([]);
});

test('leaves the account intact when the request fails', async () => {
  const app = await startSession();
  jest.spyOn(app.functions, 'requestAccountDeletion').mockRejectedValue(UNREACHABLE);
  await expect(app.manager.deleteAccount(null)).rejects.toBe(UNREACHABLE);
  await flushAsyncWork();
  expect(app.session.store.getCampaigns()).toHaveLength(1);
});

test("completes when only the request's response was lost", async () => {
  const app = await startSession();
  app.functions.requestAccountDeletion = async () => {
    app.server.markAccountDeleted(USER.uid);
    throw UNREACHABLE;
  };
  await expect(app.manager.deleteAccount(null)).rejects.toBe(UNREACHABLE);
  await flushAsyncWork();
  expect(await app.storage.getAllKeys()).toEqual([]);
});

test('completes at the next launch when the app stopped after the request', async () => {
  const app = await startSession();
  jest.spyOn(app.auth, 'deleteUser');
  app.stopManager();
  await flushAsyncWork();
  app.server.markAccountDeleted(USER.uid);

  app.manager.startManager();
  await flushAsyncWork();

  expect(await app.storage.getAllKeys()).toEqual([]);
  expect(app.auth.deleteUser).toHaveBeenCalledTimes(1);
});

test('completes at the next launch when erasing local data failed', async () => {
  const app = await startSession();
  app.storage.failWrites();
  await expect(app.manager.deleteAccount(null)).rejects.toThrow('Storage write failed');
  app.stopManager();
  app.storage.clearFailures();

  app.manager.startManager();
  await flushAsyncWork();

  expect(await app.storage.getAllKeys()).toEqual([]);
});

test('signs out when Auth refuses deleteUser', async () => {
  const app = await startSession();
  jest.spyOn(app.auth, 'deleteUser').mockRejectedValue(new ServiceError('recentSignInRequired'));
  await app.manager.deleteAccount(null);
  expect(app.auth.user).toBeNull();
});

test("is not blocked by a failed revocation of Apple's token", async () => {
  const app = await startSession();
  jest.spyOn(app.auth, 'revokeAppleToken').mockRejectedValue(UNREACHABLE);
  jest.spyOn(app.auth, 'deleteUser');
  await app.manager.deleteAccount({ providerId: 'apple.com', authorizationCode: 'code' });
  expect(app.auth.deleteUser).toHaveBeenCalledTimes(1);
});

test('erases a second device that is open at the time', async () => {
  const app = await startSession();
  app.server.markAccountDeleted(USER.uid);
  await flushAsyncWork();
  expect(app.session).toBeNull();
  expect(await app.storage.getAllKeys()).toEqual([]);
});
