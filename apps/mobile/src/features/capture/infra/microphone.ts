import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import type { OpenMicrophone } from '../services/recording';
import { takeBytes } from './temporary-file';

const AWAKE_TAG = 'recording';

/** The presets record AMR on Android or stereo, so AAC in MP4 is spelled out. */
const AAC: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** Lets a take be heard from the speaker, also with the ringer off. */
export function allowPlayback(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

/**
 * The recorder is not a hook's, which would release it with the screen and lose the take.
 * `onInterrupted` must stop it: the system may kill a background app, and an open MP4 is unplayable.
 */
export async function openMicrophone(onInterrupted: () => void): Promise<OpenMicrophone> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder({
    ...AAC,
    ...(Platform.OS === 'ios' ? AAC.ios : AAC.android),
  });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    await allowPlayback();
    throw error;
  }
  void activateKeepAwakeAsync(AWAKE_TAG);
  const leaving = AppState.addEventListener('change', (state) => {
    if (state === 'background') onInterrupted();
  });

  return {
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    read() {
      const { durationMillis, metering = Number.NEGATIVE_INFINITY } = recorder.getStatus();
      return { isRecording: recorder.isRecording, elapsedMs: durationMillis, decibels: metering };
    },
    async stop() {
      leaving.remove();
      void deactivateKeepAwake(AWAKE_TAG);
      try {
        await recorder.stop();
        return recorder.uri ? await takeBytes(recorder.uri) : new Uint8Array();
      } finally {
        recorder.release();
        allowPlayback().catch(() => undefined);
      }
    },
  };
}
