import * as sdk from '@react-native-firebase/crashlytics';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { Platform, Text } from 'react-native';
import { CrashBoundary, CrashReportsRow, crashReports } from '.';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { firebasePlatforms: ['ios', 'android'] } },
}));

jest.mock('@react-native-firebase/crashlytics', () => {
  const instance = { isCrashlyticsCollectionEnabled: false };
  const handleUncaught = jest.fn();
  return {
    handleUncaught,
    getCrashlytics() {
      globalThis.ErrorUtils.setGlobalHandler(handleUncaught);
      return instance;
    },
    deleteUnsentReports: jest.fn(async () => {}),
    recordError: jest.fn(),
    setCrashlyticsCollectionEnabled: jest.fn(async (_, enabled) => {
      instance.isCrashlyticsCollectionEnabled = enabled;
    }),
  };
});

const SWITCH_STATE = Platform.OS === 'ios' ? 'value' : 'on';
const PRIVATE = 'my secret idea\n    at noon with ada@example.com:12:30';

function show(element) {
  const client = new QueryClient({
    defaultOptions: { mutations: { gcTime: Number.POSITIVE_INFINITY } },
  });
  render(
    <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
      <QueryClientProvider client={client}>{element}</QueryClientProvider>
    </HeroUINativeProviderRaw>,
  );
}

function expectOnlyFrames({ message, stack }) {
  expect(message).toBe('TypeError');
  expect(stack).toContain('crash-report.test');
  expect(stack).not.toMatch(/secret|ada@/);
}

afterEach(async () => {
  await crashReports.setEnabled(false);
  jest.clearAllMocks();
});

test('nothing is recorded until the user agrees, and earlier crashes are dropped', async () => {
  show(<CrashReportsRow />);
  const control = () => screen.getByLabelText('Send crash reports');
  expect(control()).toHaveProp(SWITCH_STATE, false);
  await act(async () => crashReports.record(new Error('before')));
  expect(sdk.recordError).not.toHaveBeenCalled();
  expect(sdk.setCrashlyticsCollectionEnabled).not.toHaveBeenCalled();

  fireEvent(control(), 'valueChange', true);
  await waitFor(() => expect(control()).toHaveProp(SWITCH_STATE, true), { timeout: 30_000 });
  expect(crashReports.isEnabled()).toBe(true);
  expect(sdk.deleteUnsentReports.mock.invocationCallOrder[0]).toBeLessThan(
    sdk.setCrashlyticsCollectionEnabled.mock.invocationCallOrder[0],
  );
});

test('a screen that throws is reported without its message, and can be tried again', async () => {
  await crashReports.setEnabled(true);
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new TypeError(PRIVATE);
    return <Text>My ideas</Text>;
  }
  show(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expectOnlyFrames(sdk.recordError.mock.calls[0][1]);
  isBroken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('My ideas')).toBeOnTheScreen();
  complaints.mockRestore();
});

test("in a release build, an uncaught error reaches the SDK's handler without its message", () => {
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE), true);
  ErrorUtils.getGlobalHandler()(PRIVATE, false);
  release.restore();
  const [[error, isFatal], [thrownText]] = sdk.handleUncaught.mock.calls;
  expectOnlyFrames(error);
  expect(isFatal).toBe(true);
  expect([thrownText.message, thrownText.stack]).toEqual(['Error', 'Error']);
});

test('a build without Firebase never loads it', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { firebasePlatforms: [] } } }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    throw new Error('The native module is missing');
  });
  expect(require('./infra/crashlytics').crashReports).toBeNull();
});
