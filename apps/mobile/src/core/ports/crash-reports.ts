/** Sends nothing until it is turned on, and never a user's content or identity. */
export interface CrashReports {
  isEnabled(): boolean;
  /** The choice outlives the app. */
  setEnabled(enabled: boolean): Promise<void>;
  record(error: unknown): void;
}
