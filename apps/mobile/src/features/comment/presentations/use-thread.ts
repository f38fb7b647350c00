import type { Comment, CommentInput, Idea, Page } from '@ideas/contract';
import { may } from '@ideas/rules';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
  useMutationState,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useMe } from '@/features/auth';
import { isOnServer } from '@/features/idea/models/shown-idea';
import { useStanding } from '@/features/idea/presentations/use-standing';
import { itemsOf } from '@/shared/infra/paging';
import { asRemoved, type Conversation, conversationsOf, type ShownComment } from '../models/thread';
import { commentKeys, threadQuery } from '../repositories/comment-queries';
import { useRemovedIds } from './use-remove-comment';

type ThreadQuery = UseInfiniteQueryResult<InfiniteData<Page<Comment>>>;

export function useThreadQuery(idea: Idea, { fetches = true } = {}): ThreadQuery {
  const withOthers = may('seeOthersComments', useStanding(idea));
  return useInfiniteQuery({
    ...threadQuery(idea, withOthers),
    enabled: fetches && isOnServer(idea),
  });
}

/** Comments sent from this device, which may lie beyond the pages that are loaded. */
function usePosted(ideaId: string): ShownComment[] {
  const { id: authorId, displayName, handle } = useMe();
  const author = { id: authorId, displayName: displayName ?? '', handle: handle ?? '' };
  return useMutationState({
    filters: {
      mutationKey: commentKeys.post(ideaId),
      predicate: ({ state }) => state.status === 'pending' || state.status === 'success',
    },
    select: ({ state }): ShownComment => {
      if (state.data) return state.data as Comment;
      const { id, text, parentId } = state.variables as CommentInput;
      const createdAt = new Date(state.submittedAt).toISOString();
      const place = { id, ideaId, parentId: parentId ?? null, createdAt };
      return { ...place, authorId, author, text, deleted: false, isSending: true };
    },
  });
}

export interface Thread {
  /** Those that start in the pages that are loaded. */
  loaded: Conversation[];
  /** Those that were started here since. They belong after the pages still to load. */
  added: Conversation[];
  query: ThreadQuery;
}

/** The server's pages with this device's posts and deletions laid over them, until one fails. */
export function useThread(idea: Idea): Thread {
  const query = useThreadQuery(idea);
  const posted = usePosted(idea.id);
  const removedIds = useRemovedIds();
  const conversations = useMemo(() => {
    const fetched = itemsOf(query.data);
    const fetchedIds = new Set(fetched.map(({ id }) => id));
    const all = conversationsOf(
      uniqBy([...fetched, ...posted], ({ id }) => id).map((comment) =>
        removedIds.includes(comment.id) ? asRemoved(comment) : comment,
      ),
    );
    return {
      loaded: all.filter(({ first }) => fetchedIds.has(first.id)),
      added: all.filter(({ first }) => !fetchedIds.has(first.id)),
    };
  }, [query.data, posted, removedIds]);
  return { ...conversations, query };
}
