/** The device adapters that need no Firebase project, so that every build on a phone can use them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clipboard } from './clipboard';
import { device } from './device';
import { haptics } from './haptics';
import { linking } from './linking';
import { map } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { reminderScheduler } from './reminderScheduler';
import { sharing } from './sharing';
import { sms } from './sms';
import { splashScreen } from './splashScreen';

export const deviceServices = {
  clipboard,
  device,
  haptics,
  linking,
  map,
  network,
  notifications,
  pickers,
  reminderScheduler,
  sharing,
  sms,
  splashScreen,
  storage: AsyncStorage,
};
