import { useTranslation } from 'react-i18next';

import { AmountText, KeyValueRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { ContractResponse } from '@/store/api';

export function ContractTerms({ contract }: { contract: ContractResponse }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  return (
    <RowGroup>
      <KeyValueRow
        label={t('contracts.fields.paymentInterval')}
        value={t(`contracts.intervals.${contract.paymentIntervalMonths}`)}
      />
      <KeyValueRow
        label={t('contracts.fields.depositAmount')}
        value={<AmountText amount={contract.depositAmount} />}
      />
      <KeyValueRow label={t('contracts.fields.vatRate')} value={formatPercent(contract.vatRate)} />
      {!!contract.terminationReason && (
        <KeyValueRow
          label={t('contracts.fields.terminationReason')}
          value={contract.terminationReason}
        />
      )}
      {!!contract.notes && (
        <KeyValueRow label={t('contracts.fields.notes')} value={contract.notes} />
      )}
    </RowGroup>
  );
}
