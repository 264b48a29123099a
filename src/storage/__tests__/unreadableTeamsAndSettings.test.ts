import {
  createBackupText,
  launchPopulatedStores,
  readScores,
  relaunchStores,
  restoreBackupText,
  waitUntilIdle,
} from '../../../test/storeBuilders';
import { CORRUPTIONS, launchWithDefect, MISSING_VALUE, NEWER_VALUE } from '../../../test/storeDefects';

describe.each(['team:tigers', 'settings'])('%s', (key) => {
  test.each([...CORRUPTIONS, MISSING_VALUE, NEWER_VALUE])(
    'is $description: every match opens',
    async (defect) => {
      const stores = await launchWithDefect(key, defect);

      expect(await readScores(stores)).toEqual({ finished: '2–0', abandoned: '3–0', live: '1–0' });
    },
  );
});

describe.each([...CORRUPTIONS, NEWER_VALUE])('a team that is $description', (defect) => {
  test(`is reported as ${defect.error} beside the readable teams`, async () => {
    const { teamStore } = await launchWithDefect('team:tigers', defect);

    expect(teamStore.getSnapshot()).toMatchObject({
      status: 'READY',
      teams: [{ name: 'Hawks' }],
      unreadableTeams: [{ id: 'tigers', error: defect.error }],
    });
  });

  test('is not overwritten by a restore', async () => {
    const backupText = await createBackupText(await launchPopulatedStores());
    const stores = await launchWithDefect('team:tigers', defect);

    await restoreBackupText(stores, backupText);

    expect(stores.storage.snapshots).toEqual([]);
  });
});

test('an unreadable team can be deleted', async () => {
  const { teamStore, storage } = await launchWithDefect('team:tigers', NEWER_VALUE);

  teamStore.deleteTeam('tigers');
  await waitUntilIdle();

  expect(teamStore.getSnapshot().unreadableTeams).toEqual([]);
  expect(storage.values.has('team:tigers')).toBe(false);
});

describe.each([...CORRUPTIONS, NEWER_VALUE])('a settings value that is $description', (defect) => {
  test(`is reported as ${defect.error}, with the default settings in use`, async () => {
    const { settingsStore } = await launchWithDefect('settings', defect);

    expect(settingsStore.getSnapshot()).toMatchObject({
      status: defect.error,
      settings: { theme: 'SYSTEM' },
    });
  });

  test('is not overwritten by a change, which applies in memory', async () => {
    const { settingsStore, storage } = await launchWithDefect('settings', defect);

    settingsStore.updateSettings({ theme: 'LIGHT' });
    await waitUntilIdle();

    expect(settingsStore.getSnapshot().settings.theme).toBe('LIGHT');
    expect(storage.snapshots).toEqual([]);
  });
});

test('a missing settings value gives the default settings', async () => {
  const { settingsStore } = await launchWithDefect('settings', MISSING_VALUE);

  expect(settingsStore.getSnapshot()).toMatchObject({ status: 'READY', settings: { theme: 'SYSTEM' } });
});

test('overwriteStoredSettings replaces a corrupt value with the settings in memory', async () => {
  const stores = await launchWithDefect('settings', { transformValue: () => '{' });
  stores.settingsStore.updateSettings({ theme: 'LIGHT' });

  stores.settingsStore.overwriteStoredSettings();
  await waitUntilIdle();

  const { settingsStore } = await relaunchStores(stores);
  expect(settingsStore.getSnapshot()).toMatchObject({ status: 'READY', settings: { theme: 'LIGHT' } });
});
