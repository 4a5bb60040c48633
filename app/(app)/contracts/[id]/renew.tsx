import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RenewalForm } from '@/components/contracts/RenewalForm';
import { QueryScreen } from '@/components/ui';
import { useGetContractQuery, usePreviewRenewalQuery } from '@/store/api';

export default function RenewContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const contractQuery = useGetContractQuery({ id });
  const previewQuery = usePreviewRenewalQuery({ id });

  return (
    <QueryScreen title={t('rent.renew.action')} query={contractQuery}>
      {(contract) => (
        <QueryScreen title={t('rent.renew.action')} query={previewQuery}>
          {(preview) => <RenewalForm contract={contract} preview={preview} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
