import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { VisitDetailView } from '@/components/visits/VisitDetailView';
import { useGetVisitQuery } from '@/store/api';

export default function VisitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetVisitQuery({ id });

  return (
    <QueryScreen title={t('visits.detailTitle')} query={query}>
      {(visit) => <VisitDetailView visit={visit} query={query} />}
    </QueryScreen>
  );
}
