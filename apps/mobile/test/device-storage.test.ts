import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { accountKey } from '@/core/ports/key-value-store';
import { blankForm, suggestTitle } from '@/features/capture/models/idea-form';
import { DraftStore } from '@/features/capture/repositories/draft-store';
import { recordOf } from '@/features/sync/models/idea-record';
import { countsOf, frontOf, selectIdeas } from '@/features/sync/models/idea-views';
import { recordKey } from '@/features/sync/models/storage-keys';
import { Phone, photo } from './support/phone';

let phone = null;
let account = null;
beforeEach(() => {
  account = randomUUID();
  phone = new Phone({ url: 'unused' }, { id: account, handle: 'ada' });
});

const titles = (ideas) => ideas.map(({ title }) => title);
const note = (title, fields) => phone.ideas.create({ type: 'note', title, ...fields });
const drafts = () => new DraftStore(phone.disk.open(), account, undefined);

/** Stores copies of one idea as the feed would have, a minute apart. */
async function storeSynced(count, fields) {
  const id = await note('Pattern', fields);
  const pattern = await phone.idea(id);
  phone.disk.values.delete(recordKey(account, id));
  for (let index = 0; index < count; index++) {
    const createdAt = new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
    const idea = { ...pattern, id: randomUUID(), title: `${index}`, hearted: index < 3, createdAt };
    phone.disk.values.set(recordKey(account, idea.id), JSON.stringify(recordOf(idea)));
  }
  phone.restart();
}

test('1,300 notes of 5,000 characters all load, and no value is large', async () => {
  await storeSynced(1300, { body: '字'.repeat(5000) });
  const ideas = await phone.list();
  expect(ideas.filter(({ body }) => body.length === 5000)).toHaveLength(1300);
  expect(Math.max(...[...phone.disk.values.values()].map(({ length }) => length))).toBeLessThan(
    12_000,
  );
});

test('the Dashboard opens without reading the other ideas', async () => {
  await storeSynced(500);
  await phone.list();
  const whole = frontOf(phone.state.ideas);
  phone.restart().disk.reads = 0;
  await phone.engine.store.loadFront();
  expect(phone.disk.reads).toBeLessThan(20);
  expect(frontOf(phone.state.ideas)).toEqual(whole);
  expect(titles(whole.hearted)).toEqual(['2', '1', '0']);

  await note('Newest');
  expect(titles(frontOf(phone.state.ideas).recent).slice(0, 2)).toEqual(['Newest', '499']);
  expect(await phone.list()).toHaveLength(501);
});

test('a save that storage refuses rejects and changes nothing', async () => {
  const id = await note('Kept');
  phone.disk.writesLeft = 0;
  await expect(note('Refused')).rejects.toThrow('full');
  await expect(phone.edit(id, { title: 'Changed' })).rejects.toThrow('full');
  expect(titles(await phone.list())).toEqual(['Kept']);
});

test('search on the device ignores case and accents, and takes signs as text', async () => {
  for (const title of ['идея', 'Café', '开一家咖啡店', '50% off']) await note(title);
  await note('Old café', { archived: true, body: 'By the river' });
  const ideas = await phone.list();
  const find = (q, filter) => titles(selectIdeas(ideas, { q, ...filter }));
  expect(['ИДЕЯ', 'cafe', '咖啡', '%'].map((q) => find(q))).toEqual([
    ['идея'],
    ['Café'],
    ['开一家咖啡店'],
    ['50% off'],
  ]);
  expect(find('RIVER cafe', { archived: true })).toEqual(['Old café']);
  expect(find('cafe', { type: 'photo' })).toEqual([]);
  expect(countsOf(ideas)).toMatchObject({ active: 4, archived: 1 });
});

async function leaveWorkBehind() {
  await storeSynced(2);
  await phone.ideas.create({ type: 'photo', title: 'Unsynced', media: await photo(16) });
  await drafts().saveText({ form: { ...blankForm(), text: 'Half a thought' }, editing: null });
  await drafts().saveMedia('photo', await photo(17));
  phone.disk.values.set(accountKey(account, 'a-cache'), 'cached');
  phone.disk.files.set(accountKey(account, 'media/shared/key.full.jpg'), new Uint8Array(1));
  phone.disk.values.set(accountKey('other', 'idea/1'), 'of another account');
}

test('signing out keeps unsynced ideas and drafts, and clears the rest', async () => {
  await leaveWorkBehind();
  phone.disk.values.set(recordKey(account, 'later'), '{"version":2}');
  expect(await phone.data.countUnsynced(account)).toBe(1);
  await phone.data.keepOnlyUnsynced(account);

  expect(phone.disk.values.has(accountKey(account, 'a-cache'))).toBe(false);
  expect(phone.disk.values.has(recordKey(account, 'later'))).toBe(true);
  const [idea, ...others] = await phone.restart().list();
  expect([idea.title, others]).toEqual(['Unsynced', []]);
  expect(await phone.ideas.mediaOf(idea)).toEqual(await photo(16));
  expect(await drafts().load()).toMatchObject({
    form: { text: 'Half a thought' },
    media: { photo: await photo(17) },
  });
  expect(phone.disk.files.size).toBe(2);
});

test('a wipe leaves nothing of the account, and other accounts alone', async () => {
  await leaveWorkBehind();
  await phone.data.wipe(account);
  expect([...phone.disk.values.values(), ...phone.disk.files.keys()]).toEqual([
    'of another account',
  ]);
});

test('held work is purged on its date, unless the account has returned', async () => {
  await leaveWorkBehind();
  const date = '2027-01-20T00:00:00.000Z';
  await phone.data.holdUntil(account, date);
  await phone.data.purgeExpired(new Date('2027-01-19T23:59:00Z'));
  await phone.data.release(account);
  await phone.data.purgeExpired(new Date(date));
  expect(titles(await phone.restart().list())).toEqual(['Unsynced']);

  await phone.data.holdUntil(account, date);
  await phone.data.purgeExpired(new Date(date));
  expect([phone.disk.values.size, phone.disk.files.size]).toEqual([1, 0]);
});

test.each([
  ['note', '\n  A kite that charges a phone \nMore below', 'A kite that charges a phone'],
  [
    'note',
    'one two three four five six seven eight nine',
    'one two three four five six seven eight',
  ],
  ['note', '🪁'.repeat(200), '🪁'.repeat(50)],
  ['photo', ' ', 'Photo, 6 Jan, 09:05'],
  ['voice', 'Hummed on the bus', 'Hummed on the bus'],
])('the title of a %s is prefilled (%#)', (type, text, title) => {
  expect(suggestTitle(type, text, new Date(2027, 0, 6, 9, 5))).toBe(title);
});

test('deleting an idea takes its unfinished edit along, and no other draft', async () => {
  const id = await note('Doomed');
  const edit = new DraftStore(phone.disk.open(), account, id);
  for (const store of [edit, drafts()])
    await store.saveText({ form: { title: 'Half' }, editing: null });
  await phone.ideas.delete(id);
  expect([await edit.load(), (await drafts().load()).form]).toEqual([null, { title: 'Half' }]);
});
