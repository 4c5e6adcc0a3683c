/** Connectivity from NetInfo. iOS misses changes made in the background, hence `refreshStatus`. */
import { addEventListener, refresh } from '@react-native-community/netinfo';

export const network = {
  subscribeToStatus: (listener) => addEventListener((state) => listener(isOnline(state))),
  refreshStatus: () => refresh(),
};

/** Both fields are null until NetInfo has measured them, which does not mean offline. */
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}
