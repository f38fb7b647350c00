import { APP_ID } from '@ideas/contract';
import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';
import firebaseFiles from './firebase-files';

const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

/** Every plugin that needs a permission is given the same words, or it writes its own. */
const REASONS = {
  cameraPermission: 'The camera takes the photos that you keep as ideas.',
  microphonePermission: 'The microphone records the ideas that you speak.',
  photosPermission: 'A photo that you pick from your library becomes an idea.',
};

/** Expo's template and libraries ask for these, and nothing in the app uses them. */
const UNUSED_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'ACCESS_WIFI_STATE'];

const firebasePlatforms = (['ios', 'android'] as const).filter((name) => firebaseFiles[name]);
const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** On Android, AsyncStorage refuses writes past 6 MB unless it is told otherwise. */
const withRoomForIdeas: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => !('key' in line && line.key === key));
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '1024' }] };
  });

const config: ExpoConfig = {
  name: 'Idea Sharing',
  slug: 'idea-sharing',
  version: '0.1.0',
  scheme: APP_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFB627' },
    // A backup would keep ideas that signing out or deleting the account has wiped.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Set by the web build alone: Expo does not support a base path in phone builds.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { firebasePlatforms },
  plugins: [
    'expo-router',
    'expo-web-browser',
    'expo-iap',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-camera', { ...REASONS, barcodeScannerEnabled: false }],
    ['expo-image-picker', REASONS],
    ['expo-audio', { ...REASONS, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
        ios: firebaseFiles.ios ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F4F4F2',
        dark: { backgroundColor: '#121211' },
      },
    ],
    ...(firebasePlatforms.length > 0 ? FIREBASE_PLUGINS : []),
  ],
};

export default withRoomForIdeas(config);
