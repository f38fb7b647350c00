import type { QueryClient } from '@tanstack/react-query';

export function leavingKey(ideaId: string): string[] {
  return ['leave', ideaId];
}

/** The end of access then needs no explaining. */
export function isLeaving(client: QueryClient, ideaId: string): boolean {
  return client.isMutating({ mutationKey: leavingKey(ideaId) }) > 0;
}
