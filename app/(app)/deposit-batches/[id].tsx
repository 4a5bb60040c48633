import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DepositBatchDetail } from '@/components/cheques/DepositBatchDetail';
import { QueryScreen } from '@/components/ui';
import { useGetDepositBatchQuery } from '@/store/api';

export default function DepositBatchScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetDepositBatchQuery({ id });

  return (
    <QueryScreen title={t('cheques.batches.detailTitle')} query={query}>
      {(batch) => <DepositBatchDetail batch={batch} />}
    </QueryScreen>
  );
}
