import type { Group, GroupInput } from '@ideas/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/shared/infra/api';
import { kept } from '@/shared/infra/kept-queries';
import { fetchAll } from '@/shared/infra/paging';

export const groupsQuery = queryOptions({
  ...kept,
  queryKey: ['groups'],
  queryFn: ({ signal }) => fetchAll<Group>('/groups', { signal }),
  select: (groups) => [...groups].sort((a, b) => a.name.localeCompare(b.name)),
});

/** Renames the group with this id, or without one creates a group. */
export function saveGroup(id: string | undefined, input: GroupInput): Promise<Group> {
  return id ? api.patch(`/groups/${id}`, input) : api.post('/groups', input);
}

export function deleteGroup(id: string): Promise<void> {
  return api.delete(`/groups/${id}`);
}
