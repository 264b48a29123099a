import type { AdProvider, FileService, HapticsService, ReminderScheduler, Services } from '@/services/types';

import { createMemoryKeyValueStore } from '../dev/memoryKeyValueStore';

import { FakeTimePicker } from './FakeTimePicker';

export interface FakeServices extends Services {
  adProvider: jest.Mocked<AdProvider>;
  reminderScheduler: jest.Mocked<ReminderScheduler>;
  fileService: jest.Mocked<FileService>;
  haptics: jest.Mocked<HapticsService>;
}

/** By default storage is empty, no ad loads, permission is granted and the file picker is cancelled. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  let idCount = 0;
  return {
    keyValueStore: createMemoryKeyValueStore(),
    adProvider: { load: jest.fn().mockResolvedValue(null) },
    reminderScheduler: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      scheduleDailyReminder: jest.fn().mockResolvedValue(undefined),
      cancelReminder: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    fileService: {
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      sharePdfFile: jest.fn().mockResolvedValue(undefined),
      shareViewImage: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
    haptics: { playFeedback: jest.fn() },
    appearance: { applyTheme: jest.fn() },
    TimePicker: FakeTimePicker,
    createId: () => `id-${++idCount}`,
    getEpochMs: () => Date.now(),
    ...overrides,
  };
}
