import type { ProblemBody } from '@ideas/contract';
import { isNil, omitBy } from 'es-toolkit';
import ky, { type Options } from 'ky';
import { OfflineError, refusalIn } from './errors';

const TIMEOUT_MS = 15_000;

export interface CallOptions extends Pick<Options, 'body' | 'json' | 'signal' | 'timeout'> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Null and undefined values are left out. */
  query?: Record<string, string | number | boolean | null | undefined>;
}

/** Every call rejects with `ApiError` or `OfflineError`, unless its own signal aborted it. */
export interface ApiClient {
  get<Reply>(path: string, options?: CallOptions): Promise<Reply>;
  post<Reply = void>(path: string, json?: unknown, options?: CallOptions): Promise<Reply>;
  put<Reply = void>(path: string, json?: unknown, options?: CallOptions): Promise<Reply>;
  patch<Reply = void>(path: string, json?: unknown, options?: CallOptions): Promise<Reply>;
  delete<Reply = void>(path: string, options?: CallOptions): Promise<Reply>;
  /** For files and streams: the successful response, with its body unread. */
  open(path: string, options?: CallOptions): Promise<Response>;
  /** With `headers`, for native code that fetches by itself. */
  url(path: string): string;
  headers(): Record<string, string>;
}

export interface ApiClientSettings {
  baseUrl: string;
  token: () => string | null;
  /** A 401, with the token that was refused, which may no longer be the current one. */
  onUnauthorized?: (problem: ProblemBody, token: string) => void;
  onReachability?: (reached: boolean) => void;
}

export function createApiClient(settings: ApiClientSettings): ApiClient {
  const url = (path: string): string => `${settings.baseUrl}${path}`;
  const bearer = (token: string | null): Record<string, string> =>
    token ? { authorization: `Bearer ${token}` } : {};

  async function overNetwork<Result>(work: Promise<Result>, call: CallOptions): Promise<Result> {
    try {
      return await work;
    } catch (error) {
      if (call.signal?.aborted) throw error;
      settings.onReachability?.(false);
      throw new OfflineError(error);
    }
  }

  async function open(path: string, { query = {}, ...call }: CallOptions = {}): Promise<Response> {
    const token = settings.token();
    const search = new URLSearchParams(omitBy(query, isNil) as Record<string, string>).toString();
    const request = ky(url(search ? `${path}?${search}` : path), {
      timeout: TIMEOUT_MS,
      ...call,
      headers: bearer(token),
      retry: 0,
      throwHttpErrors: false,
    });
    const response = await overNetwork(request, call);
    settings.onReachability?.(true);
    if (response.ok) return response;

    const refusal = await refusalIn(response);
    if (token && refusal.status === 401 && refusal.code !== 'UNAVAILABLE') {
      settings.onUnauthorized?.(refusal.body, token);
    }
    throw refusal;
  }

  async function send<Reply>(path: string, call: CallOptions = {}): Promise<Reply> {
    const response = await open(path, call);
    return response.status === 204 ? (undefined as Reply) : overNetwork(response.json(), call);
  }

  return {
    get: send,
    post: (path, json, options) => send(path, { ...options, json, method: 'POST' }),
    put: (path, json, options) => send(path, { ...options, json, method: 'PUT' }),
    patch: (path, json, options) => send(path, { ...options, json, method: 'PATCH' }),
    delete: (path, options) => send(path, { ...options, method: 'DELETE' }),
    open,
    url,
    headers: () => bearer(settings.token()),
  };
}
