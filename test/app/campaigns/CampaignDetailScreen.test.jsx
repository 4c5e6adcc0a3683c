import { screen } from '@testing-library/react-native';
import { advanceTime, launchDetail } from '@/test/support/launchApp';
import { pressButton, pressLabel } from '@/test/support/userActions';

const phone = '010-1234-0000';

test('shows the urgent badge with the days left', async () => {
  await launchDetail({ deadline: '2027-03-12' });
  expect(screen.getByText('Urgent · 2 days left')).toBeVisible();
});

test('deletes the campaign after confirmation and returns to the list', async () => {
  await launchDetail({});
  await pressLabel('Delete');
  await pressLabel('Delete campaign');
  expect(await screen.findByText('No campaigns yet')).toBeVisible();
});

test('says so when another device deletes the open campaign', async () => {
  const app = await launchDetail({});
  await app.deleteOnOtherDevice();
  expect(screen.getByText('This campaign was deleted')).toBeVisible();
});

test('opens a link', async () => {
  const { linking } = await launchDetail({ postUrl: 'https://blog.naver.com/mina/1' });
  await pressButton(/My post/);
  expect(linking.openedUrls).toEqual(['https://blog.naver.com/mina/1']);
});

test('calls a call-only number', async () => {
  const { linking } = await launchDetail({ bookingPhone: '1588-0000' });
  await pressLabel('Call');
  expect(linking.openedUrls).toEqual(['tel:1588-0000']);
});

test('says when no app can place the call', async () => {
  const { linking } = await launchDetail({ phone });
  linking.schemes = [];
  await pressLabel('Call');
  expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
});

describe('Text to reserve', () => {
  test('is disabled without a phone', async () => {
    await launchDetail({ bookingPhone: '1588-0000' });
    expect(screen.getByLabelText('Text to reserve')).toBeDisabled();
  });

  test('uses the title and the deadline when there is no store name and no visit', async () => {
    const settings = { smsTemplate: '{store}: {date}' };
    const { sms } = await launchDetail({ phone, deadline: '2027-03-12' }, { settings });
    await pressLabel('Text to reserve');
    expect(sms.composedMessages).toEqual([{ phone, message: 'Pasta: any day before Mar 12' }]);
  });

  test('offers to copy the message on a device that cannot text', async () => {
    const { sms, clipboard } = await launchDetail({ phone });
    sms.isAvailable = false;
    await pressLabel('Text to reserve');
    await pressLabel('Copy message');
    await advanceTime();
    expect(clipboard.text).toMatch(/^Hello Pasta,/);
  });
});
