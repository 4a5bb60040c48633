import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContractDetail } from '@/components/contracts/ContractDetail';
import { QueryScreen } from '@/components/ui';
import { useGetContractQuery } from '@/store/api';

export default function ContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetContractQuery({ id });

  return (
    <QueryScreen title={t('contracts.detailTitle')} query={query}>
      {(contract) => <ContractDetail contract={contract} query={query} />}
    </QueryScreen>
  );
}
