import type { FriendRequest, Friendship, Person, Profile } from '@ideas/contract';
import { mutationOptions } from '@tanstack/react-query';
import { meQuery } from '@/features/auth/repositories/account-queries';
import { refreshAllIdeas } from '@/features/idea/repositories/idea-cache';
import { api } from '@/shared/infra/api';
import { blockedQuery, noteFriendship } from './friend-queries';

export const requesting = mutationOptions({
  mutationFn: (request: FriendRequest) => api.post<Friendship>('/friends', request),
  onSuccess: (now, _request, _result, { client }) => noteFriendship(client, now.user.id, now),
});

export const accepting = mutationOptions({
  mutationFn: ({ id }: Friendship) =>
    api.patch<Friendship>(`/friends/${id}`, { status: 'accepted' }),
  onSuccess: (now, _before, _result, { client }) => noteFriendship(client, now.user.id, now),
});

export const declining = mutationOptions({
  mutationFn: ({ id }: Friendship) => api.patch(`/friends/${id}`, { status: 'declined' }),
  onSuccess: (_, { user }, _result, { client }) => noteFriendship(client, user.id, null),
});

/** Removes a friend, or cancels a request. */
export const parting = mutationOptions({
  mutationFn: ({ id }: Friendship) => api.delete(`/friends/${id}`),
  onSuccess: (_, { user }, _result, { client }) => {
    noteFriendship(client, user.id, null);
    void refreshAllIdeas(client);
  },
});

export const blocking = mutationOptions({
  mutationFn: ({ id }: Person) => api.post('/blocks', { userId: id }),
  onSuccess: (_, { id }, _result, { client }) => {
    noteFriendship(client, id, null);
    void refreshAllIdeas(client);
  },
});

export const unblocking = mutationOptions({
  mutationFn: ({ id }: Person) => api.delete(`/blocks/${id}`),
  onSuccess: (_, _person, _result, { client }) => {
    void refreshAllIdeas(client);
    return client.invalidateQueries({ queryKey: blockedQuery.queryKey });
  },
});

export const renewingCode = mutationOptions({
  mutationFn: () => api.post<Profile>('/me/invite-code'),
  onSuccess: (profile, _, _result, { client }) => client.setQueryData(meQuery.queryKey, profile),
});
