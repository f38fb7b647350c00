import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { APP_ID } from '@ideas/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '..');
const COPIED = [
  'app.config.ts',
  'assets',
  'firebase-files.js',
  'firebase.json',
  'package.json',
  'react-native.config.js',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST = 'ios/IdeaSharing/Info.plist';

/** Generates the native projects in a copy of the app, for the enclosing `describe`. */
function usePrebuild(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'ideas-prebuild-'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const run = (program, ...args) =>
    promisify(execFile)(process.execPath, [join(APP, 'node_modules/expo/bin', program), ...args], {
      cwd: folder,
      env,
      maxBuffer: 2 ** 24,
    });
  const json = async (...command) => JSON.parse((await run(...command, '--json')).stdout);

  beforeAll(async () => {
    for (const name of COPIED) cpSync(join(APP, name), join(folder, name), { recursive: true });
    for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
    symlinkSync(join(APP, 'node_modules'), join(folder, 'node_modules'), 'junction');
    await run('cli', 'prebuild', '--no-install');
  }, 300_000);
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  return {
    read: (path) => readFileSync(join(folder, path), 'utf8'),
    config: () => json('cli', 'config', '--type', 'public'),
    async linkedFirebase(platform) {
      const { dependencies } = await json('autolinking', 'react-native-config', '-p', platform);
      expect(Object.keys(dependencies)).toContain('react-native-screens');
      return Object.keys(dependencies).filter((name) => name.includes('firebase'));
    },
  };
}

function permissionsIn(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="[^"]*\.(\w+)"[^>]*>/g)].map(
    ([tag, name]) => ({ name, isRemoved: tag.includes('tools:node="remove"') }),
  );
}

/** Gradle merges the manifests of the app's libraries into its own. */
function libraryManifests() {
  const { dependencies } = JSON.parse(readFileSync(join(APP, 'package.json'), 'utf8'));
  return Object.keys(dependencies)
    .filter((name) => !name.includes('firebase'))
    .map((name) => join(APP, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

describe('the native projects', () => {
  const project = usePrebuild({ '.env': 'BUILD_NUMBER=7' });

  test('Android asks for the permissions that the app uses, and no others', () => {
    const all = [project.read(MANIFEST), ...libraryManifests()].flatMap(permissionsIn);
    const removed = all.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const asked = new Set(all.map(({ name }) => name).filter((name) => !removed.includes(name)));
    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BILLING',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    const storage = project.read(MANIFEST).match(/_EXTERNAL_STORAGE" android:maxSdkVersion="32"/g);
    expect(storage).toHaveLength(2);
    expect(project.read(MANIFEST)).not.toContain('<service');
  });

  test('iOS explains camera, microphone and photos in our words, and asks for no more', () => {
    const reasons = project
      .read(PLIST)
      .matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g);
    expect(Object.fromEntries([...reasons].map(([, name, text]) => [name, text]))).toEqual({
      Camera: 'The camera takes the photos that you keep as ideas.',
      Microphone: 'The microphone records the ideas that you speak.',
      PhotoLibrary: 'A photo that you pick from your library becomes an idea.',
    });
    expect(project.read(PLIST)).not.toContain('UIBackgroundModes');
    expect(project.read('ios/IdeaSharing/IdeaSharing.entitlements')).not.toContain('<key>');
  });

  test('both open the links that sign-in and invitations use', () => {
    expect(project.read(MANIFEST)).toContain(`<data android:scheme="${APP_ID}"/>`);
    expect(project.read(PLIST)).toMatch(
      new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${APP_ID}<`),
    );
  });

  test('plain http is refused, except in a debug build', () => {
    expect(project.read(MANIFEST)).toContain('android:usesCleartextTraffic="false"');
    expect(project.read('android/app/src/debug/AndroidManifest.xml')).toMatch(
      /usesCleartextTraffic="true".*tools:replace="android:usesCleartextTraffic"/,
    );
    expect(project.read(PLIST)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  test('Android has room for ideas, and backs none of them up', () => {
    expect(project.read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
    expect(project.read(MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('BUILD_NUMBER in .env reaches both', () => {
    expect(project.read('android/app/build.gradle')).toContain('versionCode 7');
    expect(project.read(PLIST)).toMatch(/CFBundleVersion<\/key>\s*<string>7</);
  });

  test('without its files, Firebase is left out', async () => {
    expect(await project.linkedFirebase('android')).toEqual([]);
    expect(await project.linkedFirebase('ios')).toEqual([]);
    expect(project.read('android/app/build.gradle')).not.toMatch(/google-services|crashlytics/);
    expect(project.read('ios/IdeaSharing/AppDelegate.swift')).not.toContain('Firebase');
    expect((await project.config()).extra.firebasePlatforms).toEqual([]);
  });
});

describe("the native projects with Firebase's files", () => {
  const project = usePrebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
  });

  test('Crashlytics is built in, and starts off', async () => {
    expect(await project.linkedFirebase('android')).toHaveLength(2);
    expect(await project.linkedFirebase('ios')).toHaveLength(2);
    expect(project.read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
    expect(project.read('ios/IdeaSharing/AppDelegate.swift')).toContain('FirebaseApp.configure()');
    expect(JSON.parse(project.read('ios/Podfile.properties.json'))).toMatchObject({
      'ios.useFrameworks': 'dynamic',
    });
    expect((await project.config()).extra.firebasePlatforms).toEqual(['ios', 'android']);
    expect(JSON.parse(project.read('firebase.json'))['react-native']).toEqual({
      app_data_collection_default_enabled: false,
      crashlytics_auto_collection_enabled: false,
    });
  });
});
