import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CrashReports } from '@/core/ports/crash-reports';
import { withoutMessage } from '../models/without-message';

/** firebase.json keeps collection off until `setEnabled`, whose choice the SDK stores. */
function openCrashlytics(): CrashReports {
  // Importing it throws in a build without Firebase's native part.
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();

  // Wraps the handler that the SDK has just installed, and through it the native crash.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handle(__DEV__ ? error : withoutMessage(error), isFatal),
  );

  return {
    isEnabled: () => crashlytics.isCrashlyticsCollectionEnabled,
    async setEnabled(enabled) {
      // While it is off the SDK still keeps crashes on the device, and would send them later.
      if (enabled) await sdk.deleteUnsentReports(crashlytics);
      await sdk.setCrashlyticsCollectionEnabled(crashlytics, enabled);
    },
    record(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        sdk.recordError(crashlytics, withoutMessage(error));
      }
    },
  };
}

const withFirebase: string[] = Constants.expoConfig?.extra?.firebasePlatforms ?? [];

/** Null in a build that was made without Firebase's config file. */
export const crashReports: CrashReports | null = withFirebase.includes(Platform.OS)
  ? openCrashlytics()
  : null;
