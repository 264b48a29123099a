import type { Services } from '@/services/types';

import { createFakeAdProvider, parseAdMode } from '../fakeAdProvider';

import { indexedDbKeyValueStore } from './indexedDbKeyValueStore';
import { previewFileService } from './previewFileService';
import { createPreviewReminderScheduler } from './previewReminderScheduler';
import { PreviewTimePicker } from './PreviewTimePicker';

/**
 * Browser replacements for the services that only phones have.
 * `query` accepts `ad=fixed|null|delayed`, `notifications=denied` and `store=indexeddb`.
 */
export function createPreviewServices(query: URLSearchParams): Partial<Services> {
  return {
    adProvider: createFakeAdProvider(parseAdMode(query.get('ad'))),
    reminderScheduler: createPreviewReminderScheduler(query.get('notifications') !== 'denied'),
    fileService: previewFileService,
    haptics: { playFeedback: (kind) => console.debug(`Haptic feedback: ${kind}`) },
    appearance: { applyTheme: (theme) => console.debug(`System dialog theme: ${theme}`) },
    TimePicker: PreviewTimePicker,
    ...(query.get('store') === 'indexeddb' && { keyValueStore: indexedDbKeyValueStore }),
  };
}
