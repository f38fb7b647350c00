import type { Instances } from '@/core/ports/instances';

const channel = new BroadcastChannel('idea-sharing-storage');

export const instances: Instances = {
  exclusive: async (name, task) => await navigator.locks.request(name, task),
  announce: (keys) => channel.postMessage(keys),
  onAnnounce(listener) {
    const relay = (event: MessageEvent<string[]>): void => listener(event.data);
    channel.addEventListener('message', relay);
    return () => channel.removeEventListener('message', relay);
  },
};
