import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';
import { device } from '@/services/device';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Paris' }],
  getLocales: jest.fn(),
}));

test.each([
  [['ko', 'en'], 'ko'],
  [['en', 'ko'], 'en'],
  [['ja', 'ko'], 'ko'],
  [['ja'], 'en'],
])('the preferred languages %j select %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(device.getLanguage()).toBe(expected);
});

test('getTimeZone reads the native time zone', () => {
  expect(device.getTimeZone()).toBe('Europe/Paris');
});

test('createId returns a UUID from expo-crypto', () => {
  expect(device.createId()).toBe('random-uuid');
});

test('reloadApp restarts the JavaScript runtime', () => {
  device.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledWith();
});

test('subscribeToForeground reports only the active state', () => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('subscribeToBackButton registers the handler for hardwareBackPress', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const handleBackPress = () => true;

  device.subscribeToBackButton(handleBackPress);

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', handleBackPress);
});

test.each([
  ['subscribeToForeground', AppState],
  ['subscribeToBackButton', BackHandler],
])('%s returns a function that removes the subscription', (methodName, emitter) => {
  const remove = jest.fn();
  jest.spyOn(emitter, 'addEventListener').mockReturnValueOnce({ remove });
  const unsubscribe = device[methodName](jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
