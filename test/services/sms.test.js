import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { sms } from '@/services/sms';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const openComposer = () => sms.openComposer('010-1234-0000', '예약 문의드립니다');

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  sendSMSAsync.mockReset().mockResolvedValue({ result: 'cancelled' });
});

test('passes the phone and the message to the composer', async () => {
  await openComposer();

  expect(sendSMSAsync).toHaveBeenCalledWith(['010-1234-0000'], '예약 문의드립니다');
});

test('resolves true although the user closes the composer without sending', async () => {
  expect(await openComposer()).toBe(true);
});

test('resolves false on a device without telephony', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await openComposer()).toBe(false);
});

test('resolves false on a device without an SMS app', async () => {
  sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

  expect(await openComposer()).toBe(false);
});

test('a double tap opens one composer, and both calls resolve true', async () => {
  const results = await Promise.all([openComposer(), openComposer()]);

  expect(results).toEqual([true, true]);
  expect(sendSMSAsync).toHaveBeenCalledTimes(1);
});

test('opens another composer after the first has closed', async () => {
  await openComposer();
  await openComposer();

  expect(sendSMSAsync).toHaveBeenCalledTimes(2);
});
