import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChequeDetail } from '@/components/cheques/ChequeDetail';
import { QueryScreen } from '@/components/ui';
import { useGetChequeQuery } from '@/store/api';

export default function ChequeScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetChequeQuery({ id });

  return (
    <QueryScreen title={t('cheques.detailTitle')} query={query}>
      {(cheque) => <ChequeDetail cheque={cheque} query={query} />}
    </QueryScreen>
  );
}
