import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';

import type { ApiError } from '@/lib/http/apiError';
import { type ApiRequest, sendRequest } from '@/store/api/baseQuery';
import {
  cachedResponseServed,
  type ConnectivityState,
  serverResponded,
} from '@/store/connectivitySlice';
import type { SessionState } from '@/store/sessionSlice';

import { selectCacheOwner } from './cacheOwner';
import { deleteResponse, readResponse, writeResponse } from './responseCache';

const UNCACHED_PATH = /^\/(me|jobs|health)(\/|$)/;
/** No response at all, or a reverse proxy's answer for a server that is down. */
const UNREACHABLE_STATUSES = [0, 502, 503, 504];
const SLOW_RESPONSE_DELAY_MS = 2000;

export const cachedResponseLoaded = createAction<{ queryCacheKey: string; data: unknown }>(
  'offline/cachedResponseLoaded',
);

interface CacheState {
  session: SessionState;
  connectivity: ConnectivityState;
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

/** A search is left out, because its keystrokes would evict the lists. */
function isCacheable({ method = 'GET', url, params, responseType }: ApiRequest): boolean {
  return method === 'GET' && !responseType && !params?.search && !UNCACHED_PATH.test(url);
}

/**
 * Shows the stored response while a query without data is pending: at once unless the server is
 * known to answer, and under the banner once it is slow. Returns a function that cancels this.
 */
function showCachedResponseWhilePending(
  { dispatch, getState, queryCacheKey = '' }: BaseQueryApi,
  owner: string,
  requestKey: string,
): () => void {
  let isPending = true;

  async function showResponse({ hasBanner }: { hasBanner: boolean }) {
    const response = await readResponse(owner, requestKey);
    if (!response || !isPending || selectCacheOwner(getState() as CacheState) !== owner) return;
    dispatch(cachedResponseLoaded({ queryCacheKey, data: response.data }));
    if (hasBanner) dispatch(cachedResponseServed({ queryCacheKey, savedAt: response.savedAt }));
  }

  const { hasServerResponded } = (getState() as CacheState).connectivity;
  if (!hasServerResponded) void showResponse({ hasBanner: false });
  const timer = setTimeout(() => void showResponse({ hasBanner: true }), SLOW_RESPONSE_DELAY_MS);
  return () => {
    isPending = false;
    clearTimeout(timer);
  };
}

/** Stores each response, and answers with it when the phone is offline or the server unreachable. */
export const sendCachedRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  queryApi,
  extraOptions,
) => {
  const { queryCacheKey = '' } = queryApi;
  const getState = queryApi.getState as () => CacheState;
  const owner = selectCacheOwner(getState());
  if (!owner || !isCacheable(request)) return sendRequest(request, queryApi, extraOptions);
  const requestKey = JSON.stringify([request.url, request.params]);

  const readCachedResult = async () => {
    const response = await readResponse(owner, requestKey);
    if (response)
      queryApi.dispatch(cachedResponseServed({ queryCacheKey, savedAt: response.savedAt }));
    return response && { data: response.data };
  };

  const cachedResult = !getState().connectivity.isOnline && (await readCachedResult());
  if (cachedResult) return cachedResult;

  const hasData = getState().api.queries[queryCacheKey]?.data !== undefined;
  const stopShowingCache = hasData
    ? undefined
    : showCachedResponseWhilePending(queryApi, owner, requestKey);
  const result = await sendRequest(request, queryApi, extraOptions);
  stopShowingCache?.();

  if (!result.error) {
    // This comes first, because it assigns the cache to `owner` after a company switch.
    queryApi.dispatch(serverResponded());
    void writeResponse(owner, requestKey, result.data);
  } else if (result.error.status === 403 || result.error.status === 404) {
    void deleteResponse(requestKey);
  } else if (UNREACHABLE_STATUSES.includes(result.error.status) && !queryApi.signal.aborted) {
    // A query that has the server's data keeps it, and its screen shows the retry banner.
    const isServerUnreachable = getState().connectivity.savedAt !== null;
    if (!hasData || isServerUnreachable) return (await readCachedResult()) ?? result;
  }
  return result;
};
