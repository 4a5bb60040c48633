import { useTranslation } from 'react-i18next';

import { BalanceText } from '@/components/accounting/BalanceText';
import { AmountText, ListRow, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { PreviewRow } from '@/store/api';

interface ImportPreviewRowProps {
  row: PreviewRow;
  /** Shows the amount as a debit or a credit. */
  isBalance: boolean;
}

export function ImportPreviewRow({ row, isBalance }: ImportPreviewRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatName, joinDetails } = useFormatter();
  const lines = [joinDetails(...row.details), row.dates.map(formatDate).join(' – ')];

  return (
    <ListRow
      title={formatName(row.title)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <>
          {row.amount !== null &&
            (isBalance ? (
              <BalanceText balance={row.amount} />
            ) : (
              <AmountText amount={row.amount} hideCurrency />
            ))}
          {row.action !== 'create' && (
            <StatusChip tone="neutral" label={t(`imports.actions.${row.action}`)} />
          )}
        </>
      }
    />
  );
}
