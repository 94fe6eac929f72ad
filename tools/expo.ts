import { spawnSync } from 'node:child_process';

/**
 * Runs Expo's command line with no telemetry and, unless `env` says otherwise, no need of a
 * connection. Exits if it fails.
 */
export function expo(args: readonly string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
