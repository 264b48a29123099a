import type { ReminderScheduler } from '@/services/types';

export function createPreviewReminderScheduler(isPermissionGranted: boolean): ReminderScheduler {
  return {
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    scheduleDailyReminder: async (time) => console.debug(`Reminder scheduled daily at ${time}`),
    cancelReminder: async () => console.debug('Reminder cancelled'),
    openSystemSettings: async () => console.debug('System settings requested'),
  };
}
