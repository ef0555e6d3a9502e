import { execFileSync } from 'node:child_process';

/** Keeps Expo's commands off the network and gives the web real sheets. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_WEB_MODAL: '1',
};

export const EXPO_CLI = 'node_modules/expo/bin/cli';

export function exportApp(
  platform: 'web' | 'ios' | 'android',
  folder: string,
): void {
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', platform, '--output-dir', folder],
    {
      env: { ...process.env, ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
