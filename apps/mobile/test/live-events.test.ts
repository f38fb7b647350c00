import { HEARTBEAT_MS } from '@ideas/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { inBatches } from '@/features/live/services/batches';
import { EventStream, SILENCE_LIMIT_MS } from '@/features/live/services/event-stream';

const OPENING = 'data: {"type":"everything"}\n\n';
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Like a dead socket, its connections ignore being aborted: a read just never ends. */
function follow({ refuses = false } = {}) {
  const connections = [];
  const events = [];
  const open = async (_path, { signal }) => {
    const connection = { signal };
    connections.push(connection);
    if (refuses) throw new Error('502');
    const start = (controller) => {
      connection.send = (text) => controller.enqueue(new TextEncoder().encode(text));
      connection.end = () => controller.close();
    };
    return new Response(new ReadableStream({ start }));
  };
  const stream = new EventStream({ open }, (event) => events.push(event.type));
  stream.resume();
  return { stream, connections, events };
}

test('events survive being split, and unknown or broken ones are skipped', async () => {
  const { connections, events } = follow();
  await pass(0);
  const text = `${OPENING}:\n\ndata: {"type":"poll"}\n\ndata: {\n\ndata: {"type":"friends"}\n\n`;
  for (const character of text) connections[0].send(character);
  await pass(0);
  expect(events).toEqual(['everything', 'friends']);
});

test('heartbeats keep a connection, and silence replaces it', async () => {
  const { connections } = follow();
  await pass(0);
  for (let beat = 0; beat < 10; beat++) {
    connections[0].send(':\n\n');
    await pass(HEARTBEAT_MS);
  }
  expect(connections).toHaveLength(1);
  await pass(SILENCE_LIMIT_MS);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a stream that ends is reopened once, and a paused one never', async () => {
  const { stream, connections } = follow();
  await pass(0);
  connections[0].send(OPENING);
  connections[0].end();
  await pass(1000);
  expect(connections).toHaveLength(2);
  stream.pause();
  await pass(10 * SILENCE_LIMIT_MS);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, true]);
});

test('a refusing server is asked ever less often, also while the network flaps', async () => {
  const { stream, connections } = follow({ refuses: true });
  await pass(60_000);
  const afterAMinute = connections.length;
  expect(afterAMinute).toBeGreaterThan(4);
  expect(afterAMinute).toBeLessThan(10);
  for (let flap = 0; flap < 100; flap++) {
    stream.pause();
    stream.resume();
    await pass(100);
  }
  expect(connections.length - afterAMinute).toBeOneOf([1, 2, 3]);
});

test('a server that cuts every stream at once is asked ever less often', async () => {
  const { connections } = follow();
  for (let cut = 0, tick = 0; tick < 600; tick++) {
    await pass(100);
    connections[cut]?.send(OPENING);
    if (connections[cut]) connections[cut++].end();
  }
  expect(connections.length).toBeGreaterThan(4);
  expect(connections.length).toBeLessThan(10);
});

test('a burst makes one batch', async () => {
  const handle = vi.fn(async () => {});
  const add = inBatches(handle, new AbortController().signal);
  for (const item of [1, 2, 3]) add(item);
  await pass(5000);
  expect(handle.mock.calls).toEqual([[[1, 2, 3]]]);
});

test('every item is handled once and in order, though turns fail or hang', async () => {
  const turns = {
    ends: async () => {},
    fails: () => Promise.reject(),
    hangs: () => new Promise(() => {}),
  };
  const steps = fc.array(fc.tuple(fc.nat(400), fc.constantFrom(...Object.values(turns))));
  const property = fc.asyncProperty(steps, async (arrivals) => {
    const handled = [];
    const add = inBatches((items) => {
      handled.push(...items);
      return arrivals[items[0]][1]();
    }, new AbortController().signal);
    for (const [index, [gap]] of arrivals.entries()) {
      add(index);
      await pass(gap);
    }
    await pass(10_000);
    expect(handled).toEqual([...arrivals.keys()]);
  });
  await fc.assert(property, { seed: 3, numRuns: 50 });
});
