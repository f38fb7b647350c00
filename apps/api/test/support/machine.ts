import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

export const REPOSITORY = join(__dirname, '../../../..');

export function findProgram(names: string[], folders: string[] = []) {
  const places = [...folders, ...(process.env.PATH ?? '').split(delimiter)];
  return places.flatMap((place) => names.map((name) => join(place, name))).find(existsSync);
}

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram(
      ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
      ['/Applications/Google Chrome.app/Contents/MacOS'],
    )
  );
}

/** The folder of PostgreSQL's server programs. Debian keeps them off the PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian)
    ? readdirSync(debian).sort((a, b) => Number(b) - Number(a))
    : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => join(debian, version, 'bin')),
  );
  return initdb && dirname(initdb);
}

export function findSeaweed() {
  return findProgram(['weed']);
}

export async function freePort() {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as { port: number };
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Polls until the probe answers something truthy. A probe that throws is not there yet. */
export async function until<Value>(probe: () => Value | Promise<Value>, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  for (let cause: unknown; ; await new Promise((resolve) => setTimeout(resolve, 25))) {
    try {
      const value = await probe();
      if (value) return value as NonNullable<Value>;
    } catch (error) {
      cause = error;
    }
    if (performance.now() > deadline) throw new Error(`Never happened: ${probe}`, { cause });
  }
}

export function temporaryFolder() {
  const path = mkdtempSync(join(tmpdir(), 'ideas-test-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** The most memory that a process has held so far. Linux only. */
export function peakMemoryMb(pid: number) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8')) ?? [];
  return Math.round(Number(kilobytes) / 1024);
}
