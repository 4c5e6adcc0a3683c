import { selectionAsync } from 'expo-haptics';
import { haptics } from '@/services/haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

test('playTick plays the selection feedback', async () => {
  await haptics.playTick();

  expect(selectionAsync).toHaveBeenCalledWith();
});
