import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReceiptForm } from '@/components/rent/ReceiptForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetLeaseAccountQuery } from '@/store/api';

type RouteParams = { contractId: string; amount?: string; purpose?: string };

/** The `amount` and `purpose` parameters prefill the form. */
export default function NewReceiptScreen() {
  const { t } = useTranslation();
  const { contractId, amount, purpose } = useLocalSearchParams<RouteParams>();
  const query = useGetLeaseAccountQuery({ id: contractId });

  return (
    <RequirePermission screen="payments" action="canCreate" title={t('rent.receipts.new')}>
      <QueryScreen title={t('rent.receipts.new')} query={query}>
        {(account) => (
          <ReceiptForm
            contractId={contractId}
            account={account}
            initialPurpose={purpose === 'deposit' ? 'deposit' : 'rent'}
            initialAmount={amount}
          />
        )}
      </QueryScreen>
    </RequirePermission>
  );
}
