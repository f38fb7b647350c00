import type { ProblemBody } from '@ideas/contract';
import { API_URL } from './api-address';
import { type ApiClient, createApiClient } from './api-client';
import { noteReachability } from './connectivity';

let currentToken: string | null = null;
let handleUnauthorized: ((problem: ProblemBody) => void) | undefined;

function clientWith(token: () => string | null): ApiClient {
  return createApiClient({
    baseUrl: API_URL,
    token,
    onReachability: noteReachability,
    onUnauthorized: (problem, refused) => {
      if (refused === currentToken) handleUnauthorized?.(problem);
    },
  });
}

/** Calls as whoever is signed in now. */
export const api: ApiClient = clientWith(() => currentToken);

/** Calls with one token for good, so that work in the background never crosses accounts. */
export function apiFor(token: string): ApiClient {
  return clientWith(() => token);
}

export function setApiToken(token: string | null): void {
  currentToken = token;
}

export function onUnauthorized(handler: (problem: ProblemBody) => void): void {
  handleUnauthorized = handler;
}
