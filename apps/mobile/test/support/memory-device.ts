import { randomUUID } from 'node:crypto';

function lockTable() {
  const queues = new Map();
  return (name, task) => {
    const result = (queues.get(name) ?? Promise.resolve()).then(task);
    queues.set(
      name,
      result.catch(() => {}),
    );
    return result;
  };
}

/** Storage that outlives restarts. Each `open()` is one running copy of the app, such as a tab. */
export function memoryDevice() {
  const values = new Map();
  const files = new Map();
  const listeners = new Set();
  const exclusive = lockTable();
  const disk = { values, files, reads: 0, writesLeft: Number.POSITIVE_INFINITY, open };

  const write =
    (change) =>
    async (...args) => {
      if (disk.writesLeft-- <= 0) throw new Error('The disk is full.');
      change(...args);
    };
  const read = (key) => {
    disk.reads++;
    return values.get(key) ?? null;
  };
  const listing = (map) => ({
    keys: async (prefix) => [...map.keys()].filter((key) => key.startsWith(prefix)),
    remove: write((keys) => keys.map((key) => map.delete(key))),
  });

  function open() {
    let own = null;
    return {
      newId: randomUUID,
      convertForUpload: async () => null,
      values: {
        ...listing(values),
        get: async (key) => read(key),
        getMany: async (keys) => keys.map(read),
        set: write((key, value) => values.set(key, value)),
        setMany: write((entries) => entries.map(([key, value]) => values.set(key, value))),
      },
      files: {
        ...listing(files),
        write: write((key, bytes) => files.set(key, bytes)),
        open: async (key) => (files.has(key) ? new Blob([files.get(key)]) : null),
        uri: async (key) => (files.has(key) ? `memory:${key}` : null),
      },
      instances: {
        exclusive,
        announce(keys) {
          for (const listener of listeners) if (listener !== own) setImmediate(listener, keys);
        },
        onAnnounce(listener) {
          own = listener;
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
    };
  }
  return disk;
}
