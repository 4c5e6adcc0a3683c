import { openSettings, openURL } from 'expo-linking';
import { linking } from '@/services/linking';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

test('openUrl passes the URL unchanged', async () => {
  await linking.openUrl('kakaomap://look?p=37.5,127.0');

  expect(openURL).toHaveBeenCalledWith('kakaomap://look?p=37.5,127.0');
});

test('openUrl rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linking.openUrl('nmap://place')).rejects.toThrow('No Activity found');
});

test("openSettings opens the app's system settings", async () => {
  await linking.openSettings();

  expect(openSettings).toHaveBeenCalledWith();
});
