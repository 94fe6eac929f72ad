import { spawnSync } from 'node:child_process';

/** Runs Expo's command line with no telemetry and no need of a connection. Exits if it fails. */
export function expo(...args: string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
