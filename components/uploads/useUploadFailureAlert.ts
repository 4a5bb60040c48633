import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentFiles } from '@/store/uploads/uploadsSlice';

/** Tells a user who has left the upload screens when the queue ends with failed files. */
export function useUploadFailureAlert(): void {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const pathname = usePathname();
  const unsentFiles = useAppSelector(selectUnsentFiles);
  const isRunning = unsentFiles.some(({ status }) => status === 'waiting');
  const wasRunning = useRef(false);

  const reportFailures = useEffectEvent(() => {
    if (unsentFiles.length === 0 || pathname.startsWith('/uploads')) return;
    showError(t('attachments.queue.failureAlert', { count: unsentFiles.length }));
  });

  useEffect(() => {
    if (wasRunning.current && !isRunning) reportFailures();
    wasRunning.current = isRunning;
  }, [isRunning]);
}
