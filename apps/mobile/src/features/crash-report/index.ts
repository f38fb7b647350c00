export { crashReports } from './infra/crashlytics';
export { CrashBoundary } from './presentations/crash-boundary';
export { CrashReportsRow } from './presentations/crash-reports-row';
