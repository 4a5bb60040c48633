import type { Middleware } from '@reduxjs/toolkit';

import { api } from '@/store/api';

import { cachedResponseLoaded } from './cachedQuery';

type ApiState = { api: ReturnType<typeof api.reducer> };

/** Gives a pending query its stored response as data, which the server's response replaces. */
export const pendingQueryMiddleware: Middleware<object, ApiState> =
  (store) => (next) => (action) => {
    if (!cachedResponseLoaded.match(action)) return next(action);
    const { queryCacheKey, data } = action.payload;
    const query = store.getState().api.queries[queryCacheKey];
    if (query?.status !== 'pending' || query.data !== undefined) return;

    const value = query.endpointName === 'listPages' ? { pages: [data], pageParams: [null] } : data;
    // `updateQueryData` skips a query without data, and `upsertQueryData` discards its response.
    const patches = [{ op: 'replace' as const, path: [], value }];
    const { endpointName, originalArgs } = query;
    store.dispatch(
      api.util.patchQueryData(endpointName as never, originalArgs as never, patches) as never,
    );
  };
