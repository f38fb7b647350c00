import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { befriend, filesUnder, submitAuthorize, type TestApi } from '../support';

/** Ada, with every kind of record, among people who have their own. Her words all hold `mark`. */
export async function fullLife(api: TestApi) {
  const mark = `mark${randomBytes(6).toString('hex')}`;
  const [ada, ben, cy, pest, hater, asker] = await Promise.all(
    [`Ada ${mark}`, 'Ben', 'Cy', 'Pest', 'Hater', 'Asker'].map((name) => api.signUp(name)),
  );
  await befriend(ada, ben, cy);
  await befriend(ben, cy);
  await asker.post('/friends', { handle: ada.handle });
  await ada.post('/blocks', { userId: pest.id });
  await hater.post('/blocks', { userId: ada.id });
  const receipt = randomUUID();
  await ada.post('/me/purchase', { store: 'local', receipt });
  await ada.put('/me/device', { token: `push-${mark}`, platform: 'ios' });

  const group = await ada.post('/groups', { name: mark });
  const note = await ada.note(`Note ${mark}`, { groupId: group.id, hearted: true });
  await ada.patch(`/ideas/${note.id}`, { body: `Edited ${mark}`, opId: randomUUID() });
  const photo = await ada.withMedia('photo', `Photo ${mark}`, { caption: mark });
  const voice = await ada.withMedia('voice', `Voice ${mark}`);
  const dropped = await ada.note(mark);
  await ada.delete(`/ideas/${dropped.id}`);
  for (const idea of [note, photo]) await ada.share(idea, ben, cy);
  await ben.rate(note, 5);
  await cy.rate(note, 4);
  await ada.comment(note, mark, (await ben.comment(note, 'Ben on her note')).id);
  const bensGroup = await ben.post('/groups', { name: 'Of Ben' });
  await ben.put(`/ideas/${note.id}/placement`, { groupId: bensGroup.id });

  const bens = await ben.withMedia('voice', 'Idea of Ben', { caption: 'Caption of Ben' });
  await ben.note('Secret of Ben');
  await ben.share(bens, ada, cy);
  await ada.put(`/ideas/${bens.id}/placement`, { groupId: group.id });
  await ada.rate(bens, 5);
  await cy.rate(bens, 4);
  const answered = await ada.comment(bens, `Answered ${mark}`);
  const reply = await cy.comment(bens, 'Reply of Cy', answered.id);
  const lonely = await ada.comment(bens, `Lonely ${mark}`);
  await ada.comment(bens, `To herself ${mark}`, lonely.id);
  const bensComment = await ben.comment(bens, 'Comment of Ben');
  await ada.comment(bens, `To Ben ${mark}`, bensComment.id);

  await ada.post('/reports', { userId: pest.id, reason: 'spam', note: mark });
  await ben.post('/reports', { commentId: answered.id, reason: 'spam', note: `Ben says ${mark}` });
  await cy.post('/reports', { ideaId: note.id, reason: 'spam' });
  await submitAuthorize(api.url, { intent: 'sign-in', email: ada.email, password: 'a wrong one' });
  await ada.post('/me/email/resend');

  const { authSubject, inviteCode } = await ada.get('/me');
  const digests = [ada.id, ada.email].map((text) =>
    createHash('sha256').update(text).digest('base64url'),
  );
  /** Whatever identifies Ada or is hers. */
  const traces = [
    ...[mark, ada.id, ada.email, ada.handle, authSubject, inviteCode, ...digests],
    ...[group.id, note.id, photo.id, voice.id, dropped.id, photo.mediaKey, voice.mediaKey],
  ];
  const people = { ada, ben, cy, pest, hater, asker };
  return { ...people, mark, traces, receipt, note, photo, voice, bens, answered, reply };
}

/** Everything that the app can show this person, as the API answers it. */
export async function viewOf(person) {
  const lists = ['own', 'shared', 'to-rate', 'top'].map((view) => `/ideas?view=${view}`);
  const paths = [...lists, '/search', '/friends', '/blocks', '/groups', '/notifications'];
  const view = {};
  for (const path of [...paths, '/me/summary', '/me/comments', '/shares/last']) {
    view[path] = await person.get(path);
  }
  for (const { id } of view['/search'].items) {
    const parts = [`/ideas/${id}`, `/ideas/${id}/comments`, `/ideas/${id}/ratings`];
    for (const path of [...parts, `/shares?ideaId=${id}`]) {
      view[path] = (await person.send('GET', path)).body;
    }
  }
  return view;
}

/** Every table of every schema, from the catalogue. */
export async function tablesOf(api: TestApi): Promise<string[]> {
  const tables = await api.sql(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`);
  return tables.map(({ name }) => name);
}

/** The tables that hold any of the traces, in any column. */
export async function tablesWith(api: TestApi, traces: string[]) {
  const holding = [];
  for (const table of await tablesOf(api)) {
    const hits = await api.sql(
      `SELECT FROM ${table} t, unnest($1::text[]) trace WHERE strpos(t::text, trace) > 0 LIMIT 1`,
      [traces],
    );
    if (hits.length > 0) holding.push(table);
  }
  return holding;
}

/** Each table, file, folder and log line in which a trace is found. */
export async function residueOf(api: TestApi, traces: string[], logs = api.logs) {
  const hasTrace = (text) => traces.some((trace) => text.includes(trace));
  const media = join(api.dataDir, 'media');
  return [
    ...(await tablesWith(api, traces)),
    ...readdirSync(media, { recursive: true }).filter(hasTrace),
    ...filesUnder(media).filter((file) => hasTrace(readFileSync(file))),
    ...logs.filter(hasTrace),
  ];
}

/** Twice, because one job leaves work for another. */
export async function settle(api: TestApi) {
  await api.runJobs();
  await api.runJobs();
}

export async function canSignIn(api: TestApi, { email, password }) {
  return (await submitAuthorize(api.url, { intent: 'sign-in', email, password })).code !== null;
}
