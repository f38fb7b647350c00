import { randomUUID } from 'node:crypto';
import { MEDIA } from '@ideas/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { onDatabases, outcome } from './suite';
import { fileForm, fixture } from './support';

const photo = fixture('sideways-with-location.jpg');
const voice = fixture('voice-10s.m4a');

/** A recording whose headers give another length. */
function lasting(seconds, original) {
  const bytes = Buffer.from(original);
  for (const box of ['mvhd', 'mdhd']) {
    const at = bytes.indexOf(box);
    bytes.writeUInt32BE(Math.round(seconds * bytes.readUInt32BE(at + 16)), at + 20);
  }
  return bytes;
}

function box(type, content) {
  const header = Buffer.from(`....${type}`, 'latin1');
  header.writeUInt32BE(8 + content.length);
  return Buffer.concat([header, content]);
}

onDatabases((api) => {
  async function blank(type) {
    const ada = await api.signUp('Ada');
    const { id } = await ada.post('/ideas', { id: randomUUID(), type, title: type });
    return {
      ada,
      id,
      upload: (bytes, query = '') =>
        ada.send(
          'POST',
          `/ideas/${id}/media${query}`,
          fileForm(bytes, '../../x.jpg', 'image/jpeg'),
        ),
      async files() {
        await api.runJobs();
        return api.mediaFiles().filter((file) => file.includes(ada.id));
      },
    };
  }

  test('a photo is stored upright, resized and without metadata, and has a thumbnail', async () => {
    const { ada, upload } = await blank('photo');
    const { mediaKey } = (await upload(photo)).body;
    const { bytes, headers } = await ada.send('GET', `/media/${mediaKey}`);
    const { width, height, exif, xmp, iptc, orientation } = await sharp(bytes).metadata();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect([width, height, exif, xmp, iptc, orientation]).toEqual([
      1536,
      2048,
      undefined,
      undefined,
      undefined,
      undefined,
    ]);
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
      'image/jpeg',
      'no-store',
    ]);
    expect(
      await sharp((await ada.send('GET', `/media/${mediaKey}?size=thumbnail`)).bytes).metadata(),
    ).toMatchObject({ width: 320, height: 320 });
  });

  test('a small photo is not enlarged', async () => {
    const { ada, upload } = await blank('photo');
    const { mediaKey } = (await upload(await sharp(fixture('transparent.png')).jpeg().toBuffer()))
      .body;
    expect(
      await sharp((await ada.send('GET', `/media/${mediaKey}`)).bytes).metadata(),
    ).toMatchObject({ width: 800, height: 600 });
  });

  test('a recording is measured, loses its metadata, keeps its samples, and is served in ranges', async () => {
    const { ada, upload } = await blank('voice');
    const located = Buffer.concat([
      voice,
      box('udta', box('\xa9xyz', Buffer.from('+52.5200+013.4050/'))),
    ]);
    const { mediaKey, mediaDurationSec } = (await upload(located)).body;
    const get = (range) => ada.send('GET', `/media/${mediaKey}`, undefined, range && { range });
    const { bytes } = await get();
    const samples = voice.indexOf('mdat');
    expect([
      mediaDurationSec,
      bytes.includes('+52.52'),
      voice.includes('Lavf'),
      bytes.includes('Lavf'),
    ]).toEqual([10, false, true, false]);
    expect(
      bytes.includes(voice.subarray(samples, samples - 4 + voice.readUInt32BE(samples - 4))),
    ).toBe(true);

    const start = await get('bytes=0-1');
    expect([start.status, start.bytes.length, start.headers.get('content-range')]).toEqual([
      206,
      2,
      `bytes 0-1/${located.length}`,
    ]);
    expect((await get('bytes=-100')).bytes).toEqual(bytes.subarray(-100));
    expect(outcome(await get('bytes=999999-'))).toBe('416 BAD_RANGE');
  });

  test('a take stopped at the cap is accepted', async () => {
    const { upload } = await blank('voice');
    expect(
      (await upload(lasting(300.6, fixture('voice-too-long.m4a')))).body.mediaDurationSec,
    ).toBe(300);
  });

  const enormous = Buffer.from(photo);
  const frame = enormous.lastIndexOf(Buffer.from([0x08, 0x0b, 0xb8, 0x0f, 0xa0]));
  enormous.writeUInt32BE(0xea60ea60, frame + 1);

  test.each([
    ['photo', 'a PNG', fixture('transparent.png'), '415 WRONG_MEDIA'],
    ['photo', 'a recording', voice, '415 WRONG_MEDIA'],
    ['photo', 'half a JPEG', photo.subarray(0, 40_000), '415 WRONG_MEDIA'],
    ['photo', '60,000 pixels square', enormous, '413 TOO_LARGE'],
    ['photo', 'one byte too many', Buffer.alloc(MEDIA.maxBytes + 1), '413 TOO_LARGE'],
    ['voice', 'a photo', photo, '415 WRONG_MEDIA'],
    ['voice', 'half a recording', voice.subarray(0, 20_000), '415 WRONG_MEDIA'],
    ['voice', 'nothing', Buffer.alloc(0), '400 MEDIA_EMPTY'],
    ['voice', 'over five minutes', fixture('voice-too-long.m4a'), '400 VOICE_TOO_LONG'],
    ['note', 'a photo', photo, '415 WRONG_MEDIA'],
  ])('a %s idea refuses %s and stays as it was', async (type, _, bytes, refusal) => {
    const { ada, id, upload, files } = await blank(type);
    const before = await ada.get(`/ideas/${id}`);
    expect(outcome(await upload(bytes))).toBe(refusal);
    expect([await ada.get(`/ideas/${id}`), await files()]).toEqual([before, []]);
  });

  test('an idea has one file through repeats and replacements, and none once deleted', async () => {
    const { ada, id, upload, files } = await blank('photo');
    const [first, repeat] = (await Promise.all([upload(photo), upload(photo)])).map(
      ({ body }) => body,
    );
    expect([repeat.mediaKey, repeat.revision]).toEqual([first.mediaKey, 1]);
    expect(await files()).toHaveLength(1);

    const other = await sharp(photo).resize(100).toBuffer();
    expect(outcome(await upload(other, '?baseRevision=7'))).toBe('409 EDIT_CONFLICT');
    const replaced = (await upload(other, '?baseRevision=1')).body;
    expect(replaced.revision).toBe(2);
    expect((await ada.send('GET', `/media/${first.mediaKey}`)).status).toBe(404);
    expect(await files()).toEqual([expect.stringContaining(replaced.mediaKey)]);

    await ada.delete(`/ideas/${id}`);
    expect(await files()).toEqual([]);
  });
});
