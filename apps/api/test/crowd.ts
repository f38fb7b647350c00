import { built, clientOf, type TestApi } from './support';

/** Many signed-in friends of one person, written straight to the database to spare the password hashing. */
export async function crowdAround(api: TestApi, { id }: { id: string }, size: number) {
  const rows = await api.sql(
    `WITH crowd AS (
       INSERT INTO profile (id, auth_subject, display_name, handle, invite_code, created_at, trial_ends_at)
       SELECT id, id, 'Friend', left(md5(id::text), 20), id, $3, $3
       FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, $2::int)) ids RETURNING id)
     INSERT INTO friendship SELECT gen_random_uuid(), id, $1, 'accepted', $3 FROM crowd RETURNING requester_id AS id`,
    [id, size, api.now()],
  );
  const ids = rows.map((row) => row.id);
  await api.sql('INSERT INTO session SELECT unnest($1::text[]), unnest($2::uuid[]), $3, $3', [
    ids.map(built('common/secrets').digest),
    ids,
    api.now(),
  ]);
  return ids.map((each) => ({ ...clientOf(api.url, each), id: each, token: each }));
}
