/** Competing edits, through the real store, engine, adapter and rules. */
import { createEmulatorAccount } from './createEmulatorAccount';
import { REQUIRED_FIELDS } from './fixtures';
import { waitUntilUploaded } from './waitUntil';

const HOUR_MS = 3_600_000;

let account;
let phone;

const readServerFields = (path) => phone.database.readDocument(account.uid, path);

beforeEach(async () => {
  account = await createEmulatorAccount();
  phone = await account.startDevice();
  await phone.store.createCampaign('a', REQUIRED_FIELDS);
  await waitUntilUploaded(phone);
});

afterEach(() => account.closeAccount());

test("an edit made during that record's upload is uploaded too", async () => {
  const { writeDocument } = phone.database;
  jest.spyOn(phone.database, 'writeDocument').mockImplementationOnce(async (...args) => {
    const write = writeDocument(...args);
    await phone.store.updateCampaign('a', { visitedAt: 2 });
    return write;
  });
  await phone.store.updateCampaign('a', { reservedAt: 1 });
  await waitUntilUploaded(phone);
  expect(await readServerFields('campaigns/a')).toMatchObject({ reservedAt: 1, visitedAt: 2 });
});

test('a delete survives an older offline edit and leaves no content on the server', async () => {
  const tablet = await account.startDevice({ getNow: () => 0 });
  await tablet.database.goOffline();
  await tablet.store.updateCampaign('a', { notes: 'older edit' });
  await phone.store.deleteCampaign('a');
  await waitUntilUploaded(phone);

  await tablet.database.goOnline();
  await waitUntilUploaded(tablet);
  expect(tablet.store.getCampaigns()).toEqual([]);
  expect(tablet.reports.refusedWriteCount).toBe(0);
  expect(await readServerFields('campaigns/a')).toEqual({
    deletedAt: expect.any(Number),
    updatedAt: expect.any(Number),
  });
});

test('an offline edit made after a delete restores the whole campaign', async () => {
  const tablet = await account.startDevice();
  await tablet.database.goOffline();
  await phone.store.deleteCampaign('a');
  await waitUntilUploaded(phone);
  await tablet.store.updateCampaign('a', { notes: 'later edit' });

  await tablet.database.goOnline();
  await waitUntilUploaded(tablet);
  const { store } = await account.startDevice();
  expect(store.getCampaign('a')).toMatchObject({ ...REQUIRED_FIELDS, notes: 'later edit' });
});

test('an edit to an up-to-date record survives a clock that is an hour behind', async () => {
  const tablet = await account.startDevice({ getNow: () => Date.now() - HOUR_MS });
  await tablet.store.updateCampaign('a', { notes: 'slow clock' });
  await waitUntilUploaded(tablet);
  expect(await readServerFields('campaigns/a')).toMatchObject({ notes: 'slow clock' });
});

test('a setting changed before the first download is added to the saved settings', async () => {
  const savedSettings = { reminderTime: '21:30', smsTemplate: '{store} 예약 문의' };
  await phone.store.updateSettings(savedSettings);
  await waitUntilUploaded(phone);

  const tablet = await account.createDevice();
  await tablet.store.updateSettings({ reminderEnabled: true });
  await tablet.store.updateSettings({ timezone: 'Pacific/Auckland' });
  tablet.engine.startSync();
  await waitUntilUploaded(tablet);

  const expected = { ...savedSettings, reminderEnabled: true, timezone: 'Pacific/Auckland' };
  expect(tablet.store.getSettings()).toMatchObject(expected);
  expect(await readServerFields('settings/default')).toMatchObject(expected);
});
