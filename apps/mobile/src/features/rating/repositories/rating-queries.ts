import type { Page, Rating, RatingDetails, RatingResult } from '@ideas/contract';
import type {
  InfiniteData,
  UseInfiniteQueryOptions,
  UseMutationOptions,
} from '@tanstack/react-query';
import { ideaKeys, patchSharedIdea, refreshIdea } from '@/features/idea/repositories/idea-cache';
import { api } from '@/shared/infra/api';
import { messageOf } from '@/shared/infra/errors';
import { paged } from '@/shared/infra/paging';
import { toast } from '@/shared/ui';

/** Lists tell their rows apart by `id`, which for a rating is its rater's. */
export type DetailsPage = Omit<RatingDetails, 'items'> & Page<Rating & { id: string }>;

function withIds(data: InfiniteData<RatingDetails>): InfiniteData<DetailsPage> {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((rating) => ({ ...rating, id: rating.raterId })),
  }));
  return { ...data, pages };
}

export function ratingDetailsQuery(
  ideaId: string,
): UseInfiniteQueryOptions<
  RatingDetails,
  Error,
  InfiniteData<DetailsPage>,
  string[],
  string | null
> {
  return {
    queryKey: [...ideaKeys.detail(ideaId), 'ratings'],
    staleTime: 0,
    ...paged<RatingDetails>(`/ideas/${ideaId}/ratings`),
    select: withIds,
  };
}

export function rateKey(ideaId: string): string[] {
  return ['rate', ideaId];
}

/**
 * Null withdraws. One idea's taps share a scope, so they reach the server one at a time and in
 * order. A tap that a later one has overtaken while it waited is never sent.
 */
export function rateMutation(
  ideaId: string,
): UseMutationOptions<RatingResult | null, Error, number | null> {
  const path = `/ideas/${ideaId}/rating`;
  const mutationKey = rateKey(ideaId);
  return {
    mutationKey,
    scope: { id: path },
    meta: { quiet: true },
    mutationFn: async (stars, { client }) => {
      if (client.isMutating({ mutationKey }) > 1) return null;
      return stars === null ? api.delete<RatingResult>(path) : api.put(path, { stars });
    },
    onSettled: (result, error, _stars, _context, { client }) => {
      if (result) patchSharedIdea(client, ideaId, { ...result, editedSinceRating: false });
      if (client.isMutating({ mutationKey }) > 1) return;
      if (error) toast(`Your rating wasn't saved. ${messageOf(error)}`);
      void refreshIdea(client, ideaId);
    },
  };
}
