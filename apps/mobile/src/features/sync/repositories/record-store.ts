import { chunk, difference, throttle, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/core/ports/device';
import { filesOf, hasFailed, type IdeaRecord, type LocalIdea } from '../models/idea-record';
import { frontOf, ideasOf } from '../models/idea-views';
import { cursorKey, frontKey, recordKey, storageLock } from '../models/storage-keys';
import { parseVersioned } from '../models/versioned';

const READ_BATCH = 250;
const PROGRESS_MS = 100;

export interface OwnIdeasState {
  /** At `front`, `ideas` holds what the Dashboard shows. At `all`, it holds every own idea. */
  loaded: 'nothing' | 'front' | 'all';
  /** Newest first, archived ones included. */
  ideas: LocalIdea[];
  /** Ideas with changes that the server does not have, of which `failed` need a Retry. */
  waiting: number;
  failed: number;
  /** False on a new device, until the server's list has arrived once. */
  hasPulled: boolean;
}

export const NO_IDEAS: OwnIdeasState = {
  loaded: 'nothing',
  ideas: [],
  waiting: 0,
  failed: 0,
  hasPulled: false,
};

interface StoredFront {
  version: 1;
  ids: string[];
}

/** Records by id, where null stands for none. */
export type Records = Map<string, IdeaRecord | null>;

export interface CursorMove {
  from: string | null;
  to: string | null;
}

/**
 * One account's ideas on the device. Storage is the truth and memory follows it: a change reads,
 * decides and writes under a lock, so two tabs never overwrite each other.
 */
export class RecordStore {
  readonly state: StoreApi<OwnIdeasState> = createStore(() => NO_IDEAS);
  private readonly records = new Map<string, IdeaRecord>();
  private sendingId: string | null = null;
  private front: string | null = null;
  private loading: Promise<void> | null = null;
  private isClosed = false;
  private readonly stopListening: () => void;
  /** Publishing looks at every idea, which a long outbox must not pay for at each change. */
  private readonly publishProgress = throttle(() => this.publish(), PROGRESS_MS);

  constructor(
    private readonly device: Device,
    private readonly accountId: string,
  ) {
    this.stopListening = device.instances.onAnnounce((keys) => {
      this.followOtherTab(keys).catch(() => {
        this.loading = null;
      });
    });
  }

  close(): void {
    this.isClosed = true;
    this.stopListening();
    this.publishProgress.cancel();
  }

  /** Reads only the Dashboard's ideas, so that opening takes no longer with thousands. */
  async loadFront(): Promise<void> {
    const keys = [frontKey(this.accountId), cursorKey(this.accountId)];
    const [text, cursor] = await this.device.values.getMany(keys);
    this.state.setState({ hasPulled: Boolean(cursor) });
    const front = parseVersioned<StoredFront>(text, 1);
    if (!front) return this.loadAll();
    this.front = text ?? null;
    await this.refresh(front.ids);
    if (this.state.getState().loaded === 'nothing') this.publish({ loaded: 'front' });
  }

  loadAll(): Promise<void> {
    this.loading ??= this.readEverything().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  get(id: string): IdeaRecord | undefined {
    return this.records.get(id);
  }

  all(): IdeaRecord[] {
    return [...this.records.values()];
  }

  cursor(): Promise<string | null> {
    return this.device.values.get(cursorKey(this.accountId));
  }

  markSending(id: string | null): void {
    if (this.sendingId === id) return;
    const isMidRound = this.sendingId !== null && id !== null;
    this.sendingId = id;
    if (isMidRound) this.publishProgress();
    else this.publish();
  }

  /** Brings these records in memory up to date with storage. */
  refresh(ids: string[]): Promise<void> {
    return this.locked(async () => this.remember(await this.read(ids)));
  }

  update(id: string, decide: (record: IdeaRecord) => IdeaRecord | null): Promise<void> {
    return this.transact([id], (records) => {
      const record = records.get(id);
      if (record) records.set(id, decide(record));
    });
  }

  /** `decide` replaces entries of the map. What it adds or changes is stored in one write. */
  transact(
    ids: string[],
    decide: (records: Records) => void | Promise<void>,
    cursor?: CursorMove,
  ): Promise<void> {
    return this.locked(async () => {
      if (this.isClosed) throw new Error('The account is no longer open on this device.');
      if (cursor && cursor.from !== (await this.cursor())) {
        throw new Error('Another tab has cleared the ideas.');
      }
      const before = await this.read(ids);
      const after = new Map(before);
      await decide(after);
      const changed: Records = new Map([...after].filter(([id, next]) => next !== before.get(id)));
      await this.write(changed, cursor?.to ?? null);
      this.remember(changed);
      if (this.isProgress(changed)) this.publishProgress();
      else if (changed.size > 0) this.publish();
      if (cursor?.to) this.state.setState({ hasPulled: true });

      const filesIn = (records: Records): string[] =>
        [...records.values()].flatMap((record) => (record ? filesOf(record) : []));
      const unused = difference(filesIn(before), filesIn(after));
      // The change is saved, and a file that is left behind only takes up room.
      if (unused.length > 0) await this.device.files.remove(unused).catch(() => undefined);
    });
  }

  /** Whether this only changes the idea that is being sent, whose end publishes in any case. */
  private isProgress(changed: Records): boolean {
    return changed.size === 1 && this.sendingId !== null && changed.has(this.sendingId);
  }

  private locked(task: () => Promise<void>): Promise<void> {
    return this.device.instances.exclusive(storageLock(this.accountId), task);
  }

  private async read(ids: string[]): Promise<Records> {
    const texts = await this.device.values.getMany(ids.map((id) => recordKey(this.accountId, id)));
    return new Map(ids.map((id, index) => [id, parseVersioned<IdeaRecord>(texts[index], 1)]));
  }

  /** Removals go first, so that the cursor never passes a deletion that was not carried out. */
  private async write(changed: Records, cursor: string | null): Promise<void> {
    const removed: string[] = [];
    const entries: [string, string][] = cursor ? [[cursorKey(this.accountId), cursor]] : [];
    for (const [id, record] of changed) {
      const key = recordKey(this.accountId, id);
      if (record) entries.push([key, JSON.stringify(record)]);
      else removed.push(key);
    }
    if (removed.length > 0) await this.device.values.remove(removed);
    if (entries.length > 0) await this.device.values.setMany(entries);
    const keys = [...removed, ...entries.map(([key]) => key)];
    if (keys.length > 0) this.device.instances.announce(keys);
  }

  private remember(records: Records): void {
    for (const [id, record] of records) {
      if (record) this.records.set(id, record);
      else this.records.delete(id);
    }
  }

  private idsIn(keys: string[]): string[] {
    const prefix = recordKey(this.accountId);
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  private async readEverything(): Promise<void> {
    const ids = this.idsIn(await this.device.values.keys(recordKey(this.accountId)));
    for (const batch of chunk(ids, READ_BATCH)) await this.refresh(batch);
    this.publish({ loaded: 'all' });
  }

  private async followOtherTab(keys: string[]): Promise<void> {
    const ids = this.idsIn(keys);
    if (ids.length > 0) {
      await this.refresh(ids);
      this.publish();
    }
    if (keys.includes(cursorKey(this.accountId))) this.state.setState({ hasPulled: true });
  }

  private publish(also?: Pick<OwnIdeasState, 'loaded'>): void {
    const waiting = this.all().filter((record) => record.outbox.length > 0);
    this.state.setState({
      ideas: ideasOf(this.records.values(), this.sendingId),
      waiting: waiting.length,
      failed: waiting.filter(hasFailed).length,
      ...also,
    });
    this.saveFront();
  }

  private saveFront(): void {
    const { ideas, loaded } = this.state.getState();
    if (loaded === 'nothing' || this.isClosed) return;
    const { recent, hearted } = frontOf(ideas);
    const front: StoredFront = { version: 1, ids: union(recent, hearted).map(({ id }) => id) };
    const text = JSON.stringify(front);
    if (text === this.front) return;
    this.front = text;
    // The list is only a hint: the full read that follows every start corrects it.
    this.device.values.set(frontKey(this.accountId), text).catch(() => undefined);
  }
}
