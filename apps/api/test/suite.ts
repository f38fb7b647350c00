import { afterAll, beforeAll, describe } from 'vitest';
import { DATABASES, startApi, type TestApi } from './support';

/** Declares the tests once for each database, around one server. */
export function onDatabases(
  declare: (api: TestApi) => void,
  { databases = DATABASES, env = {} } = {},
) {
  describe.each(databases)('on %s', (database) => {
    const api = {} as TestApi;
    beforeAll(async () => void Object.assign(api, await startApi({ database, env })));
    afterAll(() => api.stop());
    declare(api);
  });
}

/** For races, which one connection cannot show. */
export function onPostgres(declare: (api: TestApi) => void) {
  if (DATABASES.includes('postgres')) onDatabases(declare, { databases: ['postgres'] });
  else describe.skip('on postgres', () => declare({} as TestApi));
}

/** A reply as `200` or `403 GROUP_LIMIT`. */
export function outcome({ status, body }) {
  return status < 300 ? String(status) : `${status} ${body?.code}`;
}

export const signUpAll = (api: TestApi, ...names: string[]) =>
  Promise.all(names.map((name) => api.signUp(name)));

export const titles = (ideas) => ideas.map(({ title }) => title);

/** A fingerprint of every table, to show that a request wrote nothing. */
export async function contentsOf(api: TestApi) {
  const tables = await api.sql(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const sums = tables.map(
    ({ tablename }) =>
      `(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${tablename} t) AS ${tablename}`,
  );
  return { ...(await api.sql(`SELECT ${sums}`))[0], files: api.mediaFiles() };
}
