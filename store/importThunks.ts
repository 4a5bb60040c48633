import type { UploadResponse } from '@/lib/device/uploadStorage';
import { createApiError, parseApiError } from '@/lib/http/apiError';
import type { PickedFile } from '@/lib/uploads/files';
import { startIdleTimeout } from '@/lib/uploads/idleTimeout';
import type { AppThunk } from '@/store';
import type { CreateImportApiArg, CreateImportApiResponse } from '@/store/api';
import { getRequestHeaders } from '@/store/api/baseQuery';
import { signedOut } from '@/store/sessionSlice';

type ImportForm = Required<Omit<CreateImportApiArg['importForm'], 'file'>>;

/** Posts `file` to the importer. A retry needs no idempotency key: it creates nothing new. */
export const sendImport =
  (file: PickedFile, { kind, dryRun }: ImportForm): AppThunk<Promise<CreateImportApiResponse>> =>
  async (dispatch, getState, services) => {
    const controller = new AbortController();
    const idleTimeout = startIdleTimeout(() => controller.abort());
    let response: UploadResponse;
    try {
      response = await services.uploadStorage.sendPickedFile(file, {
        url: `${services.apiUrl}/imports`,
        headers: getRequestHeaders(getState(), services),
        fields: { kind, dryRun: String(dryRun) },
        signal: controller.signal,
        onProgress: idleTimeout.reportProgress,
      });
    } catch {
      throw createApiError('network_error');
    } finally {
      idleTimeout.cancel();
    }

    if (response.status < 300) return JSON.parse(response.body);
    const error = parseApiError(response.status, response.body);
    if (error.code === 'unauthenticated') dispatch(signedOut());
    throw error;
  };
