/** The map component and the map apps that this platform and build can offer. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { StoreMap } from './StoreMap';

const { android, ios, extra } = Constants.expoConfig;
const isIos = Platform.OS === 'ios';

export const map = {
  // Mounting Google Maps without an API key crashes the app.
  StoreMap: isIos || extra.hasGoogleMapsKey ? StoreMap : null,
  providerIds: ['naver', 'kakao', isIos ? 'apple' : 'google'],
  appId: isIos ? ios.bundleIdentifier : android.package,
};
