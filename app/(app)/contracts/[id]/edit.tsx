import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditContractForm } from '@/components/contracts/EditContractForm';
import { useLeaseAccount } from '@/components/rent/useLeaseAccount';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type ContractResponse, useGetContractQuery } from '@/store/api';

export default function EditContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetContractQuery({ id });

  return (
    <RequirePermission screen="contracts" action="canEdit" title={t('contracts.edit')}>
      <QueryScreen title={t('contracts.edit')} query={query}>
        {(contract) => <FormWithAccount contract={contract} />}
      </QueryScreen>
    </RequirePermission>
  );
}

function FormWithAccount({ contract }: { contract: ContractResponse }) {
  const { t } = useTranslation();
  const accountQuery = useLeaseAccount(useInitialValue(contract));
  if (!accountQuery) return <EditContractForm contract={contract} />;

  return (
    <QueryScreen title={t('contracts.edit')} query={accountQuery}>
      {(account) => <EditContractForm contract={contract} account={account} />}
    </QueryScreen>
  );
}
