import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReceiptDetail } from '@/components/rent/ReceiptDetail';
import { QueryScreen } from '@/components/ui';
import { useGetReceiptQuery } from '@/store/api';

export default function ReceiptScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetReceiptQuery({ id });

  return (
    <QueryScreen title={t('rent.receipts.detailTitle')} query={query}>
      {(receipt) => <ReceiptDetail receipt={receipt} query={query} />}
    </QueryScreen>
  );
}
