import type { Profile, Summary } from '@ideas/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Account } from '../models/account';
import { type PlanNow, planNow } from '../models/plan-now';
import { summaryQuery } from '../repositories/account-queries';
import type { KnownProfile } from '../repositories/saved-session';
import { useSession } from '../services/session';

const TICK_MS = 60_000;

function useLatest<Part>(pick: (latest: KnownProfile & { account: Account }) => Part): Part {
  return useSession(({ latest }) => {
    if (!latest) throw new Error('This screen needs a signed-in account.');
    return pick(latest);
  });
}

export function useAccount(): Account {
  return useLatest((latest) => latest.account);
}

/** Always there, offline too. */
export function useMe(): Profile {
  return useLatest((latest) => latest.profile);
}

export function usePlan(): PlanNow {
  const { profile, fetchedAt } = useLatest((latest) => latest);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return planNow(profile, new Date(fetchedAt), new Date(Math.max(now, fetchedAt)));
}

export function useSummary(): Summary | undefined {
  return useQuery(summaryQuery).data;
}
