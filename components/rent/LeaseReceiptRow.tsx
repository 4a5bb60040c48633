import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountText, ListRow, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { ReceiptSummary } from '@/store/api';

import { formatReceiptNumber } from './receiptNumber';

interface LeaseReceiptRowProps {
  receipt: ReceiptSummary;
  /** Leads with the tenant, in a list that spans leases. */
  hasTenant?: boolean;
}

export function LeaseReceiptRow({ receipt, hasTenant }: LeaseReceiptRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatIdentifier, joinDetails } = useFormatter();
  const number = formatIdentifier(formatReceiptNumber(receipt.number));
  const isVoided = Boolean(receipt.voidedAt);

  return (
    <ListRow
      title={hasTenant ? receipt.tenantName : number}
      subtitle={joinDetails(
        hasTenant && number,
        formatDate(receipt.date),
        !hasTenant && t(`rent.paymentMethods.${receipt.paymentMethod}`),
      )}
      trailing={
        <>
          <AmountText
            amount={receipt.amount}
            color={isVoided ? 'muted' : undefined}
            hideCurrency={!hasTenant}
          />
          {isVoided && <StatusChip label={t('rent.receipts.voidedStatus')} tone="danger" />}
          {!isVoided && receipt.purpose === 'deposit' && (
            <StatusChip label={t('rent.purposes.deposit')} tone="info" />
          )}
        </>
      }
      onPress={() => router.push(`/receipts/${receipt.id}`)}
    />
  );
}
