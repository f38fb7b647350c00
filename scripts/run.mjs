// The commands of package.json. This runs before anything is installed, so it needs Node alone.
import { existsSync, readFileSync } from 'node:fs';
import { run, stopAll } from './processes.mjs';

const { packageManager } = JSON.parse(readFileSync('package.json', 'utf8'));
const SERVER = 'apps/api/dist/main.js';

Object.assign(process.env, { TURBO_TELEMETRY_DISABLED: '1', DO_NOT_TRACK: '1' });

/**
 * Production settings are for the server: under them pnpm would leave out the build tools.
 * @param {string[]} args
 */
function pnpm(args) {
  const command = ['--yes', '--prefer-offline', packageManager, ...args];
  return run('npx', command, { env: { NODE_ENV: undefined } });
}

/** @param {string[]} args */
function turbo(...args) {
  return pnpm(['exec', 'turbo', 'run', ...args]);
}

async function install() {
  const first = !existsSync('node_modules');
  console.log(
    first
      ? 'Installing dependencies. The first time takes a minute or two…'
      : 'Checking dependencies…',
  );
  const quiet = first ? [] : ['--loglevel=error'];
  await pnpm(['install', '--frozen-lockfile', '--config.confirm-modules-purge=false', ...quiet]);
}

async function build() {
  await install();
  console.log('Building what has changed. The first build of the app takes about a minute…');
  await turbo('build', '--output-logs=errors-only');
}

/** @type {Record<string, (args: string[]) => Promise<void>>} */
const COMMANDS = {
  build,

  async start() {
    await build();
    console.log('Opening the database…');
    await run(process.execPath, [SERVER]);
  },

  async demo() {
    await build();
    await run(process.execPath, ['--import', 'tsx', 'src/main.ts'], { cwd: 'tooling/demo' });
  },

  async dev() {
    await install();
    await turbo('build', '--filter=@ideas/api', '--output-logs=errors-only');
    // A phone reaches this machine over the local network, as it does Expo's server.
    const {
      HOST = '0.0.0.0',
      PORT = '8080',
      PUBLIC_URL = `http://localhost:${PORT}`,
    } = process.env;
    const env = { HOST, PUBLIC_URL, WEB_APP_URL: 'http://localhost:8081' };
    const compile = [
      'node_modules/typescript/bin/tsc',
      '--build',
      '--watch',
      '--preserveWatchOutput',
    ];
    await Promise.race([
      run(process.execPath, [...compile, 'packages/contract', 'packages/rules', 'apps/api']),
      run(process.execPath, ['--watch', '--watch-preserve-output', SERVER], { env }),
      pnpm(['--filter', '@ideas/mobile', 'dev']),
    ]);
    stopAll('SIGTERM');
  },

  async test() {
    await build();
    await pnpm(['--recursive', '--workspace-concurrency=1', '--no-bail', 'test']);
  },

  async typecheck() {
    await install();
    await turbo('typecheck', '--concurrency=2');
  },

  async 'export-phones'() {
    await install();
    await pnpm(['--filter', '@ideas/mobile', 'export:phones']);
  },

  async bench(parts) {
    await build();
    await pnpm(['--filter', '@ideas/bench', 'start', ...parts]);
  },
};

const [name = '', ...args] = process.argv.slice(2);
await COMMANDS[name](args);
