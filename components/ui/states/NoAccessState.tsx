import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoAccessState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('common.states.noAccessTitle')}
      message={t('common.states.noAccessMessage')}
      isCompact={isCompact}
    />
  );
}
