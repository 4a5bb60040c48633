import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FeeForm } from '@/components/rent/FeeForm';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function NewFeeScreen() {
  const { t } = useTranslation();
  const { contractId } = useLocalSearchParams<{ contractId: string }>();

  return (
    <RequirePermission screen="payments" action="canCreate" title={t('rent.fees.new')}>
      <FeeForm contractId={contractId} />
    </RequirePermission>
  );
}
