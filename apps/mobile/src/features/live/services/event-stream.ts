import { HEARTBEAT_MS, type LiveEvent, liveEvent } from '@ideas/contract';
import { attempt, noop } from 'es-toolkit';
import { createParser } from 'eventsource-parser';
import type { ApiClient } from '@/shared/infra/api-client';

export const SILENCE_LIMIT_MS = HEARTBEAT_MS * 2 + 5000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const LONGEST_RETRY_ON_RESUME_MS = 5000;
/** A stream that is cut sooner counts as a failure, since each opening refetches everything. */
const STEADY_AFTER_MS = 5000;

/** A connection to `GET /events` that reopens by itself. It starts paused. */
export class EventStream {
  private connection: AbortController | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private isWanted = false;
  private hasOpened = false;
  private failures = 0;
  private triedAt = 0;

  constructor(
    private readonly api: Pick<ApiClient, 'open'>,
    private readonly onEvent: (event: LiveEvent) => void,
  ) {}

  resume(): void {
    if (this.isWanted) return;
    this.isWanted = true;
    const waited = Math.max(0, Date.now() - this.triedAt);
    this.connectIn(Math.min(this.backOff(), LONGEST_RETRY_ON_RESUME_MS) - waited);
  }

  pause(): void {
    this.isWanted = false;
    if (this.hasOpened) this.failures = 0;
    clearTimeout(this.retry);
    this.connection?.abort();
    this.connection = null;
  }

  /** Spread out, so that a restarted server does not meet all its clients at once. */
  private backOff(): number {
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures, LONGEST_RETRY_MS);
    return longest * (0.5 + Math.random() / 2);
  }

  private connectIn(waitMs: number): void {
    this.retry = setTimeout(() => this.connect(), Math.max(0, waitMs));
  }

  private connect(): void {
    const connection = new AbortController();
    this.connection = connection;
    this.triedAt = Date.now();
    this.failures += 1;
    connection.signal.addEventListener('abort', () => {
      if (this.hasOpened && Date.now() - this.triedAt > STEADY_AFTER_MS) this.failures = 0;
      this.hasOpened = false;
      if (this.isWanted) this.connectIn(this.backOff());
    });
    // The API client itself hands a 401 to the session, which pauses this stream.
    void this.read(connection)
      .catch(noop)
      .finally(() => connection.abort());
  }

  private async read(connection: AbortController): Promise<void> {
    const { signal } = connection;
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const expectSignOfLife = (): void => {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => connection.abort(), SILENCE_LIMIT_MS);
    };
    signal.addEventListener('abort', () => clearTimeout(watchdog));
    expectSignOfLife();

    const response = await this.api.open('/events', { timeout: false, signal });
    const reader = response.body?.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: ({ data }) => this.receive(data) });
    while (reader) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      this.hasOpened = true;
      expectSignOfLife();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  /** A newer server may send kinds of event that this release does not know. */
  private receive(data: string): void {
    const [, json] = attempt(() => JSON.parse(data));
    const event = liveEvent.safeParse(json).data;
    if (event) this.onEvent(event);
  }
}
