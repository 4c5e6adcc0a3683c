/** This platform's date, time and option pickers. `presentation` tells the caller how to show them. */
import { Platform } from 'react-native';
import { androidPickers } from './androidPickers';
import { iosPickers } from './iosPickers';

export const pickers = Platform.OS === 'ios' ? iosPickers : androidPickers;
