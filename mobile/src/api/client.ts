import { toHttpRequest, type Endpoint, type RequestOf, type ResponseOf } from '@halto/contract';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { requestSignIn } from '../navigation/requestSignIn';
import { currentSession, expireSession } from '../store/session';
import { ApiError, toApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

const http = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

export function setApiUrl(url: string): void {
  http.defaults.baseURL = url;
}

async function send<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | undefined,
  { token, signal }: { token?: string; signal?: AbortSignal },
): Promise<ResponseOf<E>> {
  if (!onlineManager.isOnline()) throw new ApiError('unreachable');

  const { method, url, headers, body } = toHttpRequest(endpoint, request);
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  const { data } = await http
    .request<unknown>({
      method,
      url,
      data: body,
      headers: { ...headers, ...authorization },
      signal,
    })
    .catch((error: unknown) => Promise.reject(toApiError(error)));

  // The sign-in page of a public Wi-Fi answers any request with HTML.
  if (typeof data !== 'object' || data === null) throw new ApiError('unreachable');
  return data as ResponseOf<E>;
}

/**
 * Calls the API, and throws an `ApiError` on failure. A 401 opens sign-in, and the call is made
 * again once the same customer is back.
 */
export async function call<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  signal?: AbortSignal,
): Promise<ResponseOf<E>> {
  if (endpoint.access === 'public') return send(endpoint, request, { signal });

  const { token, userId } = currentSession();
  if (!token) throw new ApiError('signedOut');
  const isSameCustomer = (): boolean => currentSession().userId === userId;

  try {
    const response = await send(endpoint, request, { token, signal });
    // An answer that outlived its account must not land in the next one's stores.
    if (isSameCustomer()) return response;
  } catch (error) {
    if (toApiError(error).kind !== 'signedOut') throw error;

    await expireSession(token);
    const wasSignedIn = userId !== null && isSameCustomer();
    const isBack = wasSignedIn && (await requestSignIn()) && isSameCustomer();
    if (isBack) return call(endpoint, request, signal);
  }
  throw new ApiError('signedOut');
}
