import { create } from 'axios';

import type { CurrentUser } from '@/store/api';

/** Returns an axios client for arranging and checking data, outside the app. */
export function createApiClient(apiUrl: string, token?: string, companyId?: string) {
  return create({
    baseURL: apiUrl,
    proxy: false,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(companyId && { 'X-Company-Id': companyId }),
    },
  });
}

export async function fetchUser(apiUrl: string, token: string): Promise<CurrentUser> {
  return (await createApiClient(apiUrl, token).get('/me')).data;
}
