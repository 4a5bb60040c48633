import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NotFoundState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle-outline"
      tone="neutral"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundMessage')}
      isCompact={isCompact}
    />
  );
}
