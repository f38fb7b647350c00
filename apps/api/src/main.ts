import { exitWith } from './common/config/exit';
import { startServer } from './server';

async function main(): Promise<void> {
  const server = await startServer(process.env);
  // The listeners stay, because npm passes on a Ctrl-C that the terminal has sent already.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Idea Sharing is running at ${server.url}`);
  await signalled;
  await server.stop();
  process.exit(0);
}

main().catch(exitWith);
