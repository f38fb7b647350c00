import type { Person } from '@ideas/contract';
import type { Device } from '@/core/ports/device';
import type { ApiClient } from '@/shared/infra/api-client';
import { ApiError, isRefusal, messageOf, OfflineError } from '@/shared/infra/errors';
import { type Change, hasFailed, type IdeaRecord } from '../models/idea-record';
import { type Failure, fail } from '../models/reconcile';
import { IdeaServer } from '../repositories/idea-server';
import { RecordStore } from '../repositories/record-store';
import { ChangeSender, UnusableFileError } from './change-sender';
import { FeedReader } from './feed-reader';
import { OwnIdeas } from './own-ideas';

/** Keeps an idea whose conflicts never settle from holding the round for ever. */
const MAX_SENDS_PER_ROUND = 50;

export interface EngineSettings {
  device: Device;
  owner: Person;
  /** Must keep to this account's token. */
  api: ApiClient;
  /** A conflict was settled by keeping this device's version as a new idea. */
  onCopy?: (title: string) => void;
}

/** Refusals that say nothing about the idea, and that every other request would get too. */
function stopsEverything(error: unknown): boolean {
  return isRefusal(
    error,
    'SIGNED_OUT',
    'ACCOUNT_DELETED',
    'TOO_FAST',
    'DELETION_PENDING',
    'PROFILE_REQUIRED',
  );
}

function isUnanswered(error: unknown): boolean {
  return error instanceof OfflineError || isRefusal(error, 'UNAVAILABLE');
}

function failureOf(error: unknown): Failure {
  if (isUnanswered(error)) return { problem: 'The upload was cut off.', isFinal: false };
  if (error instanceof UnusableFileError) return { problem: error.message, isFinal: true };
  return { problem: messageOf(error), isFinal: error instanceof ApiError && error.status < 500 };
}

/** One account's own ideas on this device, and their exchange with the server. */
export class SyncEngine {
  readonly store: RecordStore;
  readonly ideas: OwnIdeas;
  readonly server: IdeaServer;
  private readonly feed: FeedReader;
  private readonly sender: ChangeSender;

  constructor(private readonly settings: EngineSettings) {
    const { device, owner, api, onCopy = () => {} } = settings;
    this.store = new RecordStore(device, owner.id);
    this.ideas = new OwnIdeas(device, owner, this.store);
    this.server = new IdeaServer(api);
    this.feed = new FeedReader(device, this.store, this.server);
    this.sender = new ChangeSender(device, this.store, this.server, this.ideas, onCopy);
  }

  /**
   * One round: sends every outbox until it is empty or fails, and reads the feed. Resolves to
   * whether all went well, and never rejects.
   */
  async sync(): Promise<boolean> {
    const { device, owner } = this.settings;
    const setAside = new Set<string>();
    try {
      await this.store.loadAll();
      await device.instances.exclusive(`sync:${owner.id}`, async () => {
        do {
          await this.push(setAside);
          await this.feed.pull();
        } while (this.nextInLine(setAside));
      });
      return setAside.size === 0;
    } catch {
      return false;
    }
  }

  /** Text goes before media, so that a long upload keeps no note waiting. */
  private nextInLine(setAside: Set<string>): IdeaRecord | undefined {
    const due = this.store
      .all()
      .filter((record) => record.outbox.length > 0)
      .filter((record) => !hasFailed(record) && !setAside.has(record.base.id));
    return due.find(({ outbox }) => outbox[0]?.kind !== 'upload') ?? due[0];
  }

  private async push(setAside: Set<string>): Promise<void> {
    const sends = new Map<string, number>();
    try {
      for (let next = this.nextInLine(setAside); next; next = this.nextInLine(setAside)) {
        const { id } = next.base;
        // Another tab may have sent it a moment ago.
        await this.store.refresh([id]);
        const record = this.store.get(id);
        const change = record?.outbox[0];
        if (!change || hasFailed(record)) continue;
        sends.set(id, (sends.get(id) ?? 0) + 1);
        if (sends.get(id) === MAX_SENDS_PER_ROUND) setAside.add(id);
        this.store.markSending(id);
        await this.sender.send(record, change).catch(async (error: unknown) => {
          this.store.markSending(null);
          setAside.add(id);
          await this.judgeFailure(id, change, error);
        });
      }
    } finally {
      this.store.markSending(null);
    }
  }

  /** Counts an attempt only when the fault is this idea's. Rejects when the round must end. */
  private async judgeFailure(id: string, change: Change, error: unknown): Promise<void> {
    if (stopsEverything(error)) throw error;
    if (isUnanswered(error)) {
      await this.feed.pull();
      // The feed answers, so the server is up. A 503 still asks for patience, as with its file store.
      if (error instanceof ApiError && error.status === 503) return;
    }
    await this.store.update(id, (record) => fail(record, change, failureOf(error)));
  }
}
