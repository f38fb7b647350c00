import { fixture } from '@ideas/api/testing';
import { beforeEach, expect, test } from 'vitest';
import { MediaCache } from '@/features/media/services/media-cache';
import { onEachDatabase } from './support/each-database';
import { onServer, Phone, photo } from './support/phone';

const UPLOAD = /^POST .*\/media$/;

onEachDatabase('the outbox', (server) => {
  let user = null;
  let phone = null;
  beforeEach(async () => {
    user = await server.api.signUp('Ada');
    phone = new Phone(server.api, user);
  });
  const stored = () => onServer(server.api, user);
  const note = (title) => phone.ideas.create({ type: 'note', title, body: `About ${title}` });
  const snap = async (title, width = 16) =>
    phone.ideas.create({ type: 'photo', title, media: await photo(width) });

  test('an idea saved offline outlives a restart and a list that arrives before its upload', async () => {
    const id = await note('Kite');
    await phone.sync(/./, 'offline');
    await phone.restart().sync(/^POST/, 503);
    expect(phone.state).toMatchObject({ hasPulled: true, waiting: 1 });
    expect(await phone.idea(id)).toMatchObject({ title: 'Kite', syncState: 'local' });

    const states = new Set();
    phone.engine.store.state.subscribe(({ ideas }) => states.add(ideas[0].syncState));
    expect(await phone.sync()).toBe(true);
    expect([...states]).toEqual(['uploading', 'synced']);
    expect(await stored()).toMatchObject([{ id, body: 'About Kite' }]);
  });

  test('after a 401, queued ideas wait for their own account', async () => {
    await note('One');
    await snap('Two');
    await user.delete('/auth/session');
    for (let round = 0; round < 4; round++) await phone.sync();
    await phone.data.keepOnlyUnsynced(user.id);

    const other = await server.api.signUp('Bob');
    await phone.restart(other).sync();
    expect(await phone.list()).toEqual([]);
    expect(await onServer(server.api, other)).toEqual([]);

    user = await server.api.signIn(user);
    await phone.restart(user).sync();
    expect(await stored()).toMatchObject([{ title: 'One' }, { title: 'Two', width: 16 }]);
  });

  test.each([/^POST \/ideas$/, UPLOAD])('a lost reply to %s leaves one idea', async (request) => {
    const id = await snap('Once');
    await phone.sync(request, 'lost-reply');
    await phone.restart().sync();
    expect(await stored()).toMatchObject([{ id, width: 16, revision: 1 }]);
    expect(await phone.list()).toMatchObject([{ id, syncState: 'synced' }]);
  });

  test.each([500, 'offline'])('three uploads that end in %s fail, until Retry', async (fate) => {
    const id = await snap('Stuck');
    await phone.sync(UPLOAD, fate);
    await phone.restart().sync(UPLOAD, fate);
    expect((await phone.idea(id)).syncState).toBe('local');
    await phone.sync(UPLOAD, fate);
    const other = await note('Unhindered');
    await phone.sync();
    expect(await phone.list()).toMatchObject([{ syncState: 'failed' }, { syncState: 'synced' }]);
    expect(phone.state).toMatchObject({ waiting: 1, failed: 1 });

    await phone.ideas.retry(id);
    await phone.sync();
    expect(await stored()).toMatchObject([{ id, width: 16 }, { id: other }]);
    expect(phone.state).toMatchObject({ waiting: 0, failed: 0 });
  });

  test.each([
    [/./, 'offline'],
    [/./, 401],
    [/^POST/, 429],
    [/^POST/, 503],
  ])('%s ending in %s uses up no attempt', async (request, fate) => {
    const id = await note('Patient');
    for (let round = 0; round < 5; round++) expect(await phone.sync(request, fate)).toBe(false);
    expect((await phone.idea(id)).syncState).toBe('local');
    await phone.sync();
    expect((await phone.idea(id)).syncState).toBe('synced');
  });

  test.each([
    ['an empty file', () => new Uint8Array(), /empty/],
    ['a recording past the cap', () => fixture('voice-too-long.m4a'), /5 minutes/],
    ['a picture', () => fixture('transparent.png'), /AAC/],
  ])('%s as a recording fails with the reason, and a retake mends it', async (_, bytes, reason) => {
    const media = { bytes: bytes(), durationSec: 9 };
    const id = await phone.ideas.create({ type: 'voice', title: 'Take', media });
    for (let round = 0; round < 3; round++) await phone.sync();
    expect((await phone.idea(id)).syncProblem).toMatch(reason);

    await phone.edit(id, { media: { bytes: fixture('voice-10s.m4a'), durationSec: 10 } });
    await phone.sync();
    await phone.sync();
    expect(await phone.list()).toMatchObject([{ id, syncState: 'synced', mediaDurationSec: 10 }]);
    expect(phone.disk.files.size).toBe(1);
  });

  test('offline edits, hearts, archiving, moves and deletions arrive in order', async () => {
    const group = await user.post('/groups', { name: 'Garden' });
    const gone = await user.post('/groups', { name: 'Gone' });
    const [kept, lost, dropped] = [await note('A'), await note('B'), await snap('C')];
    await phone.sync();
    await user.delete(`/groups/${gone.id}`);

    await phone.edit(kept, { body: 'First' });
    await phone.edit(kept, { body: '  Second\r\nline ' });
    await phone.ideas.file(kept, { hearted: true, groupId: group.id });
    await phone.ideas.file(lost, { archived: true, groupId: gone.id });
    await phone.edit(dropped, { caption: 'Last words' });
    await phone.ideas.delete(dropped);
    const expected = [
      { body: 'Second\nline', hearted: true, groupId: group.id },
      { archived: true },
    ];
    expect(await phone.restart().list()).toMatchObject(expected);

    await phone.sync();
    expect(await stored()).toMatchObject(expected);
    expect((await phone.idea(lost)).groupId).toBeNull();
    expect(phone.disk.files.size).toBe(0);
  });

  test('an idea that is deleted before its first sync is never sent', async () => {
    await phone.ideas.delete(await snap('Private'));
    const requests = [];
    phone.network = (request) => void requests.push(request);
    await phone.sync();
    expect(requests.filter((request) => request.startsWith('POST'))).toEqual([]);
    expect(phone.state).toMatchObject({ ideas: [], waiting: 0 });
  });

  test('two tabs share one outbox and send each change once', async () => {
    const tab = new Phone(server.api, user, phone.disk);
    const id = await snap('Shared');
    await Promise.all([tab.edit(id, { caption: 'Tab' }), phone.ideas.file(id, { hearted: true })]);
    const writes = [];
    const log = (request) => void (request.startsWith('GET') || writes.push(request));
    phone.network = tab.network = log;
    await Promise.all([phone.sync(), tab.sync()]);

    expect(writes).toHaveLength(4);
    const expected = [{ id, caption: 'Tab', hearted: true }];
    expect(await stored()).toMatchObject(expected);
    for (const each of [phone, tab]) {
      await expect.poll(() => each.state).toMatchObject({ ideas: expected, waiting: 0 });
    }
  });

  test('media that was shown once is there offline, until it is dropped', async () => {
    await snap('Seen');
    await phone.sync();
    const other = new Phone(server.api, user);
    await other.sync();
    const [idea] = await other.list();
    const cache = new MediaCache(other.disk.open().files, other.engine.server, user.id);
    const uri = await cache.uriOf(idea, 'full');

    other.network = () => 'offline';
    expect(await cache.uriOf(idea, 'full')).toBe(uri);
    await cache.drop(idea.id);
    await expect(cache.uriOf(idea, 'full')).rejects.toThrow("You're offline");

    other.network = () => undefined;
    await expect(cache.uriOf(idea, 'full', AbortSignal.abort())).rejects.toThrow();
    expect(other.disk.files.size).toBe(0);
  });
});
