import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgres, freePort } from './machine';

export const HAS_POSTGRES = findPostgres() !== undefined;
export const DATABASES = HAS_POSTGRES
  ? (['embedded', 'postgres'] as const)
  : (['embedded'] as const);

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL server of its own, in a temporary folder. `durable` leaves fsync on. */
export async function startPostgres({ durable = false, settings = [] as string[] } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(join(tmpdir(), 'ideas-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), args, { cwd: folder, ...user });

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    '-D',
    data,
    '-U',
    'ideas',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--locale=C',
    '-N',
  );
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    `fsync=${durable}`,
    ...settings,
  ];
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-D',
      data,
      '-l',
      'log',
      '-w',
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
    );
  /** As a crash would. */
  const halt = () => run('pg_ctl', 'stop', '-D', data, '-m', 'immediate');
  await start();

  return {
    url: `postgres://ideas:${password}@127.0.0.1:${port}/postgres`,
    programs,
    start,
    halt,
    async remove() {
      await halt().catch(() => undefined);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
