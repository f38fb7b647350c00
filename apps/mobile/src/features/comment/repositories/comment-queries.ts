import type { Comment, CommentInput, Idea, MyComment, Page } from '@ideas/contract';
import { isShared } from '@ideas/rules';
import type {
  InfiniteData,
  QueryClient,
  UseInfiniteQueryOptions,
  UseMutationOptions,
} from '@tanstack/react-query';
import { ideaKeys, refreshIdea } from '@/features/idea/repositories/idea-cache';
import { api } from '@/shared/infra/api';
import { kept } from '@/shared/infra/kept-queries';
import { paged } from '@/shared/infra/paging';

const THREAD_PAGE = 30;

type PagesQuery<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  InfiniteData<Page<Item>>,
  unknown[],
  string | null
>;

export type CommentRef = Pick<Comment, 'id' | 'ideaId'>;

export const commentKeys = {
  mine: ['my-comments'],
  post: (ideaId: string): string[] => ['post-comment', ideaId],
  remove: ['remove-comment'],
};

/** A free owner is sent their own comments only, which is a different list. */
export function threadQuery(idea: Idea, withOthers: boolean): PagesQuery<Comment> {
  return {
    ...(isShared(idea) && kept),
    queryKey: [...ideaKeys.detail(idea.id), 'comments', { withOthers }],
    staleTime: 0,
    ...paged<Page<Comment>>(`/ideas/${idea.id}/comments`, { limit: THREAD_PAGE }),
  };
}

export const myCommentsQuery: PagesQuery<MyComment> = {
  queryKey: commentKeys.mine,
  staleTime: 0,
  ...paged<Page<MyComment>>('/me/comments'),
};

function refresh(client: QueryClient, ideaId: string): void {
  void refreshIdea(client, ideaId);
  void client.invalidateQueries({ queryKey: commentKeys.mine });
}

export function postMutation(ideaId: string): UseMutationOptions<Comment, Error, CommentInput> {
  return {
    mutationKey: commentKeys.post(ideaId),
    meta: { quiet: true },
    mutationFn: (input) => api.post(`/ideas/${ideaId}/comments`, input),
    onSettled: (_comment, _error, _input, _context, { client }) => refresh(client, ideaId),
  };
}

export const removeMutation: UseMutationOptions<void, Error, CommentRef> = {
  mutationKey: commentKeys.remove,
  mutationFn: ({ id }) => api.delete(`/comments/${id}`),
  onSettled: (_nothing, _error, { ideaId }, _context, { client }) => refresh(client, ideaId),
};
