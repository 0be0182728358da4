import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"/g;

async function runExpoCommand(binName: string, ...args: string[]) {
  const binPath = createRequire(import.meta.url).resolve(`expo/bin/${binName}`);
  const { stdout } = await promisify(execFile)(process.execPath, [binPath, ...args, '--json'], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return JSON.parse(stdout);
}

/** Returns the permissions that Gradle merges into the app's manifest from linked libraries. */
async function listLibraryPermissions(): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all([
    runExpoCommand('autolinking', 'resolve', '--platform', 'android'),
    runExpoCommand('autolinking', 'react-native-config', '--platform', 'android'),
  ]);
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src', 'main', 'AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PERMISSION_ELEMENT)])
    .map(([, permission]) => permission);
}

let manifest;
let infoPlist;
let libraryPermissions;

beforeAll(async () => {
  let config;
  [config, libraryPermissions] = await Promise.all([
    runExpoCommand('cli', 'config', '--type', 'introspect'),
    listLibraryPermissions(),
  ]);
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

describe('Android', () => {
  test('has no microphone, storage, location or overlay permission, nor any other unused one', () => {
    const permissions = new Set(libraryPermissions);
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test('has one foreground service, for background audio', () => {
    const services = manifest.application[0].service;

    expect(services.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  });
});

describe('iOS', () => {
  test('has no usage description, so it can ask for no permission', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('has one background mode, for audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test("keeps favorites and lists in the device's backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});
