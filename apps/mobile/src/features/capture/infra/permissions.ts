import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import type { Access, Resource } from '../models/access';

const CALLS = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  gallery: { check: getMediaLibraryPermissionsAsync, ask: requestMediaLibraryPermissionsAsync },
  microphone: { check: getRecordingPermissionsAsync, ask: requestRecordingPermissionsAsync },
};

/** Never prompts. Null while the system would still ask, as Android does after a first refusal. */
export async function checkAccess(resource: Resource): Promise<Access | null> {
  const { granted, canAskAgain } = await CALLS[resource].check();
  if (granted) return 'open';
  return canAskAgain ? null : 'denied';
}

export async function requestAccess(resource: Resource): Promise<Access> {
  return (await CALLS[resource].ask()).granted ? 'open' : 'denied';
}

export function openSettings(_resource: Resource): Promise<void> {
  return Linking.openSettings();
}
