import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onEachDatabase } from './support/each-database';
import { clientOf, onServer, Phone, photo, widthOf } from './support/phone';

const RUNS = {
  seed: Number(process.env.SYNC_SEED ?? 20270106),
  numRuns: Number(process.env.SYNC_RUNS ?? 20),
  endOnFailure: true,
};

const weighted = (weights) =>
  fc.oneof(...weights.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
const fate = weighted([
  ['ok', 12],
  ['lost-reply', 4],
  ['offline', 1],
  [500, 2],
  [503, 1],
  [429, 1],
]);
const step = fc.record({
  action: weighted(
    Object.entries({
      note: 2,
      photo: 2,
      title: 4,
      text: 4,
      media: 3,
      file: 2,
      delete: 2,
      sync: 10,
      crash: 2,
      restart: 1,
      signOut: 1,
    }),
  ),
  device: fc.nat(1),
  choice: fc.nat(50),
  fates: fc.array(fate, { maxLength: 8 }),
});
const script = fc.array(step, { minLength: 30, maxLength: 60 });

const textOf = (idea) => (idea.type === 'note' ? idea.body : idea.caption);

/**
 * Plays a script. Every title, text and photo is unique, and stays `owed` until a user who can see
 * it overwrites or deletes it. `expected` is what a single device's steps add up to.
 */
async function play(api, steps, deviceCount) {
  const user = await api.signUp('Ada');
  const phones = Array.from({ length: deviceCount }, () => new Phone(api, user));
  const owed = new Set();
  const expected = new Map();
  const widths = new Map();
  const firstPhotos = new Map();
  let serial = 10;
  const fresh = (prefix) => {
    serial++;
    const value = prefix ? prefix + serial : serial;
    owed.add(value);
    return value;
  };
  for (const phone of phones) {
    phone.onReply = async (reply) => {
      for (const { mediaKey } of reply?.items ?? [reply ?? {}]) {
        if (!mediaKey || widths.has(mediaKey)) continue;
        const response = await clientOf(api, user).open(`/media/${mediaKey}`);
        widths.set(mediaKey, await widthOf(await response.arrayBuffer()));
      }
    };
  }

  async function create(phone, type) {
    const [title, text, width] = [
      fresh('title'),
      fresh('text'),
      type === 'photo' ? fresh() : undefined,
    ];
    const content = width ? { caption: text, media: await photo(width) } : { body: text };
    const id = await phone.ideas.create({ type, title, ...content });
    expected.set(id, { title, text, width, hearted: false, archived: false });
  }

  async function change(phone, action, idea, choice) {
    const model = expected.get(idea.id) ?? {};
    const width = idea.localFile
      ? await widthOf(phone.disk.files.get(idea.localFile))
      : widths.get(idea.mediaKey);
    if (action === 'title') {
      owed.delete(idea.title);
      model.title = fresh('title');
      await phone.ideas.edit(idea, { title: model.title });
    } else if (action === 'text') {
      owed.delete(textOf(idea));
      model.text = fresh('text');
      await phone.ideas.edit(idea, { [idea.type === 'note' ? 'body' : 'caption']: model.text });
    } else if (action === 'media' && width) {
      owed.delete(width);
      model.width = fresh();
      await phone.ideas.edit(idea, { media: await photo(model.width) });
    } else if (action === 'file') {
      const field = choice % 2 ? 'hearted' : 'archived';
      model[field] = !idea[field];
      await phone.ideas.file(idea.id, pick(model, [field]));
    } else if (action === 'delete') {
      // Deleting a photo idea before its photo has arrived gives up that photo too.
      const firstPhoto = width ?? firstPhotos.get(idea.id);
      for (const value of [idea.title, textOf(idea), firstPhoto]) owed.delete(value);
      expected.delete(idea.id);
      await phone.ideas.delete(idea.id);
    }
  }

  async function noteFirstPhotos(phone) {
    for (const { base, outbox } of phone.engine.store.all()) {
      const upload = outbox.find(({ kind }) => kind === 'upload');
      if (upload && !upload.ifPresent && !firstPhotos.has(base.id)) {
        firstPhotos.set(base.id, await widthOf(phone.disk.files.get(upload.file)));
      }
    }
  }

  for (const { action, device, choice, fates } of steps) {
    const phone = phones[device % deviceCount];
    const ideas = await phone.list();
    const pending = [...fates];
    phone.network = (request) => {
      if (request === 'POST /ideas') return noteFirstPhotos(phone).then(() => pending.shift());
      return pending.shift();
    };
    if (action === 'note' || action === 'photo') await create(phone, action);
    else if (action === 'sync') await phone.sync();
    else if (action === 'restart') phone.restart();
    else if (action === 'crash') {
      phone.disk.writesLeft = choice % 5;
      await phone.sync();
      phone.disk.writesLeft = Number.POSITIVE_INFINITY;
      phone.restart();
    } else if (action === 'signOut') {
      await phone.data.keepOnlyUnsynced(user.id);
      phone.restart();
    } else if (ideas.length > 0) await change(phone, action, ideas[choice % ideas.length], choice);
  }

  for (const phone of [...phones, ...phones, ...phones]) {
    phone.network = (request) => (request === 'POST /ideas' ? noteFirstPhotos(phone) : undefined);
    for (const { id } of await phone.list()) await phone.ideas.retry(id);
    await phone.sync();
  }
  const stored = await onServer(api, user);
  const byId = (ideas) => Object.fromEntries(ideas.map((idea) => [idea.id, idea]));
  const synced = stored.map(({ width: _, ...idea }) => ({ ...idea, syncState: 'synced' }));
  for (const phone of phones) {
    const ideas = await phone.restart().list();
    expect(byId(ideas)).toMatchObject(byId(synced));
    expect(phone.engine.store.all().filter(({ outbox }) => outbox.length > 0)).toEqual([]);
    expect(ideas).toHaveLength(stored.length);
  }
  return { stored, owed, expected };
}

onEachDatabase('random work with lost replies, failures, crashes and restarts', (server) => {
  test('on one device ends exactly as it was done', { timeout: 600_000 }, async () => {
    const property = fc.asyncProperty(script, async (steps) => {
      const { stored, expected } = await play(server.api, steps, 1);
      const ends = stored.map((idea) => [
        idea.id,
        { ...pick(idea, ['title', 'hearted', 'archived']), text: textOf(idea), width: idea.width },
      ]);
      expect(new Map(ends)).toEqual(expected);
    });
    await fc.assert(property, RUNS);
  });

  test('on two devices converges with nothing lost or doubled', { timeout: 600_000 }, async () => {
    let copies = 0;
    const property = fc.asyncProperty(script, async (steps) => {
      const { stored, owed, expected } = await play(server.api, steps, 2);
      const contents = stored.map((idea) => [idea.title, textOf(idea), idea.width]);
      const kept = new Set(contents.flat());
      expect([...owed].filter((value) => !kept.has(value))).toEqual([]);
      const versions = contents.map(String);
      expect(versions).toEqual([...new Set(versions)]);
      copies += stored.filter(({ id }) => !expected.has(id)).length;
    });
    await fc.assert(property, RUNS);
    expect(copies, 'the scripts must provoke conflicts').toBeGreaterThan(0);
  });
});
