import * as v from 'valibot';

import type { Settings } from '@/logic/settings';

import { FormatSchema } from './common';

export const SettingsSchema: v.GenericSchema<Settings> = v.object({
  theme: v.picklist(['SYSTEM', 'LIGHT', 'DARK']),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  reminderPermissionDenied: v.boolean(),
  haptics: v.boolean(),
  lastMatchOptions: v.object({
    format: FormatSchema,
    halfMinutes: v.string(),
    breakMinutes: v.string(),
    overtimeEnabled: v.boolean(),
    overtimeMinutes: v.string(),
    superTackleEnabled: v.boolean(),
    doOrDieEnabled: v.boolean(),
  }),
});
