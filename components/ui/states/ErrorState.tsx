import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, isApiError } from '@/lib/http/apiError';

import { EmptyState } from './EmptyState';
import { NoAccessState } from './NoAccessState';
import { NotFoundState } from './NotFoundState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
}

/** Replaces content that failed to load, and names the cause. */
export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const code = isApiError(error) ? error.code : undefined;

  if (code === 'permission_denied') return <NoAccessState isCompact={isCompact} />;
  if (code === 'not_found') return <NotFoundState isCompact={isCompact} />;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.states.errorTitle')}
      message={getErrorMessage(t, error)}
      action={{
        label: t('common.actions.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}
