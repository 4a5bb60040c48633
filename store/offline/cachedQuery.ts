import type { BaseQueryFn } from '@reduxjs/toolkit/query';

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

interface CacheState {
  session: SessionState;
  connectivity: ConnectivityState;
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

/** A search is left out, because its keystrokes would evict the lists. */
function isCacheable({ method = 'GET', url, params, responseType }: ApiRequest): boolean {
  return method === 'GET' && !responseType && !params?.search && !UNCACHED_PATH.test(url);
}

/** Stores each response, and answers with it when the phone is offline or the server unreachable. */
export const sendCachedRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  queryApi,
  extraOptions,
) => {
  const getState = queryApi.getState as () => CacheState;
  const owner = selectCacheOwner(getState());
  if (!owner || !isCacheable(request)) return sendRequest(request, queryApi, extraOptions);
  const requestKey = JSON.stringify([request.url, request.params]);

  const readCachedResult = async () => {
    const response = await readResponse(owner, requestKey);
    if (response) queryApi.dispatch(cachedResponseServed(response.savedAt));
    return response && { data: response.data };
  };

  const hasData = () => getState().api.queries[queryApi.queryCacheKey ?? '']?.data !== undefined;
  const isServerUnreachable = () => getState().connectivity.savedAt !== null;

  // With a signal too weak to carry data, each screen would otherwise wait for its own timeout.
  const prefersCache = !getState().connectivity.isOnline || (isServerUnreachable() && !hasData());
  const cachedResult = prefersCache && (await readCachedResult());
  if (cachedResult) return cachedResult;

  const result = await sendRequest(request, queryApi, extraOptions);
  if (!result.error) {
    // This comes first, because it assigns the cache to `owner` after a company switch.
    queryApi.dispatch(serverResponded());
    void writeResponse(owner, requestKey, result.data);
  } else if (result.error.status === 403 || result.error.status === 404) {
    void deleteResponse(requestKey);
  } else if (UNREACHABLE_STATUSES.includes(result.error.status) && !queryApi.signal.aborted) {
    // A query that has the server's data keeps it, and its screen shows the retry banner.
    if (!hasData() || isServerUnreachable()) return (await readCachedResult()) ?? result;
  }
  return result;
};
