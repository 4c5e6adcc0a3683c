/** The fixture is a device's storage in format 1. Never edit it: every later version must open it. */
import storedValues from '@/test/fixtures/storageFormat1.json';
import { startSession } from './startSession';

let store;

beforeEach(async () => {
  const { session } = await startSession({
    prepareLaunch({ storage, auth }) {
      auth.subscribeToUser = () => () => {};
      storage.multiSet(
        Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
      );
    },
  });
  ({ store } = session);
});

test('a stored campaign opens with every field', () => {
  expect(store.getCampaigns()).toMatchObject([storedValues['postdue/v1/mina/campaigns/bakery']]);
});

test('the stored settings open with every field', () => {
  expect(store.getSettings()).toMatchObject(storedValues['postdue/v1/mina/settings/default']);
});

test('a stored edit and a stored deletion are still pending', () => {
  expect(store.getPendingCount()).toBe(2);
});
