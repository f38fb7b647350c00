/** The running copies of the app that share one storage: one on a phone, a tab each on the web. */
export interface Instances {
  /** Runs the task while no other task of that name runs, here or in another copy. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Tells the other copies that these stored keys changed. */
  announce(keys: string[]): void;
  onAnnounce(listener: (keys: string[]) => void): () => void;
}
