import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeasePickerSheet } from '@/components/rent/LeasePickerSheet';
import { LeaseReceiptRow } from '@/components/rent/LeaseReceiptRow';
import { useReceiptFilter } from '@/components/rent/useReceiptFilter';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { TabScreen } from '@/components/shell/TabScreen';
import { Chip, PagedList, SearchField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/lib/theme';
import { usePagedQuery } from '@/store/api/paging';

export default function ReceiptListScreen() {
  const { t } = useTranslation();
  const { canCreate } = usePermission('payments');
  const canViewContracts = usePermission('contracts').canView;
  const [search, setSearch] = useState('');
  const [isPickingLease, setIsPickingLease] = useState(false);
  const { period, state, clearState } = useReceiptFilter();
  const query = usePagedQuery('listReceipts', {
    search: search || undefined,
    state,
    ...period.range,
  });

  return (
    <TabScreen title={t('rent.receipts.title')}>
      <PagedList
        query={query}
        isFiltered={Boolean(search || state) || period.selection !== 'all'}
        filters={
          <>
            <SearchField placeholder={t('rent.receipts.searchPlaceholder')} onSearch={setSearch} />
            <PeriodChips period={period} hasAllDates />
            {state && (
              <View style={styles.activeFilters}>
                <Chip icon="close" label={t('rent.receipts.collectedOnly')} onPress={clearState} />
              </View>
            )}
          </>
        }
        renderItem={(receipt) => <LeaseReceiptRow receipt={receipt} hasTenant />}
        emptyState={{
          icon: 'receipt-outline',
          title: t('rent.receipts.empty'),
          message: t('rent.receipts.emptyMessage'),
        }}
        createAction={
          canCreate &&
          canViewContracts && {
            label: t('rent.receipts.new'),
            onPress: () => setIsPickingLease(true),
          }
        }
      />
      {isPickingLease && <LeasePickerSheet onClose={() => setIsPickingLease(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  activeFilters: { flexDirection: 'row', marginVertical: -spacing.xs },
});
