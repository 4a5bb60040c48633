import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountText, ListRow, RowGroup, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { ReceiptSummary } from '@/store/api';

export function ReceiptRows({ receipts }: { receipts: ReceiptSummary[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <RowGroup>
      {receipts.map(({ id, date, amount, purpose, voidedAt }) => (
        <ListRow
          key={id}
          icon="receipt-outline"
          tone={voidedAt ? 'neutral' : 'success'}
          title={formatDate(date)}
          subtitle={t(`customer.purposes.${purpose}`)}
          trailing={
            voidedAt ? (
              <StatusChip label={t('customer.voided')} tone="neutral" />
            ) : (
              <AmountText amount={amount} />
            )
          }
          onPress={() => router.push(`/receipts/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
