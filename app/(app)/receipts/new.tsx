import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReceiptForm } from '@/components/rent/ReceiptForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetLeaseAccountQuery } from '@/store/api';

/** The `amount` parameter prefills the form. */
export default function NewReceiptScreen() {
  const { t } = useTranslation();
  const { contractId, amount } = useLocalSearchParams<{ contractId: string; amount?: string }>();
  const query = useGetLeaseAccountQuery({ id: contractId });

  return (
    <RequirePermission screen="payments" action="canCreate" title={t('rent.receipts.new')}>
      <QueryScreen title={t('rent.receipts.new')} query={query}>
        {(account) => (
          <ReceiptForm contractId={contractId} account={account} initialAmount={amount} />
        )}
      </QueryScreen>
    </RequirePermission>
  );
}
