import {
  deletionApi,
  currentLanguage,
  toHttpRequest,
  type Endpoint,
  type HttpRequest,
  type RequestOf,
  type ResponseOf,
} from '@halto/contract';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { currentSession, expireSession, forgetDeletedAccount } from '../store/session';
import { ApiError, toApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

const http = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

interface ApiOptions {
  url: string;
  /** Takes the rider through sign-in, and tells whether they signed in. */
  onUnauthorized: () => Promise<boolean>;
}

let onUnauthorized: ApiOptions['onUnauthorized'] | undefined;

export function connectApi(options: ApiOptions): void {
  http.defaults.baseURL = options.url;
  onUnauthorized = options.onUnauthorized;
}

export async function ensureSignedIn(): Promise<boolean> {
  return (await onUnauthorized?.()) ?? false;
}

/** Tries whatever the phone says of its connection: iOS misses changes in the background. */
export async function send<Answer>(
  { method, url, headers, body }: HttpRequest,
  token: string | null,
  signal?: AbortSignal,
): Promise<Answer> {
  const seemedOffline = !onlineManager.isOnline();
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  const { data } = await http
    .request<unknown>({
      method,
      url,
      data: body,
      headers: { ...headers, ...authorization, 'accept-language': currentLanguage() },
      signal,
    })
    .catch((error: unknown) => Promise.reject(toApiError(error)));

  // The sign-in page of a public Wi-Fi answers any request with HTML.
  if (typeof data !== 'object' || data === null) throw new ApiError('unreachable');

  if (seemedOffline) onlineManager.setOnline(true);
  return data as Answer;
}

/**
 * Calls the API, and throws an `ApiError` on failure. A 401 opens sign-in unless the account is
 * deleted, and the call is made again once the same customer is back.
 */
export async function call<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  signal?: AbortSignal,
): Promise<ResponseOf<E>> {
  const httpRequest = toHttpRequest(endpoint, request);
  if (endpoint.access === 'public') return send(httpRequest, null, signal);

  const { token, userId } = currentSession();
  if (!token) throw new ApiError('signedOut');
  const isSameCustomer = (): boolean => currentSession().userId === userId;

  try {
    const response = await send<ResponseOf<E>>(httpRequest, token, signal);
    // An answer that outlived its account must not land in the next one's stores.
    if (isSameCustomer()) return response;
  } catch (error) {
    if (toApiError(error).kind !== 'signedOut') throw error;

    if (userId) await Promise.allSettled([forgetIfDeleted(userId)]);
    await expireSession(token);
    const wasSignedIn = userId !== null && isSameCustomer();
    const isBack = wasSignedIn && (await ensureSignedIn()) && isSameCustomer();
    if (isBack) return call(endpoint, request, signal);
  }
  throw new ApiError('signedOut');
}

/** Asks after an account that the phone holds data of, but no sign-in that works. */
export async function forgetIfDeleted(userId: string): Promise<void> {
  const { deleted } = await call(deletionApi.status, { params: { id: userId } });
  if (deleted) await forgetDeletedAccount(userId, 'deletedElsewhere');
}
