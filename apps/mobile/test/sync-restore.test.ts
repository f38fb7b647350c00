import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { DATABASES, startApi } from '@ideas/api/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { onServer, Phone, photo } from './support/phone';

describe.runIf(DATABASES.includes('postgres'))('after pg_restore', () => {
  let api = null;
  beforeAll(async () => {
    api = await startApi({ database: 'postgres' });
  });
  afterAll(() => api?.stop());

  const program = (name) => join(api.postgres.programs, name);

  /** Takes a backup, and returns the function that restores it. */
  function backUp() {
    const input = execFileSync(program('pg_dump'), ['--format=custom', api.databaseUrl]);
    const empty = 'DROP SCHEMA pgboss, public CASCADE; CREATE SCHEMA public';
    return () =>
      api.restart(async () => {
        execFileSync(program('psql'), ['--command', empty, api.databaseUrl], { stdio: 'pipe' });
        execFileSync(program('pg_restore'), ['--dbname', api.databaseUrl], { input });
      });
  }

  async function twoPhones() {
    const user = await api.signUp('Ada');
    const phones = [new Phone(api, user), new Phone(api, user)];
    async function settle(order = phones) {
      for (const phone of [...order, ...order]) await phone.sync();
      const ideas = await onServer(api, user);
      const synced = ideas.map(({ id, title }) => ({ id, title, syncState: 'synced' }));
      for (const phone of phones) expect(await phone.list()).toMatchObject(synced);
      return ideas;
    }
    return { user, phones, settle };
  }

  test.each(['author', 'other device'])('lost ideas and edits return, %s first', async (who) => {
    const { user, phones, settle } = await twoPhones();
    const [author, other] = phones;
    const create = (title, media) =>
      author.ideas.create({ type: media ? 'photo' : 'note', title, media });
    const edited = await create('A');
    const hearted = await create('B');
    const replaced = await create('C', await photo(16));
    await settle();
    const restore = backUp();

    await author.edit(edited, { body: 'After the backup' });
    await author.ideas.file(hearted, { hearted: true });
    await author.edit(replaced, { media: await photo(17) });
    const added = await create('D', await photo(18));
    const queued = await create('E');
    await settle();
    await author.ideas.file(queued, { archived: true });
    await restore();
    expect(await user.all('/ideas?view=own')).toHaveLength(3);

    expect(await settle(who === 'author' ? phones : [other, author])).toMatchObject([
      { id: edited, body: 'After the backup' },
      { id: hearted, hearted: true },
      { id: replaced, width: 17 },
      { id: added, width: 18 },
      { id: queued, archived: true },
    ]);
  });

  test('an edit of the restored idea and the lost edit are both kept', async () => {
    const { user, phones, settle } = await twoPhones();
    const id = await phones[0].ideas.create({ type: 'note', title: 'Old' });
    await settle();
    const restore = backUp();
    await phones[0].edit(id, { title: 'Lost' });
    await phones[0].sync();
    await restore();

    await user.patch(`/ideas/${id}`, { title: 'Since' });
    expect(await settle()).toMatchObject([{ title: 'Lost' }, { id, title: 'Since' }]);
  });

  test('a restore is noticed after other writes have passed the cursor, across pages', async () => {
    const { user, phones, settle } = await twoPhones();
    const restore = backUp();
    const id = await phones[0].ideas.create({ type: 'note', title: 'A lost one' });
    await phones[0].sync();
    await restore();
    for (let index = 100; index < 210; index++) {
      await user.post('/ideas', { id: crypto.randomUUID(), type: 'note', title: `New ${index}` });
    }

    await phones[0].sync();
    const ideas = await settle();
    expect([ideas.length, ideas[0].id]).toEqual([111, id]);
  });
});
