import { Linking } from 'react-native';
import { DateField } from './DateField';
import { documents } from './documents';
import { haptics } from './haptics';
import { images } from './images';
import { network } from './network';
import { photos } from './photos';
import { reminders } from './reminders';
import { screenReader } from './screenReader';
import { secrets } from './secrets';
import { speech } from './speech';
import { storage } from './storage';
import type { DeviceServices } from './types';

export const phoneDevice: DeviceServices = {
  storage,
  secrets,
  network,
  images,
  photos,
  documents,
  speech,
  reminders,
  haptics,
  screenReader,
  openSettings: () => Linking.openSettings(),
  DateField,
};
