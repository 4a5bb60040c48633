import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VisitDetailView } from '@/components/visits/VisitDetailView';
import { QueryScreen } from '@/components/ui';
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
