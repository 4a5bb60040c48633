import { randomUUID } from 'expo-crypto';

import type { PickedFile } from '@/lib/uploads/files';
import type { AppThunk } from '@/store';

import {
  type AttachmentParent,
  batchQueued,
  filesDiscarded,
  selectOwnBatches,
} from './uploadsSlice';

export interface BatchDetails extends AttachmentParent {
  description?: string | null;
  isShared?: boolean;
}

/** Queues `files` for the current user, and returns the id of their batch. */
export const enqueueBatch =
  (companyId: string, details: BatchDetails, files: PickedFile[]): AppThunk<string> =>
  (dispatch, getState) => {
    const { user } = getState().session;
    if (!user) throw new Error('enqueueBatch requires a signed-in user.');

    const id = randomUUID();
    dispatch(
      batchQueued({
        id,
        userId: user.id,
        companyId,
        parentType: details.parentType,
        parentId: details.parentId,
        description: details.description ?? null,
        isShared: details.isShared ?? false,
        createdAt: Date.now(),
        files: files.map((source, index) => ({
          id: randomUUID(),
          index,
          source,
          isStored: false,
          status: 'waiting',
        })),
      }),
    );
    return id;
  };

export const discardOwnBatches = (): AppThunk<void> => (dispatch, getState) => {
  const files = selectOwnBatches(getState()).flatMap((batch) => batch.files);
  dispatch(filesDiscarded(files.map(({ id }) => id)));
};
