import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TerminationForm } from '@/components/rent/TerminationForm';
import { QueryScreen } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useGetContractQuery, usePreviewTerminationQuery } from '@/store/api';

export default function TerminateContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { today } = useActiveCompany();
  const contractQuery = useGetContractQuery({ id });
  const endDate = contractQuery.currentData?.endDate;
  const previewQuery = usePreviewTerminationQuery(
    endDate ? { id, terminationDate: endDate < today ? endDate : today } : skipToken,
  );

  return (
    <QueryScreen title={t('contracts.terminate.action')} query={contractQuery}>
      {(contract) => (
        <QueryScreen title={t('contracts.terminate.action')} query={previewQuery}>
          {(preview) => <TerminationForm contract={contract} initialPreview={preview} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
