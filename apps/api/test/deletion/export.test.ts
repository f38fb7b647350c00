import { rmSync } from 'node:fs';
import { EXPORT_SIZE_HEADER } from '@ideas/contract';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { onDatabases } from '../suite';
import { fullLife } from './life';

async function exportOf(person) {
  const { status, headers, bytes } = await person.send('GET', '/me/export');
  expect([status, headers.get('content-type')]).toEqual([200, 'application/zip']);
  const files = unzipSync(bytes);
  const text = (path) => Buffer.from(files[path]).toString();
  return {
    files,
    text,
    json: (name) => JSON.parse(text(`data/${name}.json`)),
    allText: Object.keys(files).map(text).join(),
    estimateOverSize: headers.get(EXPORT_SIZE_HEADER) / bytes.length,
  };
}

onDatabases((api) => {
  test('the export has the records, the very files, and a page that links to them', async () => {
    const { ada, ben, mark, note, photo, voice } = await fullLife(api);
    const { files, text, json, estimateOverSize } = await exportOf(ada);

    expect(json('profile')).toMatchObject({ formatVersion: 1, id: ada.id, email: ada.email });
    expect(json('ideas')).toMatchObject([
      { id: voice.id, file: `media/${voice.id}.m4a` },
      { id: photo.id, file: `media/${photo.id}.jpg`, caption: mark },
      { id: note.id, file: null, body: `Edited ${mark}`, group: mark, ratingAvg: 4.5 },
    ]);
    for (const [at, { mediaKey }] of [voice, photo].entries()) {
      const { file } = json('ideas')[at];
      const stored = await ada.send('GET', `/media/${mediaKey}`);
      expect(stored.bytes.equals(files[file])).toBe(true);
      expect(text('index.html')).toContain(`src="${file}"`);
    }
    expect(json('ratings')).toMatchObject([{ idea: 'Idea of Ben', stars: 5 }]);
    expect(json('shares-received')).toMatchObject([{ handle: ben.handle, group: mark }]);
    expect(json('sign-ins')).toMatchObject([{ platform: 'ios', pushToken: `push-${mark}` }]);
    expect(json('comments')).toHaveLength(5);
    expect(text('index.html')).not.toMatch(/(src|href)="(https?:)?\/\//);
    expect(estimateOverSize).toBeCloseTo(1, 0);
  });

  test('it holds no secret, and nothing private of others', async () => {
    const { ada, ben, cy, pest, hater, bens } = await fullLife(api);
    const request = await ada.post('/friends', { handle: (await api.signUp('Cold')).handle });
    await api.sql("UPDATE friendship SET status = 'declined' WHERE id = $1", [request.id]);
    await cy.delete('/me');
    const [secrets] = await api.sql(
      'SELECT password_hash, token_hash FROM credential JOIN session USING (profile_id) WHERE profile_id = $1',
      [ada.id],
    );
    const { allText } = await exportOf(ada);

    const forbidden = [
      ...Object.values(secrets),
      ...[ben.email, pest.email, (await ben.get('/me')).inviteCode, hater.handle, cy.handle],
      ...['Secret of Ben', 'Caption of Ben', 'Comment of Ben', 'Ben says', 'declined'],
      bens.mediaKey,
    ];
    expect(forbidden.filter((text) => allText.includes(text))).toEqual([]);

    await ben.post('/blocks', { userId: ada.id });
    await ben.put('/me/profile', { displayName: 'Elsewhere', handle: 'elsewhere' });
    expect((await exportOf(ada)).allText).not.toMatch(/Idea of Ben|elsewhere/i);
  });

  test('text stays text, over many batches, on the free plan and while deletion is pending', async () => {
    const ada = await api.signUp('Ada');
    const hostile = '</p><script>alert("&")</script>\nسطر 咖啡';
    await ada.note('../../evil', { body: hostile });
    await api.sql(
      `INSERT INTO idea (id, owner_id, title, type, search_text, created_at, updated_at)
      SELECT gen_random_uuid(), $1, n, 'note', 'x', 'epoch', 'epoch' FROM generate_series(1, 450) n`,
      [ada.id],
    );
    api.advanceDays(15);
    await ada.delete('/me');
    const { json, text } = await exportOf(await api.signIn(ada));

    expect(json('profile').plan).toBe('free');
    expect(json('ideas')[0].body).toBe(hostile);
    expect(new Set(json('ideas').map(({ id }) => id)).size).toBe(451);
    expect(text('index.html')).not.toContain('<script');
    expect(text('index.html')).toContain('سطر 咖啡');
  });

  test('a file that the store has lost does not cost the rest', async () => {
    const ada = await api.signUp('Ada');
    const { mediaKey } = await ada.withMedia('voice');
    rmSync(api.mediaFiles().find((file) => file.endsWith(mediaKey)));
    expect((await exportOf(ada)).json('ideas')).toMatchObject([{ title: 'A voice', file: null }]);
  });
});
