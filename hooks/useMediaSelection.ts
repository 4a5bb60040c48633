import { useState } from 'react';

import { addToSelection, EMPTY_SELECTION, type PickedFile } from '@/lib/uploads/files';
import { useAppDispatch } from '@/store/hooks';
import { type BatchDetails, enqueueBatch } from '@/store/uploads/uploadThunks';

import { useActiveCompany } from './useActiveCompany';

export type MediaSelection = ReturnType<typeof useMediaSelection>;

/** Holds the files that a `MediaField` picks, until their record exists. */
export function useMediaSelection() {
  const dispatch = useAppDispatch();
  const { company } = useActiveCompany();
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  return {
    ...selection,
    addFiles: (files: PickedFile[]) => setSelection((current) => addToSelection(current, files)),
    removeFile: (file: PickedFile) =>
      setSelection(({ files }) => ({
        ...EMPTY_SELECTION,
        files: files.filter((other) => other !== file),
      })),
    /** Queues the files as one batch and resolves to its id, or to null without files. */
    enqueue: async (details: BatchDetails) =>
      selection.files.length > 0
        ? dispatch(enqueueBatch(company.id, details, selection.files))
        : null,
  };
}
