import { PassThrough, type Readable } from 'node:stream';
import { HEARTBEAT_MS, type LiveEvent } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import type { Viewer } from '../../common/http/viewer';
import { LiveBus, type Signal } from '../../common/live/live-bus';
import { Log } from '../../common/log';
import { Problem } from '../../common/problem';
import { SessionService } from '../auth/session.service';

interface Stream {
  tokenHash: string;
  output: PassThrough;
}

const MAX_STREAMS_PER_ACCOUNT = 20;
const MAX_UNSENT_BYTES = 64 * 1024;

function frame(event: LiveEvent): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

/** A client that has stopped reading is dropped. It catches up when it connects again. */
function write({ output }: Stream, text: string): void {
  if (output.writableLength > MAX_UNSENT_BYTES) output.destroy();
  else if (output.writable) output.write(text);
}

/** The open `GET /events` streams of this instance. */
@Injectable()
export class EventStreams {
  private readonly byUser = new Map<string, Set<Stream>>();
  private heartbeat: NodeJS.Timeout | undefined;

  constructor(
    private readonly bus: LiveBus,
    private readonly sessions: SessionService,
    private readonly log: Log,
  ) {}

  async start(): Promise<void> {
    await this.bus.listen((userIds, signal) => this.deliver(this.streamsOf(userIds), signal));
    this.heartbeat = setInterval(() => {
      const streams = this.streamsOf(null);
      for (const stream of streams) write(stream, ':\n\n');
      this.closeEnded(streams);
    }, HEARTBEAT_MS);
  }

  open({ id, tokenHash }: Viewer): Readable {
    if (!this.heartbeat) throw new Problem('UNAVAILABLE');
    const stream = { tokenHash, output: new PassThrough() };
    const streams = this.byUser.get(id) ?? new Set();
    const [oldest] = streams;
    if (streams.size >= MAX_STREAMS_PER_ACCOUNT) oldest?.output.destroy();
    this.byUser.set(id, streams.add(stream));
    stream.output.once('close', () => {
      streams.delete(stream);
      if (streams.size === 0) this.byUser.delete(id);
    });
    write(stream, frame({ type: 'everything' }));
    return stream.output;
  }

  closeAll(): void {
    clearInterval(this.heartbeat);
    this.heartbeat = undefined;
    for (const { output } of this.streamsOf(null)) output.end();
  }

  private streamsOf(userIds: string[] | null): Stream[] {
    return (userIds ?? [...this.byUser.keys()]).flatMap((id) => [...(this.byUser.get(id) ?? [])]);
  }

  private deliver(streams: Stream[], signal: Signal): void {
    if (streams.length === 0) return;
    if (signal.type === 'sessions-ended') {
      this.closeEnded(streams);
      return;
    }
    const text = frame(signal);
    for (const stream of streams) write(stream, text);
  }

  private closeEnded(streams: Stream[]): void {
    if (streams.length === 0) return;
    this.sessions.stillOpen(streams.map(({ tokenHash }) => tokenHash)).then(
      (open) => {
        for (const { tokenHash, output } of streams) if (!open.has(tokenHash)) output.end();
      },
      (error) => this.log.failure('Could not check the sign-ins of event streams', error),
    );
  }
}
