import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import app from '../app.json';
import { devDependencies } from '../package.json';
import { PALETTES } from '../src/shared/design/tokens';
import { EXPO_CLI, EXPO_ENV } from './expo';

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...EXPO_ENV }, encoding: 'utf8' },
  ),
)._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these in, and Expo's own view of the manifest lacks them. */
function libraryPermissions(name) {
  const path = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  const found = xml.matchAll(/<uses-permission\s+android:name="(.+?)"/g);
  return [...found].map(([, permission]) => permission);
}

test('iOS asks for location while in use, and nothing else', () => {
  const keys = Object.keys(ios.infoPlist);
  expect(keys.filter((key) => /UsageDescription|Background/.test(key))).toEqual(
    // The development client's build step takes the first out of a release.
    ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'],
  );
  expect(ios.entitlements).toEqual({});
});

test('Android holds only the permissions that the app uses', () => {
  const held = new Set(
    Object.keys(devDependencies).flatMap(libraryPermissions),
  );
  for (const { $: entry } of manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') held.delete(entry['android:name']);
    else held.add(entry['android:name']);
  }
  expect([...held].map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BILLING',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('a typed location stays out of cloud backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
});

test('the splash screen and the icon use the palette', () => {
  const [, splash] = app.expo.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  expect(splash.backgroundColor).toBe(PALETTES.light.page);
  expect(splash.dark.backgroundColor).toBe(PALETTES.dark.page);
  expect(app.expo.android.adaptiveIcon.backgroundColor).toBe(
    PALETTES.light.hero,
  );
});
