import { useMutation, useMutationState } from '@tanstack/react-query';
import { confirm } from '@/shared/ui';
import { type CommentRef, commentKeys, removeMutation } from '../repositories/comment-queries';

/** Asks first. */
export function useRemoveComment(): (comment: CommentRef) => Promise<void> {
  const { mutate } = useMutation(removeMutation);
  return async ({ id, ideaId }) => {
    const agreed = await confirm({
      title: 'Delete this comment?',
      message: 'Its text is erased for everyone. Replies to it stay.',
      action: 'Delete',
      destructive: true,
    });
    if (agreed) mutate({ id, ideaId });
  };
}

/** Comments deleted on this device. One whose deletion fails leaves the list, and so shows again. */
export function useRemovedIds(): string[] {
  return useMutationState({
    filters: {
      mutationKey: commentKeys.remove,
      predicate: ({ state }) => state.status === 'pending' || state.status === 'success',
    },
    select: ({ state }) => (state.variables as CommentRef).id,
  });
}
