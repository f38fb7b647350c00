import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort, REPOSITORY, until } from './machine';

const DIST = join(REPOSITORY, 'apps/api/dist');

type Env = Record<string, string | undefined>;

/** The server as an operator runs it, in a process of its own. It resolves once that is ready. */
export async function spawnApi(given: Env, nodeArguments: string[] = []) {
  const env = { PORT: String(await freePort()), RATE_LIMIT_FACTOR: '1000', ...given };
  const child = spawn(process.execPath, [...nodeArguments, join(DIST, 'main.js')], { env });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output = (output + chunk).slice(-1_000_000);
    });
  }
  await until(() => output.includes('is running at') || child.exitCode !== null).catch((error) => {
    child.kill('SIGKILL');
    throw error;
  });
  if (child.exitCode !== null)
    throw new Error(`The server stopped with ${await exited}: ${output}`);
  return {
    url: `http://127.0.0.1:${env.PORT}`,
    env,
    pid: child.pid as number,
    output: () => output,
    /** Answers the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function runOperator(env: Env, ...args: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(DIST, 'operator.js'), ...args],
    { env },
  );
  return stdout;
}
