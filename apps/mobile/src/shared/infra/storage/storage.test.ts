import { Directory, File, Paths } from 'expo-file-system';
import { RecordStore } from '@/features/sync/repositories/record-store';
import { OwnIdeas } from '@/features/sync/services/own-ideas';
import { device } from './device';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const { values, files, instances } = device;
const bytes = new Uint8Array([1, 2, 3]);

test('values are read in the order asked for, and listed by prefix', async () => {
  await values.setMany([
    ['a/1', 'one'],
    ['a/2', 'two'],
    ['b/1', 'other'],
  ]);
  expect(await values.getMany(['a/2', 'absent', 'a/1'])).toEqual(['two', null, 'one']);
  await values.remove(['a/1']);
  expect(await values.keys('a/')).toEqual(['a/2']);
});

test('files are written whole, replaced, listed and removed by key', async () => {
  await files.write('a/b/one.jpg', new Uint8Array([9]));
  await files.write('a/b/one.jpg', bytes);
  await files.write('a/c/two.jpg', bytes);
  expect(await files.keys('a/b/')).toEqual(['a/b/one.jpg']);
  expect(new Uint8Array(await (await files.open('a/b/one.jpg')).arrayBuffer())).toEqual(bytes);
  await files.remove(['a/b/one.jpg', 'absent']);
  expect([await files.open('a/b/one.jpg'), await files.uri('a/b/one.jpg')]).toEqual([null, null]);
});

test('tasks of one name take turns, also after one of them fails', async () => {
  const order = [];
  const failing = instances.exclusive('name', async () => {
    await values.get('anything');
    order.push('first');
    throw new Error('Failed');
  });
  const following = instances.exclusive('name', async () => order.push('second'));
  await expect(failing).rejects.toThrow('Failed');
  await following;
  expect(order).toEqual(['first', 'second']);
});

test('a queued photo is found after the documents folder moves and the cache is emptied', async () => {
  const owner = { id: device.newId(), displayName: 'Ada', handle: 'ada' };
  const ideas = new OwnIdeas(device, owner, new RecordStore(device, owner.id));
  await ideas.create({ type: 'photo', title: 'Kite', media: { bytes, durationSec: null } });

  const moved = new Directory('file:///mock/moved/');
  const movedFiles = new Directory(moved, 'files');
  movedFiles.create({ intermediates: true });
  for (const file of new Directory(Paths.document, 'files').list()) {
    await file.move(new File(movedFiles, file.name));
  }
  for (const entry of Paths.cache.list()) entry.delete();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  const restarted = new RecordStore(device, owner.id);
  await restarted.loadAll();
  const [{ localFile }] = restarted.state.getState().ideas;
  expect(await files.uri(localFile)).toMatch(/^file:\/\/\/mock\/moved\//);
  // Expo's fetch takes a form part only when it has `bytes`.
  expect(await (await files.open(localFile)).bytes()).toEqual(bytes);
});
