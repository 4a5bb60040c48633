import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { getPermission } from '@/lib/permissions';
import type { JournalEntryResponse } from '@/store/api';

const SOURCES = [
  { type: 'contract', path: '/contracts', screen: 'contracts', icon: 'document-text-outline' },
  { type: 'receipt', path: '/receipts', screen: 'payments', icon: 'receipt-outline' },
  { type: 'cheque', path: '/cheques', screen: 'cheques', icon: 'card-outline' },
] as const;

/** Opens the source of an automatic entry, and the other entry of a reversal. */
export function EntryLinks({ entry }: { entry: JournalEntryResponse }) {
  const { t } = useTranslation();
  const { membership } = useActiveCompany();
  const source = SOURCES.find(({ type }) => type === entry.sourceType);

  return (
    <RowGroup>
      {source && getPermission(membership, source.screen).canView && (
        <ListRow
          icon={source.icon}
          title={t(`accounting.entry.links.${source.type}`)}
          subtitle={t('accounting.entry.links.source')}
          onPress={() => router.push(`${source.path}/${entry.sourceId}`)}
        />
      )}
      {!!entry.reversedEntryId && (
        <ListRow
          icon="book-outline"
          title={t('accounting.entry.links.original')}
          onPress={() => router.push(`/journal-entries/${entry.reversedEntryId}`)}
        />
      )}
      {!!entry.reversalEntryId && (
        <ListRow
          icon="swap-horizontal-outline"
          tone="warning"
          title={t('accounting.entry.links.reversal')}
          onPress={() => router.push(`/journal-entries/${entry.reversalEntryId}`)}
        />
      )}
    </RowGroup>
  );
}
