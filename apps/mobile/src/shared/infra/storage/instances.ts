import type { Instances } from '@/core/ports/instances';

const queues = new Map<string, Promise<unknown>>();

export const instances: Instances = {
  exclusive(name, task) {
    const result = (queues.get(name) ?? Promise.resolve()).then(task);
    queues.set(
      name,
      result.catch(() => undefined),
    );
    return result;
  },
  announce() {},
  onAnnounce: () => () => {},
};
