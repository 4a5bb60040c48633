import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NothingPostedState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
    />
  );
}
