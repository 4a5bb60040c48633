import { AxiosError, isAxiosError } from 'axios';
import type { TFunction } from 'i18next';

import { translateCode } from '@/lib/i18n';

export interface ApiFieldError {
  field: string;
  code: string;
}

export interface ApiError {
  /** The HTTP status, or 0 when no response arrived. */
  status: number;
  /** The server's code, `network_error` or `server_error`. */
  code: string;
  fields: ApiFieldError[];
  params: Record<string, unknown>;
}

export function createApiError(code: string, status = 0): ApiError {
  return { status, code, fields: [], params: {} };
}

/** Reads the error in the text `body` of a response that did not come through axios. */
export function parseApiError(status: number, body: string): ApiError {
  try {
    return { ...createApiError('server_error', status), ...JSON.parse(body) };
  } catch {
    // A proxy answers in HTML.
    return createApiError(status === 413 ? 'payload_too_large' : 'server_error', status);
  }
}

export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && error.code === AxiosError.ECONNABORTED) {
    return { ...createApiError('network_error'), params: { reason: 'timeout' } };
  }
  const response = isAxiosError<Partial<ApiError> | undefined>(error) ? error.response : undefined;
  if (!response) return createApiError('network_error');

  const { code = 'server_error', fields = [], params = {} } = response.data ?? {};
  return { status: response.status, code, fields, params };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'fields' in error;
}

/** Returns true if the server was unreachable or failed, so that a retry may succeed. */
export function isRetryableError(error: unknown): boolean {
  return !isApiError(error) || error.status === 0 || error.status >= 500;
}

export function isPermissionError(error: unknown): boolean {
  return isApiError(error) && error.code === 'permission_denied';
}

export function isTimeoutError(error: unknown): boolean {
  return isApiError(error) && error.code === 'network_error' && error.params.reason === 'timeout';
}

/** Prefers `errorReasons.<code>.<params.reason>` to the general `errorCodes.<code>`. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!isApiError(error)) return t('errors.errorCodes.server_error');

  const { code, params } = error;
  return (
    translateCode(t, `errorReasons.${code}.${params.reason ?? params.usedBy}`, params) ??
    translateCode(t, `errorCodes.${code}`, params) ??
    t('errors.errorCodes.server_error')
  );
}

export function getFieldErrorMessage(
  t: TFunction,
  error: ApiError,
  fieldError: ApiFieldError,
): string {
  const { params } = error;
  return (
    translateCode(t, `errorReasons.${fieldError.code}.${params.reason}`, params) ??
    translateCode(t, `fieldErrorCodes.${fieldError.code}`, params) ??
    translateCode(t, `errorCodes.${fieldError.code}`, params) ??
    t('errors.fieldErrorCodes.invalid')
  );
}
