import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, simulateEvent, USER } from '@/test/support/launchApp';
import {
  blurField,
  pressButton,
  pressLabel,
  setReminderSwitch,
  typeText,
} from '@/test/support/userActions';

const TEMPLATE = 'Reservation message';

async function openSettings(options) {
  const app = await launchApp({ settings: { smsTemplate: 'Hi there' }, ...options });
  await pressLabel('Settings');
  return app;
}

function changeTemplateOnOtherDevice({ server }) {
  return simulateEvent(() => server.seedSettings(USER.uid, { smsTemplate: 'Remote' }));
}

describe('the message template', () => {
  test('is previewed while it is typed', async () => {
    await openSettings();
    await typeText(TEMPLATE, 'Dear {store}');
    expect(screen.getByText('Dear Glow Nail Studio')).toBeVisible();
  });

  test("is saved, with the device's time zone, without leaving the field", async () => {
    const app = await openSettings();
    app.device.timeZone = 'America/Los_Angeles';
    await typeText(TEMPLATE, 'Dear {store}');
    await advanceTime(1000);
    expect(app.getServerSettings()).toMatchObject({
      smsTemplate: 'Dear {store}',
      timezone: 'America/Los_Angeles',
    });
  });

  test('takes a placeholder at the cursor', async () => {
    await openSettings();
    const nativeEvent = { selection: { start: 3, end: 8 } };
    fireEvent(screen.getByLabelText(TEMPLATE), 'selectionChange', { nativeEvent });
    await pressLabel('{store}');
    expect(screen.getByLabelText(TEMPLATE)).toHaveDisplayValue('Hi {store}');
  });

  test('stays in the field, with an error, when it is too long to save', async () => {
    await openSettings();
    await typeText(TEMPLATE, '가'.repeat(301));
    await blurField(TEMPLATE);
    expect(screen.getByText('Not saved: use at most 300 characters.')).toBeVisible();
    expect(screen.getByLabelText(TEMPLATE)).toHaveDisplayValue('가'.repeat(301));
  });

  test('follows a change from another device', async () => {
    await changeTemplateOnOtherDevice(await openSettings());
    expect(screen.getByLabelText(TEMPLATE)).toHaveDisplayValue('Remote');
  });

  test('is left alone by a sync event while the user types', async () => {
    const app = await openSettings();
    await typeText(TEMPLATE, 'Local');
    await changeTemplateOnOtherDevice(app);
    expect(screen.getByLabelText(TEMPLATE)).toHaveDisplayValue('Local');
  });
});

test('counts the changes that are waiting to sync', async () => {
  const app = await openSettings();
  await app.goOffline();
  await setReminderSwitch(true);
  expect(await screen.findByText('1 change waiting to sync')).toBeVisible();
});

test("opens Android's exact alarm setting", async () => {
  const openSetting = jest.fn();
  await openSettings({
    settings: { reminderEnabled: true },
    changeServices: ({ notifications }) => (notifications.openExactAlarmSettings = openSetting),
  });
  await pressButton(/Deliver exactly on time/);
  expect(openSetting).toHaveBeenCalledTimes(1);
});

describe('Export', () => {
  test('shares every campaign in a dated CSV file', async () => {
    const { sharing } = await openSettings({ campaigns: [{ title: 'Nails' }, { title: 'Hotel' }] });
    await pressButton(/Export campaigns/);
    expect(sharing.files).toEqual([
      { fileName: 'postdue-2027-03-10.csv', text: expect.stringMatching(/\nNails,.*\nHotel,/s) },
    ]);
  });

  test('is refused while the download is incomplete', async () => {
    await openSettings({ changeServices: ({ database }) => database.stopAnswering() });
    await pressButton(/Export campaigns/);
    expect(screen.getByText(/haven't finished downloading/)).toBeOnTheScreen();
  });
});
