import { beforeEach, expect, test } from 'vitest';
import { onEachDatabase } from './support/each-database';
import { onServer, Phone, photo } from './support/phone';

onEachDatabase('two devices with one photo', (server) => {
  let user = null;
  let first = null;
  let second = null;
  let id = null;
  beforeEach(async () => {
    user = await server.api.signUp('Ada');
    [first, second] = [new Phone(server.api, user), new Phone(server.api, user)];
    const media = await photo(16);
    id = await first.ideas.create({ type: 'photo', title: 'Kite', caption: 'Red', media });
    await first.sync();
    await second.sync();
  });

  async function settle(...order) {
    for (const phone of [...order, ...order]) await phone.sync();
    const ideas = await onServer(server.api, user);
    const synced = ideas.map(({ width: _, ...idea }) => ({ ...idea, syncState: 'synced' }));
    for (const phone of order) expect(await phone.list()).toMatchObject(synced);
    return ideas;
  }

  test('changes to different fields merge', async () => {
    await first.edit(id, { title: 'Box kite', media: await photo(17) });
    await second.edit(id, { caption: 'Blue' });
    expect(await settle(first, second)).toMatchObject([
      { id, title: 'Box kite', caption: 'Blue', width: 17 },
    ]);
  });

  test('the same change on both is no conflict', async () => {
    for (const phone of [first, second]) await phone.edit(id, { title: 'Same' });
    await second.edit(id, { caption: 'Blue' });
    expect(await settle(first, second)).toMatchObject([{ title: 'Same', caption: 'Blue' }]);
  });

  test('the later change to one field becomes a copy with media of its own', async () => {
    await first.edit(id, { title: 'A kite' });
    await second.edit(id, { title: 'B kite' });
    await second.ideas.file(id, { hearted: true });
    const [original, copy, ...more] = await settle(first, second);
    expect(original).toMatchObject({ id, title: 'A kite', hearted: true });
    expect(copy).toMatchObject({ title: 'B kite', caption: 'Red', width: 16, shareCount: 0 });
    expect(copy.mediaKey).not.toBe(original.mediaKey);
    expect([more, second.copies]).toEqual([[], ['B kite']]);
  });

  test('two new photos are both kept', async () => {
    await first.edit(id, { media: await photo(17) });
    await second.edit(id, { title: 'Other', media: await photo(18) });
    const ideas = await settle(first, second);
    expect(ideas.map(({ width }) => width).sort()).toEqual([17, 18]);
  });

  test('a change that arrives while the editor is open is not overwritten', async () => {
    const opened = await second.idea(id);
    await first.edit(id, { title: 'A kite' });
    await settle(first, second);
    await second.ideas.edit(opened, { title: 'B kite', caption: 'Red' });
    expect(await settle(second, first)).toMatchObject([{ title: 'A kite' }, { title: 'B kite' }]);
  });

  test.each(['edit', 'deletion'])('an edit outlives a deletion, %s first', async (earlier) => {
    await first.edit(id, { caption: 'Worth keeping' });
    await second.ideas.delete(id);
    const ideas = await (earlier === 'edit' ? settle(first, second) : settle(second, first));
    expect(ideas).toMatchObject([{ caption: 'Worth keeping', width: 16 }]);
    expect(ideas[0].id).not.toBe(id);
  });

  test('an edited caption becomes a note when its photo is gone everywhere', async () => {
    await second.edit(id, { caption: 'Worth keeping' });
    await first.ideas.delete(id);
    expect(await settle(first, second)).toMatchObject([{ type: 'note', body: 'Worth keeping' }]);
  });

  test('a heart does not bring back a deleted idea', async () => {
    await first.ideas.file(id, { hearted: true });
    await second.ideas.delete(id);
    expect(await settle(second, first)).toEqual([]);
    expect(first.disk.files.size).toBe(0);
  });

  test('a late retry of a create does not bring back a deleted idea', async () => {
    const late = await first.ideas.create({ type: 'note', title: 'Late' });
    await first.sync(/^POST/, 'lost-reply');
    await second.sync();
    await second.ideas.delete(late);
    expect(await settle(second, first)).toMatchObject([{ id }]);
  });

  test('a retried edit that was overwritten since is no conflict', async () => {
    await first.edit(id, { title: 'Second title' });
    await first.sync(/^PATCH/, 'lost-reply');
    await second.sync();
    await second.edit(id, { title: 'Third title' });
    expect(await settle(second, first)).toMatchObject([{ title: 'Third title' }]);
  });
});
