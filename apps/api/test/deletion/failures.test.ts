import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { Client } from 'pg';
import { afterEach, expect, test, vi } from 'vitest';
import { onPostgres, outcome } from '../suite';
import { built, fileForm, fixture, runOperator, spawnApi, until } from '../support';
import { canSignIn, fullLife, residueOf, settle } from './life';

const store = built('common/files/folder-store').FolderStore.prototype;
const outage = async () => built('common/files/file-store').unavailable(new Error('Down'));

/** A lock on these rows stops an erasure at that step. */
const STOPS = [
  ['as it begins', 'credential WHERE profile_id = $1'],
  ['between files and their records', 'media_file WHERE owner_id = $1'],
  ['at the ideas', 'idea WHERE owner_id = $1'],
  ['at the ratings', 'rating WHERE rater_id = $1'],
  ['at the comments', 'comment WHERE author_id = $1 AND parent_id IS NULL'],
  ['in its last transaction', 'report WHERE reporter_id = $1'],
];

afterEach(() => vi.restoreAllMocks());

onPostgres((api) => {
  const erasureMails = async ({ email }) =>
    (await api.mails(email)).filter(({ subject }) => subject.includes('erased'));
  const overdue = async () => (await api.anonymous.get('/health')).info.erasures.overdue;

  /** With the test's own server stopped, and the requests so far made due. */
  const whileStopped = (work) =>
    api.restart(async () => {
      const database = new Client(api.databaseUrl);
      await database.connect();
      await database.query(
        "UPDATE profile SET deletion_requested_at = deletion_requested_at - interval '15 days' WHERE deletion_requested_at IS NOT NULL",
      );
      await work(database).finally(() => database.end());
    });

  test.each(STOPS)(
    'a server killed %s leaves an erasure that the next finishes',
    async (_, rows) => {
      const { ada, cy, traces, bens, reply } = await fullLife(api);
      await ada.delete('/me');
      const logs = [];

      await whileStopped(async (database) => {
        await database.query('BEGIN');
        await database.query(`SELECT FROM ${rows} FOR UPDATE`, [ada.id]);
        const server = await spawnApi(api.env);
        const blocked = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))';
        await until(async () => (await database.query(blocked)).rowCount).finally(() =>
          server.stop('SIGKILL'),
        );
        logs.push(server.output());
        const left = await database.query('SELECT FROM profile WHERE id = $1', [ada.id]);
        expect(left.rowCount).toBe(1);
      });
      await settle(api);

      expect(await residueOf(api, traces, [...logs, ...api.logs])).toEqual([]);
      expect(await erasureMails(ada)).toHaveLength(1);
      expect(await cy.all(`/ideas/${bens.id}/comments`)).toContainEqual(reply);
    },
  );

  test('two instances that erase the same accounts at once finish each once', async () => {
    const lives = [await fullLife(api), await fullLife(api)];
    for (const { ada } of lives) await ada.delete('/me');

    await whileStopped(async (database) => {
      await database.query('BEGIN');
      await database.query('SELECT FROM profile WHERE deletion_requested_at IS NOT NULL FOR SHARE');
      const { PORT: _, ...env } = api.env;
      const servers = [await spawnApi(env), await spawnApi(env)];
      const count = async (query) => (await database.query(query)).rowCount;
      try {
        await until(async () => (await count('SELECT FROM pg_locks WHERE NOT granted')) >= 2);
        await database.query('COMMIT');
        await until(
          async () => !(await count('SELECT FROM profile WHERE deletion_requested_at IS NOT NULL')),
        );
      } finally {
        await Promise.all(servers.map((server) => server.stop()));
      }
      expect(servers.map((server) => server.output()).join()).not.toContain('erase-accounts');
    });
    await settle(api);

    for (const { ada, traces } of lives) {
      expect(await residueOf(api, traces)).toEqual([]);
      expect(await erasureMails(ada)).toHaveLength(1);
    }
  });

  test.each(['write', 'remove', 'list'])(
    'while the store cannot %s, an erasure is loud and keeps its rows, and then it finishes',
    async (operation) => {
      const { ada, traces } = await fullLife(api);
      await settle(api);
      const failing = vi.spyOn(store, operation).mockImplementation(outage);
      await ada.delete('/me');
      const listed = async () => JSON.parse(await runOperator(api.env, 'deletions'));
      expect(await listed()).toMatchObject([{ id: ada.id, state: 'pending', failures: 0 }]);
      const logged = api.logs.length;

      await (await api.signIn(ada)).post('/me/erase');
      await settle(api);

      expect(await canSignIn(api, ada)).toBe(false);
      expect(await api.sql('SELECT FROM idea WHERE owner_id = $1', [ada.id])).toHaveLength(3);
      expect(api.logs.slice(logged).join()).toContain('erase-accounts failed');
      expect([await overdue(), await erasureMails(ada)]).toEqual([0, []]);
      await api.sql("UPDATE erasure SET started_at = started_at - interval '2 hours'");
      expect(await overdue()).toBe(1);
      const [entry] = await listed();
      expect([entry.state, entry.failures > 1]).toEqual(['overdue', true]);

      failing.mockRestore();
      await settle(api);
      expect([await residueOf(api, traces), await overdue()]).toEqual([[], 0]);
    },
  );

  test('an account whose files cannot be removed holds up no other', async () => {
    const [stuck, other] = [await api.signUp('Stuck'), await api.signUp('Other')];
    const { remove } = store;
    const failing = vi.spyOn(store, 'remove').mockImplementation(function (paths) {
      return paths[0].startsWith(stuck.id) ? outage() : remove.call(this, paths);
    });
    for (const person of [stuck, other]) {
      await person.withMedia('voice');
      await person.delete('/me');
      await (await api.signIn(person)).post('/me/erase');
    }
    await settle(api);
    expect(await residueOf(api, [other.id])).toEqual([]);
    failing.mockRestore();
    await settle(api);
    expect(await residueOf(api, [stuck.id])).toEqual([]);
  });

  test('erasure waits for an upload in flight, and leaves no file of it', async () => {
    const { ada, voice, traces } = await fullLife(api);
    const { write } = store;
    let land: (() => void) | undefined;
    vi.spyOn(store, 'write').mockImplementation(async function (path, content) {
      if (path.startsWith(ada.id)) {
        await new Promise<void>((resolve) => {
          land = resolve;
        });
      }
      return write.call(this, path, content);
    });
    const upload = ada.send('POST', `/ideas/${voice.id}/media`, fileForm(fixture('voice-10s.m4a')));
    await until(() => land);

    await ada.delete('/me');
    await (await api.signIn(ada)).post('/me/erase');
    await settle(api);
    expect(await erasureMails(ada)).toEqual([]);
    land();

    expect(outcome(await upload)).toBe('403 DELETION_PENDING');
    await settle(api);
    expect(await residueOf(api, traces)).toEqual([]);
    expect(existsSync(join(api.dataDir, 'media', ada.id))).toBe(false);
  });

  test('an export is refused, or broken off, when the store fails', async () => {
    const { ada } = await fullLife(api);
    const { read } = store;
    const reading = vi.spyOn(store, 'read').mockImplementation(outage);
    expect(outcome(await ada.send('GET', '/me/export'))).toBe('503 UNAVAILABLE');
    reading.mockImplementationOnce(read);
    await expect(ada.send('GET', '/me/export')).rejects.toThrow();
  });

  test('a download that is given up lets go of the file that it was reading', async () => {
    const { ada } = await fullLife(api);
    const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) });
    vi.spyOn(store, 'read').mockResolvedValue(endless);
    const response = await fetch(`${api.url}/me/export`, {
      headers: { authorization: `Bearer ${ada.token}` },
    });
    expect(endless.destroyed).toBe(false);
    await response.body.cancel();
    await until(() => endless.destroyed);
  });
});
