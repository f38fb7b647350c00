import type { Profile, ServerInfo, Summary } from '@ideas/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/shared/infra/api';
import { kept } from '@/shared/infra/kept-queries';

/** Seeded at sign-in. The session follows it, so writing a new profile here can change the stage. */
export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => api.get<Profile>('/me', { signal }),
});

export const summaryQuery = queryOptions({
  ...kept,
  queryKey: ['summary'],
  queryFn: ({ signal }) => api.get<Summary>('/me/summary', { signal }),
});

export const serverInfoQuery = queryOptions({
  ...kept,
  queryKey: ['server-info'],
  queryFn: ({ signal }) => api.get<ServerInfo>('/info', { signal }),
});
