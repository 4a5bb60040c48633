import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useImportAction } from '@/components/imports/useImportAction';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { usePeriod } from '@/components/reports/usePeriod';
import { AmountText, Chip, ListRow, PagedList, Row, SearchField, Text } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { preventSerialNumberBreaks } from '@/lib/format/serialNumber';
import { usePagedQuery } from '@/store/api/paging';

import { EntryStatusChip } from './EntryStatusChip';
import { formatEntryNumber } from './labels';

/** The daily journal, newest day first. */
export function JournalList() {
  const { t } = useTranslation();
  const { formatDate, formatIdentifier, formatName, joinDetails } = useFormatter();
  const { canCreate } = usePermission('accounting');
  const importAction = useImportAction('balances');
  const [search, setSearch] = useState('');
  const [isDraftsOnly, setIsDraftsOnly] = useState(false);
  const period = usePeriod('all');
  const query = usePagedQuery('listJournalEntries', {
    search: search || undefined,
    posted: isDraftsOnly ? false : undefined,
    ...period.range,
  });

  return (
    <PagedList
      query={query}
      isFiltered={Boolean(search) || isDraftsOnly || period.selection !== 'all'}
      filters={
        <>
          <Row>
            <View style={styles.search}>
              <SearchField
                placeholder={t('accounting.entry.searchPlaceholder')}
                onSearch={setSearch}
              />
            </View>
            <Chip
              role="checkbox"
              label={t('accounting.entry.draftsOnly')}
              isSelected={isDraftsOnly}
              onPress={() => setIsDraftsOnly(!isDraftsOnly)}
            />
          </Row>
          <PeriodChips period={period} hasAllDates />
        </>
      }
      getSectionKey={(entry) => entry.date}
      renderSectionHeader={(entry) => (
        <Text variant="captionStrong" color="muted">
          {formatDate(entry.date)}
        </Text>
      )}
      renderItem={(entry) => (
        <ListRow
          title={formatName(preventSerialNumberBreaks(entry.memo)) || t('accounting.entry.noMemo')}
          subtitle={joinDetails(
            entry.number !== null && formatIdentifier(formatEntryNumber(entry.number)),
            entry.sourceType && t('accounting.entry.automatic'),
          )}
          trailing={
            <>
              <AmountText amount={entry.amount} />
              <EntryStatusChip entry={entry} />
            </>
          }
          onPress={() => router.push(`/journal-entries/${entry.id}`)}
        />
      )}
      emptyState={{
        icon: 'book-outline',
        title: t('accounting.entry.emptyTitle'),
        message: t('accounting.entry.emptyMessage'),
        secondaryAction: importAction && { ...importAction, label: t('accounting.importBalances') },
      }}
      createAction={
        canCreate && {
          label: t('accounting.entry.new'),
          onPress: () => router.push('/journal-entries/new'),
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
