import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/lib/device';
import { type ApiError, isRetryableError, toApiError } from '@/lib/http/apiError';
import { httpClient } from '@/lib/http/client';
import type { PreferencesState } from '@/store/preferencesSlice';
import { type SessionState, signedOut } from '@/store/sessionSlice';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'responseType' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
  headers?: Record<string, string>;
}

interface RequestState {
  session: SessionState;
  preferences: PreferencesState;
}

/** Idempotency keys of POST requests whose outcome is unknown, by request fingerprint. */
const unresolvedKeys = new Map<string, string>();

/** Returns the headers of every API call, also for requests that bypass RTK Query. */
export function getRequestHeaders(
  { session, preferences }: RequestState,
  { clientSource }: DeviceServices,
): Record<string, string> {
  return {
    'Accept-Language': preferences.language,
    'X-Client-Source': clientSource,
    ...(session.token && { Authorization: `Bearer ${session.token}` }),
    ...(session.companyId && { 'X-Company-Id': session.companyId }),
  };
}

/** A multipart body cannot be compared, so its caller repeats a key through `headers`. */
function getFingerprint({ url, params, body }: ApiRequest, session: SessionState): string {
  if (body instanceof FormData || url.startsWith('/auth/')) return randomUUID();
  return JSON.stringify([session.user?.id, session.companyId, url, params, body]);
}

export const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { getState, dispatch, signal, extra },
) => {
  const state = getState() as RequestState;
  const services = extra as DeviceServices;
  const { body, headers: requestHeaders, ...config } = request;
  const headers = getRequestHeaders(state, services);

  const fingerprint = request.method === 'POST' ? getFingerprint(request, state.session) : null;
  if (fingerprint) {
    headers['Idempotency-Key'] = unresolvedKeys.get(fingerprint) ?? randomUUID();
    unresolvedKeys.set(fingerprint, headers['Idempotency-Key']);
  }

  try {
    const response = await httpClient.request({
      ...config,
      baseURL: services.apiUrl,
      data: body,
      headers: { ...headers, ...requestHeaders },
      signal,
    });
    if (fingerprint) unresolvedKeys.delete(fingerprint);
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause);
    if (fingerprint && !isRetryableError(error)) unresolvedKeys.delete(fingerprint);

    const isCurrentToken = state.session.token === (getState() as RequestState).session.token;
    if (error.code === 'unauthenticated' && state.session.token && isCurrentToken) {
      dispatch(signedOut());
    }
    return { error };
  }
};
