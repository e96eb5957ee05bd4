// Checks the Android manifest and the iOS property list that `expo prebuild` writes from our config.

import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const app = join(import.meta.dirname, '../app');

let project: string;
let manifest: string;
let plist: Record<string, unknown>;

beforeAll(async () => {
  // Prebuild edits package.json, so it works on a copy.
  project = await mkdtemp(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(join(app, name), join(project, name), { recursive: true });
  }
  await symlink(join(app, '../node_modules'), join(project, 'node_modules'), 'junction');
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--template',
      join(app, '../node_modules/expo/template.tgz'),
    ],
    {
      cwd: project,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_ID: 'org.example.trips',
        ANDROID_MAPS_KEY: 'the-maps-key',
      },
    },
  );
  manifest = await readFile(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  plist = require('@expo/plist').default.parse(
    await readFile(join(project, 'ios/TravelMemory/Info.plist'), 'utf8'),
  );
}, 120_000);

afterAll(() => rm(project, { recursive: true, force: true }));

function permissions(removed: boolean) {
  return [...manifest.matchAll(/<uses-permission [^>]*"android\.permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort();
}

test('Android asks only for the network and for photos with their places', () => {
  expect(permissions(false)).toEqual([
    'ACCESS_MEDIA_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toMatch(/READ_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('Android has the maps key and the link scheme, and neither backups nor plain http', () => {
  expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="the-maps-key"');
  expect(manifest).toContain('android:scheme="travelmemory"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
});

test('iOS explains its two photo permissions, has the link scheme and forbids plain http', () => {
  expect(
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(plist.NSPhotoLibraryUsageDescription).toMatch(/photos that you choose/);
  expect(plist.CFBundleURLTypes).toEqual([
    { CFBundleURLSchemes: ['travelmemory', 'org.example.trips'] },
  ]);
  expect(plist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  expect(plist.UIUserInterfaceStyle).toBe('Automatic');
});
