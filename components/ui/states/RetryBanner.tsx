import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/http/apiError';

import { Notice } from '../Notice';

interface RetryBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands above content that failed to refresh. While offline, `OfflineBanner` says why instead. */
export function RetryBanner({ error, onRetry }: RetryBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error || !isOnline) return null;

  return (
    <Notice
      tone="danger"
      message={getErrorMessage(t, error)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
