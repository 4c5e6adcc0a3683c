import Constants from 'expo-constants';
import { StoreMap } from '@/services/StoreMap';
import { loadOnPlatform } from './loadOnPlatform';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('@/services/StoreMap', () => ({ StoreMap: jest.fn() }));

function loadMap(platformName, hasGoogleMapsKey) {
  Constants.expoConfig = {
    ios: { bundleIdentifier: 'ios.bundle.id' },
    android: { package: 'android.package.id' },
    extra: { hasGoogleMapsKey },
  };
  return loadOnPlatform({ OS: platformName }, () => require('@/services/map').map);
}

test('iOS has a map without a key and offers Apple Maps', () => {
  expect(loadMap('ios', false)).toEqual({
    StoreMap,
    providerIds: ['naver', 'kakao', 'apple'],
    appId: 'ios.bundle.id',
  });
});

test('Android with a key has a map and offers Google Maps', () => {
  expect(loadMap('android', true)).toEqual({
    StoreMap,
    providerIds: ['naver', 'kakao', 'google'],
    appId: 'android.package.id',
  });
});

test('Android without a key has no map', () => {
  expect(loadMap('android', false).StoreMap).toBeNull();
});
