/** Works through the stored queue for as long as the app runs, whichever screen is open. */
import type { Persistor } from 'redux-persist';

import type { DeviceServices } from '@/lib/device';
import { createApiError } from '@/lib/http/apiError';
import type { AppStore, RootState } from '@/store';

import { transferFile } from './transferFile';
import {
  fileChanged,
  finishedBatchesCleared,
  isUnsent,
  queueResumed,
  selectOwnBatches,
  type UploadBatch,
  type UploadFile,
} from './uploadsSlice';

const MAX_PARALLEL_TRANSFER_COUNT = 3;

function listUnsentFiles({ uploads }: RootState): UploadFile[] {
  return uploads.batches.flatMap(({ files }) => files.filter(isUnsent));
}

/** Lists the files that may be sent now, which are those of the signed-in user only. */
function listSendableFiles(state: RootState): { batch: UploadBatch; file: UploadFile }[] {
  if (!state.session.token || !state.connectivity.isOnline) return [];
  return selectOwnBatches(state).flatMap((batch) =>
    batch.files
      .filter(({ status, isStored }) => status === 'waiting' && isStored)
      .map((file) => ({ batch, file })),
  );
}

function isActive({ connectivity, api }: RootState): boolean {
  return connectivity.isOnline && api.config.focused;
}

/** Call it once the stored state has loaded. Returns a function that stops the queue. */
export function startUploadQueue(
  store: AppStore,
  persistor: Persistor,
  { uploadStorage }: DeviceServices,
): () => void {
  const transfers = new Map<string, AbortController>();
  let isStoring = false;
  let isStopped = false;
  let wasActive = false;
  let lastUnsentCount = Infinity;

  /** Stores one file at a time, because a decoded photo can take 200 MB. */
  async function storeNextFile() {
    const file = listUnsentFiles(store.getState()).find(
      ({ status, isStored }) => status === 'waiting' && !isStored,
    );
    if (!file || isStoring) return;

    isStoring = true;
    const { id, source } = file;
    const isStored = await uploadStorage.storeFile(id, source).then(
      () => true,
      () => false,
    );
    isStoring = false;
    if (isStopped) return;
    if (!isStored) {
      store.dispatch(
        fileChanged({ id, status: 'failed', error: createApiError('file_unreadable') }),
      );
      return;
    }

    store.dispatch(fileChanged({ id, isStored }));
    // After a restart the queue reads `source` again, unless `isStored` has been persisted.
    await persistor.flush();
    // The system empties the cache directory in the end, so a failure loses nothing.
    await uploadStorage.deletePickedFile(source).catch(() => {});
  }

  async function startTransfer(batch: UploadBatch, file: UploadFile) {
    const controller = new AbortController();
    transfers.set(file.id, controller);
    await store.dispatch(transferFile(batch, file, controller.signal));
    transfers.delete(file.id);
    processQueue();
  }

  function updateTransfers() {
    const sendableFiles = listSendableFiles(store.getState());
    for (const [fileId, controller] of transfers) {
      if (!sendableFiles.some(({ file }) => file.id === fileId)) controller.abort();
    }
    for (const { batch, file } of sendableFiles) {
      if (transfers.size < MAX_PARALLEL_TRANSFER_COUNT && !transfers.has(file.id)) {
        void startTransfer(batch, file);
      }
    }
  }

  async function deleteUnusedFiles() {
    const unsentCount = listUnsentFiles(store.getState()).length;
    const hasShrunk = unsentCount < lastUnsentCount;
    lastUnsentCount = unsentCount;
    if (!hasShrunk) return;

    // The stored queue must never name a file that is gone.
    await persistor.flush();
    if (isStopped) return;
    await uploadStorage.deleteFilesExcept(listUnsentFiles(store.getState()).map(({ id }) => id));
  }

  function resumeWhenActivated() {
    const isNowActive = isActive(store.getState());
    const hasActivated = isNowActive && !wasActive;
    wasActive = isNowActive;
    if (hasActivated) store.dispatch(queueResumed());
  }

  function processQueue() {
    if (isStopped) return;
    resumeWhenActivated();
    updateTransfers();
    void storeNextFile();
    void deleteUnusedFiles();
  }

  // No form is open at the start, so only the queue can still need a picker's copy.
  const unstoredFiles = listUnsentFiles(store.getState()).filter(({ isStored }) => !isStored);
  uploadStorage.deletePickedFilesExcept(unstoredFiles.map(({ source }) => source)).catch(() => {});

  const unsubscribe = store.subscribe(processQueue);
  store.dispatch(finishedBatchesCleared());

  return () => {
    isStopped = true;
    unsubscribe();
    transfers.forEach((controller) => controller.abort());
  };
}
