import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { clipboard } from '@/services/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('readText resolves the clipboard text', async () => {
  getStringAsync.mockResolvedValue('체험단에 선정되셨습니다');

  expect(await clipboard.readText()).toBe('체험단에 선정되셨습니다');
});

test('writeText passes the text unchanged', async () => {
  await clipboard.writeText('서울 중구 세종대로 110');

  expect(setStringAsync).toHaveBeenCalledWith('서울 중구 세종대로 110');
});
