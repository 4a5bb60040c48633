import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountLedgerScreen } from '@/components/accounting/AccountLedgerScreen';
import { QueryScreen } from '@/components/ui';
import { useGetAccountQuery } from '@/store/api';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { id, buildingId, buildingName } = useLocalSearchParams<{
    id: string;
    buildingId?: string;
    buildingName?: string;
  }>();
  const query = useGetAccountQuery({ id });

  return (
    <QueryScreen title={t('accounting.account.detailTitle')} query={query}>
      {(account) => (
        <AccountLedgerScreen
          account={account}
          buildingId={buildingId}
          buildingName={buildingName}
        />
      )}
    </QueryScreen>
  );
}
