import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { reminderScheduler } from '../reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function createPermission(granted: boolean) {
  return { granted } as Notifications.NotificationPermissionsStatus;
}

test.each([true, false])('hasPermission resolves to %s without prompting', async (granted) => {
  notifications.getPermissionsAsync.mockResolvedValueOnce(createPermission(granted));

  expect(await reminderScheduler.hasPermission()).toBe(granted);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('requestPermission resolves to the prompt result %s', async (granted) => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce(createPermission(granted));

  expect(await reminderScheduler.requestPermission()).toBe(granted);
});

test('requestPermission creates the channel before prompting', async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce(createPermission(true));

  await reminderScheduler.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

test('scheduleDailyReminder schedules a daily trigger on its channel', async () => {
  await reminderScheduler.scheduleDailyReminder('07:05');

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Daily reminder',
    importance: 5,
  });
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'reminders' } }),
  );
});

test('rescheduling reuses the notification identifier', async () => {
  await reminderScheduler.scheduleDailyReminder('18:00');
  await reminderScheduler.scheduleDailyReminder('19:30');

  const identifiers = notifications.scheduleNotificationAsync.mock.calls.map(
    ([request]) => request.identifier,
  );
  expect(identifiers).toEqual(['daily-reminder', 'daily-reminder']);
});

test('scheduling registers no foreground presentation handler', async () => {
  await reminderScheduler.scheduleDailyReminder('18:00');

  expect(notifications.setNotificationHandler).not.toHaveBeenCalled();
});

test('cancelReminder cancels the notification by its identifier', async () => {
  await reminderScheduler.cancelReminder();

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test("openSystemSettings opens the app's system settings", async () => {
  await reminderScheduler.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
