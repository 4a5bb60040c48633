import type { Middleware } from '@reduxjs/toolkit';

import { api } from '@/store/api';
import { cachedResponseServed, serverResponded } from '@/store/connectivitySlice';

type ApiState = { api: ReturnType<typeof api.reducer> };

/** Refetches the queries that hold a stored response once the server answers another request. */
export function createRefetchMiddleware(): Middleware<object, ApiState> {
  const staleQueryKeys = new Set<string>();

  return (store) => (next) => (action) => {
    const result = next(action);
    if (cachedResponseServed.match(action)) staleQueryKeys.add(action.payload.queryCacheKey);
    if (!serverResponded.match(action)) return result;

    for (const queryCacheKey of staleQueryKeys) {
      const query = store.getState().api.queries[queryCacheKey];
      if (query?.status !== 'fulfilled') continue;
      // RTK Query's types accept only an endpoint name that is known at compile time.
      const { endpointName, originalArgs } = query;
      store.dispatch(
        api.util.prefetch(endpointName as never, originalArgs as never, { force: true }) as never,
      );
    }
    staleQueryKeys.clear();
    return result;
  };
}
