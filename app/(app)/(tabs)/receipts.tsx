import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeasePickerSheet } from '@/components/rent/LeasePickerSheet';
import { LeaseReceiptRow } from '@/components/rent/LeaseReceiptRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { PagedList, SearchField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { usePagedQuery } from '@/store/api/paging';

export default function ReceiptListScreen() {
  const { t } = useTranslation();
  const { canCreate } = usePermission('payments');
  const canViewContracts = usePermission('contracts').canView;
  const [search, setSearch] = useState('');
  const [isPickingLease, setIsPickingLease] = useState(false);
  const query = usePagedQuery('listReceipts', { search: search || undefined });

  return (
    <TabScreen title={t('rent.receipts.title')}>
      <PagedList
        query={query}
        isFiltered={Boolean(search)}
        filters={
          <SearchField placeholder={t('rent.receipts.searchPlaceholder')} onSearch={setSearch} />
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
