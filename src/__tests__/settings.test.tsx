import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import type { FakeServices } from '../../test/fakeServices';
import {
  createTestMatch,
  createTouchRaid,
  FINISH_FROM_FIRST_HALF,
  playMatch,
  TEST_TEAMS,
} from '../../test/matchBuilders';
import { createTestServices, launchApp, renderApp } from '../../test/renderApp';
import { suspendApp } from '../../test/systemEvents';
import { getControl, pressButtons, pressControl, typeText } from '../../test/userActions';

const FINISHED_MATCH = playMatch(createTouchRaid('A1', ['B1']), ...FINISH_FROM_FIRST_HALF);

describe('preferences', () => {
  test('Dark makes the status bar light', async () => {
    await renderApp('/settings');

    await pressControl('radio', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  test('nothing is drawn until the stored theme is read', async () => {
    const services = await createTestServices();
    jest.spyOn(services.keyValueStore, 'get').mockReturnValue(new Promise(() => {}));

    await launchApp(services);

    expect(screen.queryByText('Raidbook')).not.toBeOnTheScreen();
  });

  test('Haptics off silences a logged raid', async () => {
    const { haptics } = await renderApp('/settings', { matches: [createTestMatch()] });

    await pressControl('switch', 'Haptics');
    await pressControl('tab', 'Home');
    await pressButtons('Resume match', 'A1', /^Confirm/);

    expect(haptics.playFeedback).not.toHaveBeenCalled();
  });

  test('unreadable settings are replaced only on request', async () => {
    const { keyValueStore } = await renderApp('/settings', { values: { settings: '{' } });

    await pressControl('radio', 'Dark');
    expect(await keyValueStore.get('settings')).toBe('{');

    await pressButtons(/Replace them/);
    expect(await keyValueStore.get('settings')).toContain('"theme":"DARK"');
  });
});

describe('the daily reminder', () => {
  async function enableReminder() {
    const { reminderScheduler } = await renderApp('/settings');
    await pressControl('switch', 'Daily reminder');
    return reminderScheduler;
  }

  test('is scheduled once, for 18:00', async () => {
    const scheduler = await enableReminder();

    expect(scheduler.scheduleDailyReminder.mock.calls).toEqual([['18:00']]);
  });

  test('moves to a picked time', async () => {
    const scheduler = await enableReminder();

    await pressButtons('Reminder time, 18:00');
    await typeText('Time', '07:30');

    expect(scheduler.scheduleDailyReminder).toHaveBeenLastCalledWith('07:30');
  });

  test('is cancelled when switched off', async () => {
    const scheduler = await enableReminder();

    await pressControl('switch', 'Daily reminder');

    expect(scheduler.cancelReminder).toHaveBeenCalledTimes(1);
  });

  test('is cancelled by Delete all data', async () => {
    const scheduler = await enableReminder();

    await pressButtons('Delete all data', 'Delete all');

    expect(scheduler.cancelReminder).toHaveBeenCalledTimes(1);
  });

  test('stays off and links to system settings when permission is denied', async () => {
    const { reminderScheduler } = await renderApp('/settings');
    reminderScheduler.requestPermission.mockResolvedValue(false);

    await pressControl('switch', 'Daily reminder');
    await pressButtons(/Open settings/);

    expect(getControl('switch', 'Daily reminder')).not.toBeChecked();
    expect(reminderScheduler.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('turns off with the note when permission is revoked later', async () => {
    const scheduler = await enableReminder();

    scheduler.hasPermission.mockResolvedValue(false);
    await suspendApp(1000);

    expect(getControl('switch', 'Daily reminder')).not.toBeChecked();
    expect(screen.getByText(/Notifications are off for Raidbook/)).toBeOnTheScreen();
  });

  test('stays off with a message when scheduling fails', async () => {
    const { reminderScheduler } = await renderApp('/settings');
    reminderScheduler.scheduleDailyReminder.mockRejectedValue(new Error('alarm limit reached'));

    await pressControl('switch', 'Daily reminder');

    expect(getControl('switch', 'Daily reminder')).not.toBeChecked();
    expect(screen.getByText(/^Could not update the daily reminder/)).toBeOnTheScreen();
  });
});

describe('your data', () => {
  function selectFile({ fileService }: FakeServices, text: string, byteCount = text.length) {
    fileService.pickFile.mockResolvedValue({ byteCount, readText: async () => text });
    return pressButtons('Restore from a file');
  }

  async function backUpOneMatch() {
    const services = await renderApp('/settings', {
      matches: [FINISHED_MATCH],
      teams: [TEST_TEAMS.A, TEST_TEAMS.B],
    });
    await pressButtons('Back up to a file');
    const [, , backupText] = services.fileService.shareTextFile.mock.calls[0];
    return { services, backupText };
  }

  test('Delete all data empties Home', async () => {
    await renderApp('/settings', { matches: [FINISHED_MATCH] });

    await pressButtons('Delete all data', 'Delete all', 'OK');
    await pressControl('tab', 'Home');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  test('Restore says what it will add, and then adds it', async () => {
    const { services, backupText } = await backUpOneMatch();
    await pressButtons('Delete all data', 'Delete all', 'OK');

    await selectFile(services, backupText);
    expect(screen.getByText(/^This adds 1 match and 2 teams\./)).toBeOnTheScreen();

    await pressButtons('Restore', 'OK');
    await pressControl('tab', 'Home');
    expect(getControl('button', /^Tigers 1, Hawks 0/)).toBeOnTheScreen();
  });

  test('restoring what is already there adds nothing', async () => {
    const { services, backupText } = await backUpOneMatch();

    await selectFile(services, backupText);

    expect(getControl('heading', 'Nothing to add')).toBeOnTheScreen();
  });

  test.each([
    ['foreign', '{"hello":1}', 11, /not a Raidbook backup/],
    ['truncated', '{"fileType":"raidbook-backup","forma', 36, /incomplete/],
    ['newer', '{"fileType":"raidbook-backup","formatVersion":2}', 48, /newer version/],
    ['oversized', '', 200_000_001, /over the limit of 200 MB/],
  ])('a %s file is refused with its cause', async (_, text, byteCount, expectedMessage) => {
    await selectFile(await renderApp('/settings'), text, byteCount);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
