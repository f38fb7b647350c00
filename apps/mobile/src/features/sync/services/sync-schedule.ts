const IDLE_MS = 60_000;
const RETRY_MS = [2000, 4000, 8000];
const LONGEST_RETRY_MS = 15_000;

/** Runs rounds one at a time: on request, soon after a bad one, and now and then when idle. */
export class SyncSchedule {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | null = null;
  private following: Promise<void> | null = null;
  private badRounds = 0;
  private isStopped = false;

  constructor(private readonly round: () => Promise<boolean>) {}

  /** Resolves after a round that began no earlier than this call. */
  now(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    if (!this.running) {
      this.running = this.run();
      return this.running;
    }
    this.following ??= this.running.then(() => {
      this.following = null;
      return this.now();
    });
    return this.following;
  }

  /** For a reconnection, which a running round's own requests can cause and must not repeat it. */
  wake(): void {
    if (!this.running) void this.now();
  }

  after(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.now(), delayMs);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    const wentWell = await this.round();
    this.after(wentWell ? IDLE_MS : (RETRY_MS[this.badRounds] ?? LONGEST_RETRY_MS));
    this.badRounds = wentWell ? 0 : this.badRounds + 1;
    this.running = null;
  }
}
