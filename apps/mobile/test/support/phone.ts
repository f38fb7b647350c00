import sharp from 'sharp';
import { AccountData } from '@/features/sync/services/account-data';
import { SyncEngine } from '@/features/sync/services/sync-engine';
import { createApiClient } from '@/shared/infra/api-client';
import { ApiError, OfflineError } from '@/shared/infra/errors';
import { memoryDevice } from './memory-device';

const REFUSALS = { 401: 'SIGNED_OUT', 429: 'TOO_FAST', 500: 'INTERNAL', 503: 'UNAVAILABLE' };

const byTitle = (a, b) => a.title.localeCompare(b.title) || a.id.localeCompare(b.id);

export function clientOf(api, user) {
  return createApiClient({ baseUrl: api.url, token: () => user.token });
}

/** A photo that can be recognised by its width after the server has encoded it again. */
export async function photo(width) {
  const create = { width, height: 8, channels: 3, background: 'teal' };
  return { bytes: new Uint8Array(await sharp({ create }).jpeg().toBuffer()), durationSec: null };
}

export async function widthOf(bytes) {
  return (await sharp(bytes).metadata()).width;
}

/** Every own idea as the server has it, with its photo's width. */
export async function onServer(api, user) {
  const client = clientOf(api, user);
  const ideas = [];
  for (let page = { hasMore: true }; page.hasMore; ) {
    page = await client.get('/ideas/changes', { query: { cursor: page.nextCursor } });
    ideas.push(...page.items);
  }
  for (const idea of ideas.filter(({ type, mediaKey }) => type === 'photo' && mediaKey)) {
    idea.width = await widthOf(await (await client.open(`/media/${idea.mediaKey}`)).arrayBuffer());
  }
  return ideas.sort(byTitle);
}

/**
 * The real engine and the real HTTP client on a device in memory. `network` decides the fate of
 * each request, such as "POST /ideas": nothing, 'offline', 'lost-reply', or a status to answer.
 */
export class Phone {
  network = () => undefined;
  onReply = () => {};
  copies = [];

  constructor(api, user, disk = memoryDevice()) {
    Object.assign(this, { api, user, disk });
    this.restart();
  }

  restart(user = this.user) {
    this.engine?.store.close();
    this.user = user;
    const device = this.disk.open();
    const real = clientOf(this.api, user);
    const api = { ...real };
    for (const verb of ['get', 'post', 'patch', 'delete', 'open']) {
      api[verb] = (path, ...rest) =>
        this.carry(`${verb.toUpperCase()} ${path}`, () => real[verb](path, ...rest));
    }
    const owner = { id: user.id, displayName: 'Owner', handle: user.handle };
    this.engine = new SyncEngine({
      device,
      owner,
      api,
      onCopy: (title) => this.copies.push(title),
    });
    this.ideas = this.engine.ideas;
    this.data = new AccountData(device);
    return this;
  }

  async carry(request, send) {
    const fate = await this.network(request);
    if (fate === 'offline') throw new OfflineError();
    if (REFUSALS[fate]) throw new ApiError(fate, { code: REFUSALS[fate], message: 'Refused.' });
    if (fate === 'lost-reply') {
      await send().catch(() => {});
      throw new OfflineError();
    }
    const reply = await send();
    await this.onReply(reply);
    return reply;
  }

  /** Runs one round, in which requests that match meet the given fate. */
  async sync(pattern, fate) {
    const usual = this.network;
    if (pattern) this.network = (request) => (pattern.test(request) ? fate : undefined);
    const wentWell = await this.engine.sync();
    this.network = usual;
    return wentWell;
  }

  get state() {
    return this.engine.store.state.getState();
  }

  async list() {
    await this.engine.store.loadAll();
    return [...this.state.ideas].sort(byTitle);
  }

  async idea(id) {
    return (await this.list()).find((idea) => idea.id === id);
  }

  async edit(id, edit) {
    return this.ideas.edit(await this.idea(id), edit);
  }
}
