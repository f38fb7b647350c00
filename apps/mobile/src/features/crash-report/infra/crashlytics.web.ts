import type { CrashReports } from '@/core/ports/crash-reports';

/** Crashlytics has no web version. */
export const crashReports: CrashReports | null = null;
