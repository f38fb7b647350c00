import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { AppState, Linking } from 'react-native';
import { VoiceField } from './voice-field';

jest.spyOn(console, 'info').mockImplementation(() => {});
jest.mock('expo-video', () => ({}));
jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: async () => {},
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

const NOTICE = 'Microphone access is off';
const recorder = { live: null, note: null, start: jest.fn() };
const recordButton = () => screen.getByRole('button', { name: 'Record' });

const comeBack = () =>
  act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });

function show(permission) {
  getRecordingPermissionsAsync.mockResolvedValue(permission);
  jest.spyOn(AppState, 'addEventListener').mockClear().mockReturnValue({ remove: jest.fn() });
  render(<VoiceField recorder={recorder} saved={null} onProblem={() => {}} />, {
    wrapper: HeroUINativeProviderRaw,
  });
}

test('check 11: a denied microphone links to settings, and works on coming back', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  show({ granted: false, canAskAgain: false });
  await screen.findByText(NOTICE);
  expect(recordButton()).toBeDisabled();
  await act(async () => fireEvent.press(screen.getByText('Open settings')));
  expect(openSettings).toHaveBeenCalled();

  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  await comeBack();
  expect(screen.queryByText(NOTICE)).toBeNull();
  expect(recordButton()).toBeEnabled();
});

test('the system asks only at the first tap, and a refusal records nothing', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  show({ granted: false, canAskAgain: true });
  await act(async () => {});
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(recordButton());
  await screen.findByText(NOTICE);
  await comeBack();
  expect(recordButton()).toBeDisabled();
  expect(recorder.start).not.toHaveBeenCalled();
});
