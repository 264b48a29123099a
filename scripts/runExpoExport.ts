import { execFileSync } from 'node:child_process';

/** Runs `expo export` offline in `projectDirectory`, and throws when it exits with a non-zero status. */
export function runExpoExport(projectDirectory: string, outputDirectory: string, flags: string[]): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDirectory, ...flags],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}
