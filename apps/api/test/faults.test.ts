import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { outcome } from './suite';
import {
  befriend,
  fileForm,
  filesUnder,
  fixture,
  HAS_POSTGRES,
  listen,
  signUp,
  spawnApi,
  startPostgres,
  temporaryFolder,
  until,
} from './support';

const WORKERS = 6;

test.runIf(HAS_POSTGRES)(
  'under a mixed load, no fault loses or doubles an acknowledged write',
  async () => {
    const postgres = await startPostgres({ durable: true });
    const folder = temporaryFolder();
    const at = (name) => join(folder.path, name);
    function mountMedia(name) {
      symlinkSync(at(name), at('next'));
      renameSync(at('next'), at('media'));
    }
    mkdirSync(at('disk'));
    writeFileSync(at('unplugged'), 'not a folder');
    mountMedia('disk');
    let api = await spawnApi({ DATABASE_URL: postgres.url, DATA_DIR: folder.path });
    let loading = true;
    onTestFinished(async () => {
      loading = false;
      await api.stop('SIGKILL');
      await postgres.remove();
      folder.remove();
    });
    const [ada, ben] = [await signUp(api.url, 'Ada'), await signUp(api.url, 'Ben')];
    await befriend(ada, ben);

    // Each write is repeated until it is acknowledged, as the app does, and never after that.
    const refusals = new Map();
    async function insist(user, method, path, body) {
      for (let attempt = 0; attempt < 1500; attempt++) {
        const reply = await user.send(method, path, body).catch(() => undefined);
        if (reply?.status < 300) return reply.body;
        const seen = reply ? outcome(reply) : 'no answer';
        refusals.set(seen, (refusals.get(seen) ?? 0) + 1);
        await pause(50);
      }
      throw new Error(`${method} ${path} never succeeded`);
    }
    const done = [];
    const load = Array.from({ length: WORKERS }, async () => {
      while (loading) {
        const id = randomUUID();
        await insist(ada, 'POST', '/ideas', { id, type: 'voice', title: 'Take' });
        await insist(ada, 'POST', `/ideas/${id}/media`, fileForm(fixture('voice-10s.m4a')));
        await insist(ada, 'PATCH', `/ideas/${id}`, {
          caption: 'Edited',
          opId: randomUUID(),
          baseRevision: 1,
        });
        await insist(ada, 'POST', '/shares', {
          ideaId: id,
          recipientIds: [ben.id],
          question: 'Well?',
        });
        await insist(ben, 'PUT', `/ideas/${id}/rating`, { stars: 4 });
        await insist(ben, 'POST', `/ideas/${id}/comments`, { id: randomUUID(), text: 'Good' });
        done.push(id);
      }
    });
    async function recovers() {
      const before = done.length;
      await until(() => done.length > before + 2 * WORKERS);
    }
    async function refusesClearly() {
      refusals.delete('503 UNAVAILABLE');
      await until(() => refusals.get('503 UNAVAILABLE') > 2 * WORKERS);
    }

    for (const signal of ['SIGKILL', 'SIGKILL', 'SIGTERM']) {
      await recovers();
      expect(await api.stop(signal)).toBe(signal === 'SIGTERM' ? 0 : null);
      api = await spawnApi(api.env);
    }

    await recovers();
    const stream = await listen(api.url, ben.token);
    await postgres.halt();
    await refusesClearly();
    for (const path of ['/health', '/me'])
      expect(outcome(await ada.send('GET', path))).toBe('503 UNAVAILABLE');
    await postgres.start();
    await recovers();
    await until(() => stream.events.filter(({ type }) => type === 'everything').length > 1);

    mountMedia('unplugged');
    await refusesClearly();
    expect((await ada.send('GET', '/ideas')).status).toBe(200);
    mountMedia('disk');
    await recovers();

    loading = false;
    await Promise.all(load);
    expect([...refusals.keys()].sort()).toEqual(['503 UNAVAILABLE', 'no answer']);
    const ideas = await ada.all('/ideas');
    expect(ideas.map(({ id }) => id).sort()).toEqual(done.sort());
    const files = filesUnder(at('disk')).join();
    for (const idea of ideas) {
      expect(idea).toMatchObject({
        caption: 'Edited',
        revision: 2,
        shareCount: 1,
        ratingCount: 1,
        commentCount: 2,
      });
      expect(files).toContain(idea.mediaKey);
    }
    expect((await ben.get('/notifications')).unreadCount).toBe(done.length);
    expect((await ada.get('/notifications')).unreadCount).toBe(2 * done.length);
  },
);
