import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { built } from './built';
import { clientOf, signIn, signUp } from './client';
import { freePort } from './machine';
import { startPostgres } from './postgres';

export interface ApiOptions {
  database?: 'embedded' | 'postgres';
  env?: Record<string, string>;
  /** A `FileStore` in place of the folder. */
  files?: unknown;
}

export function filesUnder(folder: string) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** The real server in this process, on a clock that tests can move forward. */
export async function startApi({ database = 'embedded', env = {}, files }: ApiOptions = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'ideas-api-'));
  const postgres = database === 'postgres' ? await startPostgres() : undefined;
  const settings = {
    PORT: String(await freePort()),
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    RATE_LIMIT_FACTOR: '1000',
    ...env,
  };

  let aheadMs = 0;
  const clock = new (built('common/clock').Clock)();
  clock.now = () => new Date(Date.now() + aheadMs);
  const logs: string[] = [];
  const logTo = {
    write(line: string) {
      logs.push(line);
      if (line.includes('"code":"INTERNAL"')) console.error(line);
    },
  };
  const start = () =>
    built('server').startServer(settings, { clock, files, logTo, inMemory: true });
  let server = await start().catch(async (error: unknown) => {
    await postgres?.remove();
    throw error;
  });
  const url = `http://127.0.0.1:${settings.PORT}`;
  const service = (path: string, name: string) => server.app.get(built(path)[name]);
  const jobs = () => service('common/jobs/jobs', 'Jobs');

  return {
    url,
    dataDir,
    databaseUrl: settings.DATABASE_URL,
    /** The settings, for a second instance or the operator's command. */
    env: settings,
    postgres,
    logs,
    service,
    anonymous: clientOf(url),
    now: (): Date => clock.now(),
    advanceDays(days: number) {
      aheadMs += days * 86_400_000;
    },
    signUp: (name: string, given?: Parameters<typeof signUp>[2]) => signUp(url, name, given),
    signIn: (login: { email: string; password: string }) => signIn(url, login),
    /** Runs every scheduled job once. */
    runJobs: (): Promise<void> => jobs().runAll(),
    mediaFiles: () => filesUnder(join(dataDir, 'media')),
    /** The mails sent so far, oldest first, once those that are queued have gone. */
    async mails(to?: string) {
      await jobs().run('send-mail');
      return filesUnder(join(dataDir, 'mail'))
        .map((file) => {
          const [, address, subject, text] =
            /^To: (.*)\nSubject: (.*)\n\n([\s\S]*)$/.exec(readFileSync(file, 'utf8')) ?? [];
          return { to: address, subject, text };
        })
        .filter((mail) => to === undefined || mail.to === to);
    },
    async sql(text: string, values?: unknown[]) {
      return (await service('database/database', 'Database').pool.query(text, values)).rows;
    },
    /** On the same port and folder. The embedded database is in memory, so it starts empty. */
    async restart(between?: () => Promise<unknown>) {
      await server.stop();
      await between?.();
      server = await start();
    },
    async stop() {
      await server.stop();
      await postgres?.remove();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestApi = Awaited<ReturnType<typeof startApi>>;
