import { APP_ID } from '@ideas/contract';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Idea Sharing',
  slug: 'idea-sharing',
  version: '0.1.0',
  scheme: APP_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-router', 'expo-secure-store', 'expo-web-browser'],
};

export default config;
