import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobProgress } from '@/hooks/useJobProgress';
import { useDeviceServices } from '@/lib/device';
import { getErrorMessage, isApiError } from '@/lib/http/apiError';
import { requestFile } from '@/lib/http/fileRequest';
import { getRequestHeaders } from '@/store/api/baseQuery';
import { useAppStore } from '@/store/hooks';

import { useSnackbar } from './SnackbarProvider';

/** A job's file is ready but can be large, so its transfer gets longer than other requests. */
const JOB_FILE_TIMEOUT_MS = 120_000;

/** Downloads a file from the API, waiting for its job if it has one, and opens the share sheet. */
export function useFileDownload() {
  const { t } = useTranslation();
  const store = useAppStore();
  const services = useDeviceServices();
  const { showError } = useSnackbar();
  const { waitForJob, stopWaiting, progressPercent } = useJobProgress();
  const [isDownloading, setIsDownloading] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadFile(url: string, params: object = {}): Promise<void> {
    const state = store.getState();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const config = {
      baseURL: services.apiUrl,
      headers: getRequestHeaders(state, services),
      signal,
    };
    const westernDigits = state.preferences.forceWesternDigits || undefined;

    setIsDownloading(true);
    try {
      let result = await requestFile({ ...config, url, params: { ...params, westernDigits } });
      if ('jobId' in result && (await waitForJob(result.jobId))) {
        const contentUrl = `/jobs/${result.jobId}/content`;
        result = await requestFile({ ...config, url: contentUrl, timeout: JOB_FILE_TIMEOUT_MS });
      }
      if ('content' in result) await services.shareFile(result);
    } catch (error) {
      if (signal.aborted) return;
      showError(isApiError(error) ? getErrorMessage(t, error) : t('reports.export.openFailed'));
    } finally {
      if (!signal.aborted) setIsDownloading(false);
    }
  }

  function cancelDownload() {
    controllerRef.current?.abort();
    stopWaiting();
    setIsDownloading(false);
  }

  return { downloadFile, cancelDownload, isDownloading, progressPercent };
}
