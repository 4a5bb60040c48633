import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import type { JournalEntrySummary } from '@/store/api';

const STATUS_TONES = { draft: 'neutral', posted: 'success', reversed: 'warning' } as const;

export function EntryStatusChip({ entry }: { entry: JournalEntrySummary }) {
  const { t } = useTranslation();
  const postedStatus = entry.reversalEntryId ? 'reversed' : 'posted';
  const status = entry.posted ? postedStatus : 'draft';

  return (
    <StatusChip label={t(`accounting.entry.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}
