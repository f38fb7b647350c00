import { randomUUID } from 'node:crypto';
import type { LiveEvent } from '@ideas/contract';
import { Injectable } from '@nestjs/common';
import { Client } from 'pg';
import { Database } from '../../database/database';
import { sql, type Transaction } from '../../database/sql';
import { Settings } from '../config/settings';
import { Log } from '../log';

/** An event for the app, or the order to close the streams whose sign-in has ended. */
export type Signal = LiveEvent | { type: 'sessions-ended' };

/** `userIds` is null when the signal is for everyone. */
export type SignalListener = (userIds: string[] | null, signal: Signal) => void;

type Envelope = [sender: string, userIds: string[], signal: Signal];

/** A NOTIFY payload holds 8,000 bytes. */
const IDS_PER_NOTIFY = 150;
const BATCH_MS = 20;
const RECONNECT_MS = 1000;

/**
 * Carries signals to this instance directly, and to the others by LISTEN/NOTIFY. They are sent
 * after the commit and in batches, because NOTIFY inside a transaction makes all commits queue.
 */
@Injectable()
export class LiveBus {
  private readonly instanceId = randomUUID();
  private listener: SignalListener | undefined;
  private outbox: string[] = [];
  private connection: Client | undefined;
  private stopped = false;

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  publish(tx: Transaction, userIds: string[], signal: Signal): void {
    tx.afterCommit(() => this.send(userIds, signal));
  }

  /** For a write that has committed already. */
  send(userIds: string[], signal: Signal): void {
    this.listener?.(userIds, signal);
    if (this.db.isEmbedded || userIds.length === 0) return;
    if (this.outbox.length === 0) setTimeout(() => this.flush(), BATCH_MS);
    for (let start = 0; start < userIds.length; start += IDS_PER_NOTIFY) {
      const envelope: Envelope = [
        this.instanceId,
        userIds.slice(start, start + IDS_PER_NOTIFY),
        signal,
      ];
      this.outbox.push(JSON.stringify(envelope));
    }
  }

  async listen(listener: SignalListener): Promise<void> {
    this.listener = listener;
    if (!this.db.isEmbedded) await this.connect();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.flush();
    await this.connection?.end();
  }

  private async flush(): Promise<void> {
    const batch = this.outbox;
    if (batch.length === 0) return;
    this.outbox = [];
    await this.db
      .rows(sql`SELECT count(pg_notify('live', payload)) FROM unnest(${batch}::text[]) payload`)
      .catch((error) => this.log.failure('Live events did not reach the other instances', error));
  }

  private async connect(): Promise<void> {
    if (this.stopped) return;
    const connection = new Client({
      connectionString: this.settings.env.DATABASE_URL,
      keepAlive: true,
    });
    this.connection = connection;
    connection
      .on('error', (error) => this.log.failure('Lost the connection for live events', error))
      .once('end', () => setTimeout(() => this.connect(), RECONNECT_MS).unref())
      .on('notification', ({ payload }) => {
        if (!payload || payload.includes(this.instanceId)) return;
        const [, userIds, signal] = JSON.parse(payload) as Envelope;
        this.listener?.(userIds, signal);
      });
    try {
      await connection.connect();
      await connection.query('LISTEN live');
      // Whatever was published while this instance was not listening is lost.
      this.listener?.(null, { type: 'everything' });
    } catch {
      await connection.end();
    }
  }
}
