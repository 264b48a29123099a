import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/types';
import { Platform } from 'react-native';

import { createFakeAdProvider, parseAdMode } from './fakeAdProvider';
import { createPreviewServices } from './preview/createPreviewServices';
import { createSampleKeyValueStore } from './sample/sampleData';

export function createDevServices(): Services {
  const overrides =
    Platform.OS === 'web'
      ? createPreviewServices(new URLSearchParams(window.location.search))
      : { adProvider: createFakeAdProvider(parseAdMode(process.env.EXPO_PUBLIC_AD_MODE)) };
  const services = { ...createDeviceServices(), ...overrides };
  return process.env.EXPO_PUBLIC_SAMPLE_DATA
    ? { ...services, keyValueStore: createSampleKeyValueStore() }
    : services;
}
