import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContractForm } from '@/components/contracts/ContractForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { useGetContractQuery } from '@/store/api';

export default function EditContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetContractQuery({ id });

  return (
    <RequirePermission screen="contracts" action="canEdit" title={t('contracts.edit')}>
      <QueryScreen title={t('contracts.edit')} query={query}>
        {(contract) => <ContractForm contract={contract} />}
      </QueryScreen>
    </RequirePermission>
  );
}
