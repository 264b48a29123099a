import type { Services } from '@/services/types';

import { createFakeAdProvider, parseAdMode } from '../fakeAdProvider';
import { previewFileService } from './previewFileService';
import { createPreviewReminderScheduler } from './previewReminderScheduler';
import { PreviewTimePicker } from './PreviewTimePicker';

/**
 * Browser replacements for the services that only phones have.
 * `query` accepts `ad=fixed|null|delayed` and `notifications=denied`.
 */
export function createPreviewServices(query: URLSearchParams): Partial<Services> {
  return {
    adProvider: createFakeAdProvider(parseAdMode(query.get('ad'))),
    reminderScheduler: createPreviewReminderScheduler(query.get('notifications') !== 'denied'),
    fileService: previewFileService,
    haptics: { playFeedback: (kind) => console.debug(`Haptic feedback: ${kind}`) },
    TimePicker: PreviewTimePicker,
  };
}
