import { useState } from 'react';

import { useDeviceServices } from '@/lib/device';
import { addToSelection, EMPTY_SELECTION, type PickedFile } from '@/lib/uploads/files';
import { useAppDispatch } from '@/store/hooks';
import { type BatchDetails, enqueueBatch } from '@/store/uploads/uploadThunks';

import { useActiveCompany } from './useActiveCompany';

export type MediaSelection = ReturnType<typeof useMediaSelection>;

/** Holds the files that a `MediaField` picks, until their record exists. */
export function useMediaSelection() {
  const dispatch = useAppDispatch();
  const { company } = useActiveCompany();
  const { uploadStorage } = useDeviceServices();
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  function deleteFiles(files: PickedFile[]) {
    // The next start deletes whatever a failure leaves.
    for (const file of files) uploadStorage.deletePickedFile(file).catch(() => {});
  }

  return {
    ...selection,
    addFiles: (files: PickedFile[]) => {
      const acceptedFiles = addToSelection(selection, files).files;
      deleteFiles(files.filter((file) => !acceptedFiles.includes(file)));
      setSelection((current) => addToSelection(current, files));
    },
    removeFile: (file: PickedFile) => {
      deleteFiles([file]);
      setSelection(({ files }) => ({
        ...EMPTY_SELECTION,
        files: files.filter((other) => other !== file),
      }));
    },
    /** Deletes the pickers' copies, for a form that closes without `enqueue`. */
    discardFiles: () => deleteFiles(selection.files),
    /** Queues the files as one batch and resolves to its id, or to null without files. */
    enqueue: async (details: BatchDetails) =>
      selection.files.length > 0
        ? dispatch(enqueueBatch(company.id, details, selection.files))
        : null,
  };
}
