import { useTranslation } from 'react-i18next';

import { AmountText, ListRow, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { PreviewRow } from '@/store/api';

interface ImportPreviewRowProps {
  row: PreviewRow;
}

export function ImportPreviewRow({ row }: ImportPreviewRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatName, joinDetails } = useFormatter();
  const lines = [joinDetails(...row.details), row.dates.map(formatDate).join(' – ')];

  return (
    <ListRow
      title={formatName(row.title)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <>
          {row.amount !== null && <AmountText amount={row.amount} hideCurrency />}
          {row.action !== 'create' && (
            <StatusChip tone="neutral" label={t(`imports.actions.${row.action}`)} />
          )}
        </>
      }
    />
  );
}
