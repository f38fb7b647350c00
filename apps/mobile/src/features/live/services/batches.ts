import { delay, noop, withTimeout } from 'es-toolkit';

/** One change makes several events, which arrive together. */
const GATHER_MS = 25;
const REST_MS = 150;
/** One slow request must not hold up the news behind it. */
const LONGEST_TURN_MS = 3000;

/** Hands items to `handle` in turns. Whatever arrives during one turn makes up the next. */
export function inBatches<Item>(
  handle: (items: Item[]) => Promise<unknown>,
  signal: AbortSignal,
): (item: Item) => void {
  const waiting: Item[] = [];
  let isRunning = false;

  async function run(): Promise<void> {
    isRunning = true;
    await delay(GATHER_MS);
    while (waiting.length > 0 && !signal.aborted) {
      await withTimeout(() => handle(waiting.splice(0)), LONGEST_TURN_MS).catch(noop);
      await delay(REST_MS);
    }
    isRunning = false;
  }

  return (item) => {
    waiting.push(item);
    if (!isRunning) void run();
  };
}
