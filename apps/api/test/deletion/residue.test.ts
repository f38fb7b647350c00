import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { onDatabases } from '../suite';
import { submitAuthorize } from '../support';
import { fullLife, residueOf, settle, tablesOf, tablesWith, viewOf } from './life';

/** Each table with personal data, and the file of the export that gives it to the person. */
const EXPORTED = {
  block: 'blocks',
  comment: 'comments',
  credential: 'profile',
  deleted_idea: 'deleted-ideas',
  device_token: 'sign-ins',
  friendship: 'friends',
  idea: 'ideas',
  idea_group: 'groups',
  last_recipient: 'last-recipients',
  media_file: 'ideas',
  notification: 'notifications',
  profile: 'profile',
  rating: 'ratings',
  recipient_placement: 'shares-received',
  report: 'reports',
  session: 'sign-ins',
  share: 'shares-sent',
  store_purchase: 'purchases',
};
/** Personal, but only secrets and counters, which the export leaves out. */
const WITHHELD = ['applied_edit', 'attempt', 'idea_feed', 'one_time_code', 'outgoing_mail'];
/** Has a row only while an account is being erased. The crash tests search it. */
const PASSING = ['erasure'];
const IMPERSONAL = /^(pgboss\.|public\.(ended_session|ledger_applied|schemaversion)$)/;

onDatabases((api) => {
  /** As if the mail server were down. */
  const queueUnsentMail = ({ id, email }) =>
    api.sql(
      "INSERT INTO outgoing_mail VALUES (gen_random_uuid(), $1, $2, 'Hello', '', 'infinity', 'infinity')",
      [id, email],
    );

  test('every table is filled by the test account or is impersonal, and the export covers it', async () => {
    const { ada, traces } = await fullLife(api);
    await queueUnsentMail(ada);
    const personal = (await tablesOf(api)).filter((table) => !IMPERSONAL.test(table));
    const named = (tables) => tables.map((table) => `public.${table}`).sort();
    const filled = [...Object.keys(EXPORTED), ...WITHHELD];

    expect(personal.sort()).toEqual(named([...filled, ...PASSING]));
    expect((await tablesWith(api, traces)).sort()).toEqual(named(filled));
    const zip = unzipSync((await ada.send('GET', '/me/export')).bytes);
    for (const file of Object.values(EXPORTED)) {
      expect(JSON.parse(Buffer.from(zip[`data/${file}.json`])), file).not.toEqual([]);
    }
  });

  test.each([
    ['on request', async (ada) => (await api.signIn(ada)).post('/me/erase')],
    ['after 14 days', async () => api.advanceDays(14)],
  ])('erasure %s leaves no trace, and leaves friends what is theirs', async (_, erase) => {
    const { ada, ben, cy, traces, bens, answered, reply, receipt } = await fullLife(api);
    await ben.upgrade();
    await cy.upgrade();
    await ada.delete('/me');
    await queueUnsentMail(ada);
    await submitAuthorize(api.url, { intent: 'sign-in', email: ada.email, password: 'wrong one' });
    const withoutThread = async (person) => ({
      ...(await viewOf(person)),
      [`/ideas/${bens.id}/comments`]: null,
    });
    const before = [await withoutThread(ben), await withoutThread(cy)];
    const [{ since }] = await api.sql('SELECT created_at AS since FROM profile WHERE id = $1', [
      ada.id,
    ]);
    expect(await residueOf(api, traces)).not.toEqual([]);

    await erase(ada);
    await settle(api);

    expect(await residueOf(api, traces)).toEqual([]);
    expect((await api.mails(ada.email)).at(-1).subject).toContain('has been erased');
    expect([await withoutThread(ben), await withoutThread(cy)]).toEqual(before);
    expect((await ben.send('GET', `/media/${bens.mediaKey}`)).status).toBe(200);
    expect(await cy.all(`/ideas/${bens.id}/comments`)).toMatchObject([
      { id: answered.id, author: null, text: null, deleted: true },
      { id: reply.id, text: 'Reply of Cy', parentId: answered.id },
      { text: 'Comment of Ben' },
    ]);
    const reports = await api.sql(
      'SELECT reason, num_nonnulls(reporter_id, subject_id, idea_id, comment_id, note) AS rest FROM report WHERE created_at > $1',
      [since],
    );
    expect(reports).toEqual(Array(3).fill({ reason: 'spam', rest: 0 }));

    const reborn = await api.signUp('Ada', { email: ada.email, handle: ada.handle });
    expect(await reborn.get('/me')).toMatchObject({ plan: 'trial', trialDaysLeft: 14 });
    expect(await reborn.post('/me/purchase', { store: 'local', receipt })).toMatchObject({
      plan: 'pro',
    });
  });

  test('an account with more than one batch of everything is erased whole', async () => {
    const { ada, traces, bens } = await fullLife(api);
    await api.sql(
      `INSERT INTO idea (id, owner_id, title, type, search_text, created_at, updated_at)
      SELECT gen_random_uuid(), $1, 'x', 'note', 'x', now(), now() FROM generate_series(1, 1100)`,
      [ada.id],
    );
    await api.sql(
      `WITH top AS (INSERT INTO comment (id, idea_id, author_id, text, created_at)
        SELECT gen_random_uuid(), $2, $1, 'x', now() FROM generate_series(1, 600) RETURNING *)
      INSERT INTO comment (id, idea_id, author_id, text, parent_id, parent_position, created_at)
      SELECT gen_random_uuid(), $2, $1, 'x', id, position, now() FROM top`,
      [ada.id, bens.id],
    );
    await ada.delete('/me');
    await (await api.signIn(ada)).post('/me/erase');
    await settle(api);
    expect(await residueOf(api, traces)).toEqual([]);
    expect(await api.sql('SELECT FROM comment WHERE idea_id = $1', [bens.id])).toHaveLength(3);
  });
});
