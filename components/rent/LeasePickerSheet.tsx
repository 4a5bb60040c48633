import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatContractLabel } from '@/components/contracts/contractLabel';
import { RecordPickerSheet } from '@/components/ui';
import { useFormatter } from '@/lib/format';

/** Asks which lease a payment belongs to, then opens the receipt form. */
export function LeasePickerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <RecordPickerSheet
      title={t('rent.receipts.chooseLease')}
      source={{
        endpointName: 'listContracts',
        args: { isLease: true },
        icon: 'document-text-outline',
        toOption: (lease) => ({
          id: lease.id,
          label: lease.tenantName,
          description: formatter.joinDetails(
            formatContractLabel(formatter, lease),
            t(`contracts.statuses.${lease.status}`),
          ),
        }),
      }}
      onSelect={({ id }) => {
        onClose();
        router.push({ pathname: '/receipts/new', params: { contractId: id } });
      }}
      onClose={onClose}
    />
  );
}
