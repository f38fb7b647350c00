import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { onDatabases, onPostgres, outcome, signUpAll } from './suite';
import {
  befriend,
  built,
  freePort,
  HAS_POSTGRES,
  runOperator,
  signUp,
  spawnApi,
  startApi,
  submitAuthorize,
  temporaryFolder,
  until,
} from './support';

describe('settings', () => {
  const { Settings } = built('common/config/settings');

  test('default to this machine alone', () => {
    expect(new Settings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
      publicUrl: 'http://127.0.0.1:8080',
      production: false,
    });
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ PUBLIC_URL: 'ideas.example' }, 'PUBLIC_URL'],
    [{ DATABASE_URL: 'mysql://x' }, 'DATABASE_URL'],
    [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
    [{ S3_BUCKET: 'media' }, 'S3_ACCESS_KEY_ID'],
    [
      { NODE_ENV: 'production', PUBLIC_URL: 'http://ideas.example' },
      /DATABASE_URL.*SMTP_URL.*PUBLIC_URL/s,
    ],
  ])('%o is refused by name', (env, name) => {
    expect(() => new Settings(env)).toThrow(name);
  });

  test('a wrong one stops the process', async () => {
    await expect(spawnApi({ LOG_LEVEL: 'loud' })).rejects.toThrow(
      /stopped with 1: Wrong settings:\s+LOG_LEVEL/,
    );
  });
});

test('the embedded database survives kill -9, and is never opened twice', async () => {
  const folder = temporaryFolder();
  let api = await spawnApi({ DATA_DIR: folder.path });
  onTestFinished(() => api.stop().then(folder.remove));
  const ada = await signUp(api.url, 'Ada');
  const idea = await ada.withMedia('voice');
  await expect(spawnApi({ DATA_DIR: folder.path })).rejects.toThrow('Another process is using');
  await api.stop('SIGKILL');
  api = await spawnApi(api.env);
  expect(await ada.all('/ideas')).toEqual([idea]);
  expect((await ada.send('GET', `/media/${idea.mediaKey}`)).status).toBe(200);
});

test.runIf(HAS_POSTGRES)(
  'production sends HSTS, trusts only its proxy, and mails by SMTP once that is up',
  async () => {
    const smtpPort = await freePort();
    const env = {
      NODE_ENV: 'production',
      PUBLIC_URL: 'https://ideas.example',
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      TRUSTED_PROXIES: '127.0.0.1',
      RATE_LIMIT_FACTOR: '1',
    };
    const api = await startApi({ database: 'postgres', env });
    onTestFinished(() => api.stop());
    const ada = await api.signUp('Ada');
    expect((await ada.send('GET', '/health')).headers.get('strict-transport-security')).toBe(
      'max-age=31536000',
    );
    expect(outcome(await ada.send('POST', '/me/purchase', { store: 'local', receipt: 'r' }))).toBe(
      '403 PURCHASE_REFUSED',
    );

    const signInFrom = async (chain, password) =>
      (await submitAuthorize(api.url, { email: ada.email, password }, { 'x-forwarded-for': chain }))
        .status;
    for (let n = 0; n < 10; n++) await signInFrom(`203.0.113.${n}, 198.51.100.1`, 'a guess');
    expect([
      await signInFrom('198.51.100.1', ada.password),
      await signInFrom('198.51.100.2', ada.password),
    ]).toEqual([429, 303]);

    await until(() => api.logs.some((line) => line.includes('A mail was not sent')));
    const received = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onData: (stream, _, done) => text(stream).then((message) => received.push(message) && done()),
    });
    await new Promise((resolve) => smtp.listen(smtpPort, '127.0.0.1', resolve));
    onTestFinished(() => smtp.close());
    api.advanceDays(0.01);
    await api.runJobs();
    expect(received).toEqual([expect.stringContaining(`To: ${ada.email}`)]);
    expect([
      await api.sql('SELECT FROM outgoing_mail'),
      api.logs.join().includes(ada.email),
    ]).toEqual([[], false]);
  },
);

onDatabases(
  (api) => {
    test("Prisma's models agree with the migrated tables", async () => {
      const schema = readFileSync(join(__dirname, '../prisma/schema.prisma'), 'utf8');
      const TYPES = { String: 'text', Int: 'int4', Boolean: 'bool', DateTime: 'timestamptz' };
      const models = [...schema.matchAll(/^model \w+ \{(.+?)@@map\("(\w+)"\)/gms)];
      expect(models.length).toBe(schema.match(/^model /gm).length);
      for (const [, fields, table] of models) {
        const declared = [
          ...fields.matchAll(/^ +(\w+) +(String|Int|Boolean|DateTime)(\??)(.*)$/gm),
        ].map(
          ([, name, type, optional, rest]) =>
            `${/@map\("(\w+)"/.exec(rest)?.[1] ?? name} ${rest.includes('@db.Uuid') ? 'uuid' : TYPES[type]}${optional}`,
        );
        const columns = await api.sql(
          `SELECT column_name || ' ' || udt_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS line
           FROM information_schema.columns WHERE table_schema = 'public' AND table_name = $1 AND is_generated = 'NEVER'`,
          [table],
        );
        expect(declared.sort(), table).toEqual(columns.map(({ line }) => line).sort());
      }
    });

    test('the pages name the operator as text, and the reference and health answer', async () => {
      for (const path of ['/terms', '/privacy']) {
        const { bytes, headers } = await api.anonymous.send('GET', path);
        expect(String(bytes)).toMatch(/Ideas &amp; &lt;Co&gt;.*help@ideas\.example/s);
        expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
      }
      expect(String((await api.anonymous.send('GET', '/docs')).bytes)).toContain(
        'Idea Sharing API',
      );
      expect((await api.anonymous.get('/health')).status).toBe('ok');
      expect((await fetch(api.url, { redirect: 'manual' })).headers.get('location')).toBe('/app');
    });
  },
  { env: { OPERATOR_NAME: 'Ideas & <Co>', OPERATOR_EMAIL: 'help@ideas.example' } },
);

onPostgres((api) => {
  test('the operator lists reports, takes content down, and dismisses the rest', async () => {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    await befriend(ada, ben);
    const [photo, note] = [await ada.withMedia('photo', 'Rude'), await ada.note()];
    for (const idea of [photo, note]) await ada.share(idea, ben);
    const comment = await ada.comment(note, 'Ruder');
    for (const target of [{ ideaId: photo.id }, { commentId: comment.id }, { userId: ada.id }])
      await ben.post('/reports', { ...target, reason: 'harassment' });
    const operator = (...args) => runOperator({ ...api.env, LOG_LEVEL: 'silent' }, ...args);

    const reports = JSON.parse(await operator('reports'));
    expect(reports).toMatchObject([
      { idea: 'Rude', about: ada.handle, reporter: ben.handle },
      { comment: 'Ruder' },
      { idea: null, reason: 'harassment' },
    ]);
    await expect(operator('take-down', reports[2].id)).rejects.toThrow('names no idea or comment');
    await Promise.all(
      ['take-down', 'take-down', 'dismiss'].map((command, index) =>
        operator(command, reports[index].id),
      ),
    );
    await api.runJobs();
    expect([(await ada.get('/ideas/changes')).deletedIds, api.mediaFiles()]).toEqual([
      [photo.id],
      [],
    ]);
    expect(await ben.all(`/ideas/${note.id}/comments`)).toMatchObject([{ deleted: true }]);
    expect(JSON.parse(await operator('reports'))).toEqual([]);
  });
});
