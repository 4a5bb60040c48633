import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CaseDetail } from '@/components/cases/CaseDetail';
import { QueryScreen } from '@/components/ui';
import { useGetCaseQuery } from '@/store/api';

export default function CaseScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetCaseQuery({ id });

  return (
    <QueryScreen title={t('cases.detailTitle')} query={query}>
      {(legalCase) => <CaseDetail legalCase={legalCase} query={query} />}
    </QueryScreen>
  );
}
