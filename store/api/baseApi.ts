import { createApi } from '@reduxjs/toolkit/query/react';

import { sendCachedRequest } from '@/store/offline/cachedQuery';

const STALE_AFTER_SECONDS = 30;
const UNUSED_DATA_LIFETIME_SECONDS = 300;

export const baseApi = createApi({
  baseQuery: sendCachedRequest,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  endpoints: () => ({}),
});
