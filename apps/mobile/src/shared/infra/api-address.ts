import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 8080;

function findAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (Platform.OS === 'web') {
    const { origin, hostname } = window.location;
    return configured || (__DEV__ ? `http://${hostname}:${DEVELOPMENT_PORT}` : origin);
  }
  if (__DEV__) {
    const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configured || `http://${bundlerHost}:${DEVELOPMENT_PORT}`;
  }
  if (!configured?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL, and it must start with https://');
  }
  return configured;
}

export const API_URL: string = findAddress();
