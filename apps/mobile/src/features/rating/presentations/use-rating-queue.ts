import type { SharedIdea } from '@ideas/contract';
import { isShared } from '@ideas/rules';
import { type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useSummary } from '@/features/auth';
import { type IdeaPages, ideaListQuery } from '@/features/idea/repositories/idea-queries';
import { itemsOf } from '@/shared/infra/paging';

export interface RatingQueue {
  current: SharedIdea | undefined;
  /** The current idea's place, from 1. */
  place: number;
  total: number;
  /** Ideas that were passed and still have no rating. */
  skipped: number;
  isAtEnd: boolean;
  query: UseInfiniteQueryResult<IdeaPages>;
  advance: () => void;
  restart: () => void;
}

/** Rating takes an idea off the server's list, so the one on screen is held until it is passed. */
export function useRatingQueue(): RatingQueue {
  const query = useInfiniteQuery({ ...ideaListQuery({ view: 'to-rate' }), staleTime: 0 });
  const count = useSummary()?.toRate;
  const [countAtStart, setCountAtStart] = useState(count);
  if (countAtStart === undefined && count !== undefined) setCountAtStart(count);
  const [passed, setPassed] = useState<ReadonlySet<string>>(new Set());
  const [current, setCurrent] = useState<SharedIdea>();

  const waiting = itemsOf(query.data)
    .filter(isShared)
    .filter((idea) => idea.myRating === null);
  const upcoming = waiting.filter(({ id }) => !passed.has(id) && id !== current?.id);
  if (!current && upcoming[0] && query.isFetchedAfterMount) setCurrent(upcoming[0]);

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsMore = upcoming.length === 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  const place = passed.size + 1;
  return {
    current,
    place,
    total: Math.max(place + upcoming.length, hasNextPage ? (countAtStart ?? 0) : 0),
    skipped: waiting.length,
    isAtEnd: !current && !hasNextPage && query.isFetchedAfterMount && query.isSuccess,
    query,
    advance: useCallback(() => {
      if (current) setPassed((ids) => new Set(ids).add(current.id));
      setCurrent(undefined);
    }, [current]),
    restart: () => setPassed(new Set()),
  };
}
