import { createApiError, parseApiError } from '@/lib/http/apiError';
import { getUploadName } from '@/lib/uploads/files';
import { startIdleTimeout } from '@/lib/uploads/idleTimeout';
import type { AppThunk } from '@/store';
import { api, type AttachmentResponse } from '@/store/api';
import { getRequestHeaders } from '@/store/api/baseQuery';
import { getStaleTags } from '@/store/api/tags';
import { signedOut } from '@/store/sessionSlice';

import {
  fileChanged,
  transferEnded,
  transferProgressed,
  type UploadBatch,
  type UploadFile,
} from './uploadsSlice';

const PROGRESS_STEP_COUNT = 50;
/** An earlier attempt stored the file, with other bytes if the photo was resized again since. */
const ALREADY_STORED_CODES = ['duplicate_record', 'idempotency_key_reused'];

function buildFields(batch: UploadBatch, file: UploadFile): Record<string, string> {
  return {
    batchId: batch.id,
    batchIndex: String(file.index),
    parentType: batch.parentType,
    parentId: batch.parentId,
    description: batch.description ?? '',
    isShared: String(batch.isShared),
    fileName: getUploadName(file.source),
  };
}

const recordUpload =
  (id: string, attachment?: AttachmentResponse): AppThunk<void> =>
  (dispatch) => {
    const thumbnailId = attachment?.hasThumbnail ? attachment.id : undefined;
    dispatch(fileChanged({ id, status: 'uploaded', thumbnailId }));
    dispatch(api.util.invalidateTags(getStaleTags(['Attachment'])));
  };

/** Sends one file and records the outcome. A transfer that `signal` cancels stays waiting. */
export const transferFile =
  (batch: UploadBatch, file: UploadFile, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, services) => {
    const { id } = file;
    const controller = new AbortController();
    const idleTimeout = startIdleTimeout(() => controller.abort());
    signal.addEventListener('abort', () => controller.abort());

    function reportProgress(exactFraction: number) {
      idleTimeout.reportProgress();
      const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (!controller.signal.aborted) dispatch(transferProgressed({ id, fraction }));
    }

    reportProgress(0);
    try {
      const { status, body } = await services.uploadStorage.sendFile(id, {
        url: `${services.apiUrl}/attachments`,
        headers: {
          ...getRequestHeaders(getState(), services),
          'X-Company-Id': batch.companyId,
          'Idempotency-Key': id,
        },
        fields: buildFields(batch, file),
        signal: controller.signal,
        onProgress: reportProgress,
      });
      if (signal.aborted) return;
      // Only 201 counts: a hotel's sign-in page also answers 200.
      if (status === 201) return dispatch(recordUpload(id, JSON.parse(body)));

      const error = parseApiError(status, body);
      if (ALREADY_STORED_CODES.includes(error.code)) dispatch(recordUpload(id));
      else if (error.code === 'unauthenticated') dispatch(signedOut());
      else dispatch(fileChanged({ id, status: 'failed', error }));
    } catch {
      if (signal.aborted) return;
      dispatch(fileChanged({ id, status: 'failed', error: createApiError('network_error') }));
    } finally {
      idleTimeout.cancel();
      controller.abort();
      dispatch(transferEnded(id));
    }
  };
