import { useTranslation } from 'react-i18next';

import { KeyValueRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { ImportResult } from '@/store/api';

interface CreatedCountsProps {
  result: ImportResult;
}

export function CreatedCounts({ result }: CreatedCountsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <RowGroup>
      {result.createdCounts.map(({ entity, count }) => (
        <KeyValueRow
          key={entity}
          label={t(`imports.entities.${entity}`)}
          value={formatNumber(count)}
        />
      ))}
      {result.skippedRowCount > 0 && (
        <KeyValueRow label={t('imports.skipped')} value={formatNumber(result.skippedRowCount)} />
      )}
    </RowGroup>
  );
}
