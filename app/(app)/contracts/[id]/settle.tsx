import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SettlementForm } from '@/components/rent/SettlementForm';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { QueryScreen } from '@/components/ui';
import { usePreviewSettlementQuery } from '@/store/api';

export default function SettleContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePreviewSettlementQuery({ id }, { refetchOnMountOrArgChange: true });

  return (
    <RequirePermission screen="payments" action="canEdit" title={t('rent.settle.title')}>
      <QueryScreen title={t('rent.settle.title')} query={query}>
        {(preview) => <SettlementForm contractId={id} preview={preview} />}
      </QueryScreen>
    </RequirePermission>
  );
}
