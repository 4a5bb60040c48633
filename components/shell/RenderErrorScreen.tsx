import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

/** Replaces a screen that threw while rendering. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashMessage')}
        action={{ label: t('common.actions.retry'), isAvailableOffline: true, onPress: retry }}
      />
    </Screen>
  );
}
