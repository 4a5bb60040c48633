import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type ApiError, isRetryableError } from '@/lib/http/apiError';
import type { PickedFile } from '@/lib/uploads/files';
import type { AttachmentResponse } from '@/store/api/generated';
import type { SessionState } from '@/store/sessionSlice';

/** The version of the stored `batches`. A change to their shape needs a migration. */
export const UPLOAD_QUEUE_VERSION = 1;

export type AttachmentParent = Pick<AttachmentResponse, 'parentType' | 'parentId'>;

export interface UploadFile {
  id: string;
  /** The position in the batch. The server stores one file for each, however often it is sent. */
  index: number;
  source: PickedFile;
  /** Whether the upload storage holds the file. */
  isStored: boolean;
  status: 'waiting' | 'uploaded' | 'failed';
  error?: ApiError;
  /** The attachment whose thumbnail shows an uploaded photo. */
  thumbnailId?: string;
}

export interface UploadBatch extends AttachmentParent {
  id: string;
  userId: string;
  companyId: string;
  description: string | null;
  isShared: boolean;
  createdAt: number;
  files: UploadFile[];
}

export interface UploadsState {
  batches: UploadBatch[];
  /** The files that are being sent, with their progress from 0 to 1. It is not stored. */
  progressByFileId: Record<string, number>;
}

const initialState: UploadsState = { batches: [], progressByFileId: {} };

export function isUnsent(file: UploadFile): boolean {
  return file.status !== 'uploaded';
}

function listFiles(state: UploadsState): UploadFile[] {
  return state.batches.flatMap((batch) => batch.files);
}

function resetFailure(file: UploadFile): void {
  if (file.status !== 'failed') return;
  file.status = 'waiting';
  delete file.error;
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    batchQueued: (state, { payload: batch }: PayloadAction<UploadBatch>) => {
      state.batches.push(batch);
    },
    fileChanged: (
      state,
      { payload }: PayloadAction<Pick<UploadFile, 'id'> & Partial<UploadFile>>,
    ) => {
      const file = listFiles(state).find(({ id }) => id === payload.id);
      if (file) Object.assign(file, payload);
    },
    transferProgressed: (state, { payload }: PayloadAction<{ id: string; fraction: number }>) => {
      state.progressByFileId[payload.id] = payload.fraction;
    },
    transferEnded: (state, { payload: fileId }: PayloadAction<string>) => {
      delete state.progressByFileId[fileId];
    },
    filesRetried: (state, { payload: fileIds }: PayloadAction<string[]>) => {
      listFiles(state)
        .filter(({ id }) => fileIds.includes(id))
        .forEach(resetFailure);
    },
    /** Retries the files that failed through the network or the server. */
    queueResumed: (state) => {
      listFiles(state)
        .filter(({ error }) => isRetryableError(error))
        .forEach(resetFailure);
    },
    filesDiscarded: (state, { payload: fileIds }: PayloadAction<string[]>) => {
      for (const batch of state.batches) {
        batch.files = batch.files.filter(({ id }) => !fileIds.includes(id));
      }
      state.batches = state.batches.filter(({ files }) => files.length > 0);
    },
    finishedBatchesCleared: (state) => {
      state.batches = state.batches.filter(({ files }) => files.some(isUnsent));
    },
  },
});

export const {
  batchQueued,
  fileChanged,
  transferProgressed,
  transferEnded,
  filesRetried,
  queueResumed,
  filesDiscarded,
  finishedBatchesCleared,
} = uploadsSlice.actions;

type QueueState = { uploads: UploadsState; session: SessionState };

/** Selects the signed-in user's batches, of every company. */
export const selectOwnBatches = createSelector(
  [(state: QueueState) => state.uploads.batches, (state: QueueState) => state.session.user?.id],
  (batches, userId) => batches.filter((batch) => batch.userId === userId),
);

export const selectUnsentFiles = createSelector(selectOwnBatches, (batches) =>
  batches.flatMap(({ files }) => files.filter(isUnsent)),
);
