import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '@/test/fakes/createMemoryBackend';
import { advanceTime, launchApp, simulateEvent, USER } from '@/test/support/launchApp';
import {
  fillNewCampaign,
  getCardTitles,
  openDetail,
  pressButton,
  pressLabel,
  saveForm,
  submitSignIn,
} from '@/test/support/userActions';

const DUE_TODAY = [{ deadline: '2027-03-10' }];

describe('launch', () => {
  test('shows the stored campaigns on a network that never answers', async () => {
    const app = await launchApp({ campaigns: DUE_TODAY });
    app.auth.subscribeToUser = () => () => {};
    app.database.stopAnswering();

    await app.restartApp();

    expect(getCardTitles()).toEqual(['Pasta']);
  });

  test('recovers through the crash screen when storage could not be read', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await launchApp({ campaigns: DUE_TODAY });
    app.storage.failReads();
    await app.restartApp();
    expect(screen.getByText('Something went wrong')).toBeVisible();

    app.storage.clearFailures();
    await pressLabel('Retry');
    await advanceTime();

    expect(getCardTitles()).toEqual(['Pasta']);
  });
});

test('reports a render error to the crash reporter', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderError = new Error('Map failed');
  const { crashReporter } = await launchApp({
    campaigns: [{ lat: 37.5, lng: 127 }],
    changeServices(services) {
      services.map = {
        StoreMap() {
          throw renderError;
        },
      };
    },
  });

  await openDetail();

  expect(crashReporter.errors).toEqual([renderError]);
});

describe('sign-out', () => {
  test('leaves the next user no campaigns and no reminders', async () => {
    const app = await launchApp({ campaigns: DUE_TODAY, settings: { reminderEnabled: true } });
    expect(app.reminderScheduler.scheduled).toHaveLength(1);
    await pressLabel('Settings');
    await pressButton('Sign out');
    await pressLabel('Sign out');

    await submitSignIn('other@example.com', FAKE_PASSWORD);

    expect(await screen.findByText('No deadlines this month.')).toBeVisible();
    expect(app.reminderScheduler.scheduled).toEqual([]);
  });

  test('forced by Auth says that reminders have stopped', async () => {
    const { auth } = await launchApp();
    await simulateEvent(auth.signOut);
    expect(screen.getByText(/reminders have stopped/)).toBeOnTheScreen();
  });

  test('forced by Auth keeps a pending edit for the next sign-in', async () => {
    const app = await launchApp();
    app.database.refuseWrites();
    await fillNewCampaign();
    await saveForm();
    await simulateEvent(app.auth.signOut);
    app.database.acceptWrites();
    expect(await app.getServerCampaigns()).toEqual([]);

    await submitSignIn(USER.email, FAKE_PASSWORD);

    expect(await app.getServerCampaigns()).toMatchObject([{ title: 'Pasta' }]);
  });
});

test('reports a write that the rules refuse in a toast', async () => {
  const { database } = await launchApp({ campaigns: [{}] });
  database.refuseWrites();
  await openDetail();
  await pressLabel('Visit done');
  expect(await screen.findByText(/The server refused a change/)).toBeOnTheScreen();
});

test('opens Home when a notification is tapped', async () => {
  const { notifications } = await launchApp({ campaigns: [{}] });
  await openDetail();
  await simulateEvent(notifications.tapNotification);
  expect(screen.getByTestId('day-2027-03-10')).toBeVisible();
});

test('returns the calendar to today when a notification is tapped', async () => {
  const { notifications } = await launchApp({ campaigns: DUE_TODAY });
  await pressLabel('Next month');
  await simulateEvent(notifications.tapNotification);
  expect(getCardTitles()).toEqual(['Pasta']);
});

test('asks before a notification tap discards an open form', async () => {
  const { notifications } = await launchApp();
  await fillNewCampaign();
  await simulateEvent(notifications.tapNotification);
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test("closes a sheet with Android's back button", async () => {
  const { device } = await launchApp({ campaigns: [{}] });
  await openDetail();
  await pressLabel('Delete');
  await simulateEvent(device.pressBackButton);
  expect(screen.queryByText('Delete this campaign?')).toBeNull();
});

describe('after a time zone change', () => {
  async function changeTimeZone(device) {
    device.timeZone = 'Pacific/Auckland';
    await simulateEvent(device.enterForeground);
  }

  test('reloads on return to the foreground', async () => {
    const { device } = await launchApp();
    await changeTimeZone(device);
    expect(device.reloadCount).toBe(1);
  });

  test('delays the reload until an open form has closed', async () => {
    const { device } = await launchApp();
    await fillNewCampaign();
    await changeTimeZone(device);
    expect(device.reloadCount).toBe(0);

    await saveForm();
    expect(device.reloadCount).toBe(1);
  });
});
