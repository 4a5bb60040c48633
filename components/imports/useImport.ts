import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobProgress } from '@/hooks/useJobProgress';
import { useDeviceServices } from '@/lib/device';
import { getErrorMessage } from '@/lib/http/apiError';
import { MEGABYTE, type PickedFile } from '@/lib/uploads/files';
import { addTagTypes, api, type ImportResult } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { sendImport } from '@/store/importThunks';

import type { ImportKind } from './importKinds';

const MAX_FILE_MEGABYTES = 10;

export interface CheckedFile {
  file: PickedFile;
  result: ImportResult;
}

/** Picks a file, checks it with a dry run, and imports it. */
export function useImport(kind: ImportKind) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDeviceServices();
  const { waitForJob, progressPercent } = useJobProgress();
  const [checkedFile, setCheckedFile] = useState<CheckedFile>();
  const [activeStep, setActiveStep] = useState<'checking' | 'importing'>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendFile(file: PickedFile, dryRun: boolean) {
    setErrorMessage(undefined);
    setActiveStep(dryRun ? 'checking' : 'importing');
    try {
      const response = await dispatch(sendImport(file, { kind, dryRun }));
      const result =
        'jobId' in response
          ? ((await waitForJob(response.jobId))?.result as ImportResult | undefined)
          : response;
      if (result) setCheckedFile({ file, result });
      if (result?.isImported) dispatch(api.util.invalidateTags([...addTagTypes]));
    } catch (error) {
      setErrorMessage(getErrorMessage(t, error));
    } finally {
      setActiveStep(undefined);
    }
  }

  async function chooseFile() {
    const [file] = await mediaPicker.pickSpreadsheet().catch(() => {
      setErrorMessage(t('reports.export.openFailed'));
      return [];
    });
    if (!file) return;
    setCheckedFile(undefined);
    if (file.size > MAX_FILE_MEGABYTES * MEGABYTE) {
      setErrorMessage(t('imports.fileTooLarge', { count: MAX_FILE_MEGABYTES }));
    } else {
      await sendFile(file, true);
    }
  }

  function reset() {
    setCheckedFile(undefined);
    setErrorMessage(undefined);
  }

  return {
    checkedFile,
    activeStep,
    progressPercent,
    errorMessage,
    chooseFile,
    importFile: (file: PickedFile) => sendFile(file, false),
    reset,
  };
}
