import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatContractNumber } from '@/components/contracts/contractTerm';
import { RecordPickerSheet } from '@/components/ui';
import { useFormatter } from '@/lib/format';

/** Asks which lease a payment belongs to, then opens the receipt form. */
export function LeasePickerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();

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
          description: joinDetails(
            formatIdentifier(formatContractNumber(lease.number)),
            lease.buildingName,
            lease.unitCode && formatIdentifier(lease.unitCode),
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
