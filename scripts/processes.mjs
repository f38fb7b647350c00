import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** @typedef {{ cwd?: string, env?: Record<string, string | undefined> }} Options */

/** @type {Set<import('node:child_process').ChildProcess>} */
const running = new Set();

/** @param {NodeJS.Signals} signal */
export function stopAll(signal) {
  for (const child of running) child.kill(signal);
}

process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

/**
 * Runs a program on this terminal. If it fails, everything else is stopped and so is this script.
 * @param {string} program
 * @param {string[]} args
 * @param {Options} [options]
 * @returns {Promise<void>}
 */
export async function run(program, args, { cwd, env } = {}) {
  const child = spawn(program, args, { stdio: 'inherit', cwd, env: { ...process.env, ...env } });
  running.add(child);
  const [code] = await once(child, 'exit');
  running.delete(child);
  if (code === 0) return;
  stopAll('SIGTERM');
  process.exit(code ?? 1);
}
