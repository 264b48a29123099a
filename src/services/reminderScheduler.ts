import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { parseTimeOfDay } from './timeOfDay';
import type { ReminderScheduler } from './types';

/** Scheduling under an existing identifier replaces that notification. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** Android 13 and later show the permission prompt only after a channel exists. No-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/**
 * No notification handler is registered: without one, expo-notifications presents nothing while the app is
 * in the foreground, so a reminder never covers a live match.
 */
export const reminderScheduler: ReminderScheduler = {
  async hasPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted;
  },

  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async scheduleDailyReminder(time) {
    const date = parseTimeOfDay(time);
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title: 'Kabaddi today?', body: 'Log your match in Raidbook, raid by raid.' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: date.getHours(),
        minute: date.getMinutes(),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),

  openSystemSettings: () => Linking.openSettings(),
};
