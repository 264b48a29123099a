import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { adProvider } from './adProvider';
import { AndroidTimePicker } from './AndroidTimePicker';
import { appearance } from './appearance';
import { fileService } from './fileService';
import { haptics } from './haptics';
import { IosTimePicker } from './IosTimePicker';
import { keyValueStore } from './keyValueStore';
import { reminderScheduler } from './reminderScheduler';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    keyValueStore,
    adProvider,
    reminderScheduler,
    fileService,
    haptics,
    appearance,
    TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
    createId: randomUUID,
    getEpochMs: () => Date.now(),
  };
}
