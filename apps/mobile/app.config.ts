import { APP_ID } from '@ideas/contract';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Idea Sharing',
  slug: 'idea-sharing',
  version: '0.1.0',
  scheme: APP_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFB627' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F4F4F2',
        dark: { backgroundColor: '#121211' },
      },
    ],
  ],
};

export default config;
