/** A development build's services: the real device adapters, and the emulators on Metro's host. */
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { deviceServices } from '@/services/deviceServices';
import { createEmulatorServices } from './createEmulatorServices';

export function createPhoneServices() {
  return {
    ...deviceServices,
    ...createEmulatorServices({
      host: Constants.expoConfig.hostUri.split(':')[0],
      persistence: getReactNativePersistence(deviceServices.storage),
      providerIds: Platform.OS === 'ios' ? ['apple.com', 'google.com'] : ['google.com'],
    }),
  };
}
