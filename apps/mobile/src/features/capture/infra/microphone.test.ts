import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { Recording } from '../services/recording';
import { openMicrophone } from './microphone';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(async () => {}),
  AudioModule: { AudioRecorder: jest.fn() },
}));

/** Behaves as expo-audio's native recorders do: the duration stands still in a pause, and stop resets it. */
function nativeRecorder(content) {
  const file = new File(Paths.cache, 'take.m4a');
  let earlierMs = 0;
  let since = 0;
  const recorder = {
    uri: file.uri,
    isRecording: false,
    prepareToRecordAsync: async () => file.create({ overwrite: true }),
    record() {
      since = Date.now();
      recorder.isRecording = true;
    },
    pause() {
      earlierMs = recorder.getStatus().durationMillis;
      recorder.isRecording = false;
    },
    getStatus: () => ({
      durationMillis: earlierMs + (recorder.isRecording ? Date.now() - since : 0),
      metering: -11,
    }),
    async stop() {
      earlierMs = 0;
      recorder.isRecording = false;
      file.write(content);
    },
    release: jest.fn(),
  };
  return recorder;
}

const SOUND = new Uint8Array([1, 2, 3]);

async function record(content = SOUND) {
  const native = nativeRecorder(content);
  AudioModule.AudioRecorder.mockImplementation(() => native);
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
  const microphone = await openMicrophone(() => recording.finish('interruption'));
  const recording = new Recording(microphone, listeners);
  return { native, recording, ...listeners };
}

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

test('it records AAC in MP4, shows the level, and leaves nothing behind', async () => {
  const { native, recording, onProgress, onEnd } = await record();
  const format =
    Platform.OS === 'ios'
      ? { outputFormat: 'aac ' }
      : { outputFormat: 'mpeg4', audioEncoder: 'aac' };
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ extension: '.m4a', ...format }),
  );
  await pass(10);
  expect(onProgress).toHaveBeenLastCalledWith({ isPaused: false, elapsedMs: 10_000, level: 0.8 });

  await recording.finish();
  expect(onEnd.mock.calls).toEqual([[{ bytes: SOUND, durationSec: 10 }, 'user']]);
  expect(new File(native.uri).exists).toBe(false);
  expect(native.release).toHaveBeenCalled();
  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test('a call at 20 seconds keeps the 20 seconds', async () => {
  const { native, onEnd } = await record();
  await pass(20);
  native.pause();
  await pass(60);
  expect(onEnd.mock.calls).toEqual([[{ bytes: SOUND, durationSec: 20 }, 'interruption']]);
});

test('leaving the app closes the file, even in a pause', async () => {
  const { recording, onEnd } = await record();
  await pass(5);
  recording.togglePause();
  AppState.addEventListener.mock.lastCall[1]('background');
  await pass(0);
  expect(onEnd.mock.calls).toEqual([[{ bytes: SOUND, durationSec: 5 }, 'interruption']]);
});

test('a pause holds when the system resumes it, and does not count toward the cap', async () => {
  const { native, recording, onEnd } = await record();
  await pass(100);
  recording.togglePause();
  native.record();
  await pass(600);
  recording.togglePause();
  await pass(199);
  expect(onEnd).not.toHaveBeenCalled();
  await pass(2);
  expect(onEnd.mock.calls).toEqual([[{ bytes: SOUND, durationSec: 300 }, 'limit']]);
});

test.each([
  ['an empty file', new Uint8Array(), 5],
  ['a slip of the finger', SOUND, 0.2],
])('%s is no take', async (_name, content, seconds) => {
  const { recording, onEnd } = await record(content);
  await pass(seconds);
  await recording.finish();
  expect(onEnd.mock.calls).toEqual([[null, 'user']]);
});
