import type { Idea } from '@ideas/contract';
import { type Standing, standingTo } from '@ideas/rules';
import { usePlan } from '@/features/auth';

/** For `may` and `refusalOf`, which say what the user can do with the idea. */
export function useStanding(idea: Idea): Standing {
  return standingTo(idea, usePlan().plan);
}
