import { execFileSync } from 'node:child_process';

import packageJson from '../../package.json';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;

test('the app version comes from package.json', () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
});

test('AsyncStorage may grow to 512 MB on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('iOS device backups include AsyncStorage', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('the Android app manifest requests only INTERNET and VIBRATE', () => {
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];

  const requestedNames = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(requestedNames).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});
