import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { splashScreen } from '@/services/splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('importing the adapter keeps the splash screen up', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledWith();
});

test('hideSplash hides the splash screen', () => {
  splashScreen.hideSplash();

  expect(hide).toHaveBeenCalledTimes(1);
});
