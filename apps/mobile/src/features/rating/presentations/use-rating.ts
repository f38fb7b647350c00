import type { SharedIdea } from '@ideas/contract';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import { rateKey, rateMutation } from '../repositories/rating-queries';

export interface MyRating {
  stars: number | null;
  isSaving: boolean;
  /** Null withdraws. */
  rate: (stars: number | null) => void;
}

/**
 * The last tap shows until the server has answered it. The cache only ever holds what the server
 * said, so a refusal needs no undoing and a refetch in between cannot make the stars jump.
 */
export function useRating(idea: SharedIdea): MyRating {
  const { mutate } = useMutation(rateMutation(idea.id));
  const lastTap = useMutationState({
    filters: { mutationKey: rateKey(idea.id), status: 'pending' },
    select: ({ state }) => state.variables as number | null,
  }).at(-1);
  return {
    stars: lastTap === undefined ? idea.myRating : lastTap,
    isSaving: lastTap !== undefined,
    rate: (stars) => {
      selectionAsync().catch(noop);
      mutate(stars);
    },
  };
}
