import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { currentSession } from '@/features/sync';
import type { MediaSize } from '@/features/sync/models/storage-keys';
import { device } from '@/shared/infra/storage/device';
import { type IdeaWithMedia, MediaCache } from '../services/media-cache';

function mediaCache(): MediaCache {
  const { engine, accountId } = currentSession();
  return new MediaCache(device.files, engine.server, accountId);
}

export function useMediaUri(idea: IdeaWithMedia, size: MediaSize): UseQueryResult<string | null> {
  return useQuery({
    queryKey: ['media', idea.id, idea.localFile ?? idea.mediaKey, size],
    queryFn: ({ signal }) => mediaCache().uriOf(idea, size, signal),
    // An address is good only while its file exists, so it is not kept beyond its screen.
    gcTime: 0,
  });
}

/** For when access to a shared idea has ended. An own idea's files are left alone. */
export async function dropCachedMedia(ideaId: string): Promise<void> {
  const { store } = currentSession().engine;
  const cache = mediaCache();
  await store.loadAll();
  if (!store.get(ideaId)) await cache.drop(ideaId);
}
