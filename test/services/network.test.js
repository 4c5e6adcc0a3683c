import { addEventListener, refresh } from '@react-native-community/netinfo';
import { network } from '@/services/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expected) => {
  const listener = jest.fn();
  network.subscribeToStatus(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("subscribeToStatus returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  addEventListener.mockReturnValue(unsubscribe);

  expect(network.subscribeToStatus(jest.fn())).toBe(unsubscribe);
});

test('refreshStatus makes NetInfo measure again', () => {
  network.refreshStatus();

  expect(refresh).toHaveBeenCalledWith();
});
