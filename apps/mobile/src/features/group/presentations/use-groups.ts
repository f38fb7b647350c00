import type { Group } from '@ideas/contract';
import { mayCreateGroup } from '@ideas/rules';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { usePlan } from '@/features/auth';
import { groupsQuery } from '../repositories/group-queries';

const NONE: Group[] = [];

/** By name, offline too. */
export function useGroups(): Group[] {
  return useQuery(groupsQuery).data ?? NONE;
}

/** Undefined for no group, and for one that is gone. */
export function useGroupName(id: string | null | undefined): string | undefined {
  return useGroups().find((group) => group.id === id)?.name;
}

export function openUpgrade(): void {
  router.push('/upgrade');
}

/** What "New group" does: at the free plan's limit it opens Upgrade instead of the form. */
export function useNewGroup(showForm: () => void): () => void {
  const { plan } = usePlan();
  return mayCreateGroup(plan, useGroups().length) ? showForm : openUpgrade;
}
