import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaseOverview } from '@/components/customer/LeaseOverview';
import { TabScreen } from '@/components/shell/TabScreen';
import { EmptyState, getVisibleData, QueryContent, ScrollContent } from '@/components/ui';
import { usePagedQuery } from '@/store/api/paging';

const MAX_LEASE_COUNT = 200;

export default function MyUnitScreen() {
  const { t } = useTranslation();
  const [leaseId, setLeaseId] = useState<string>();
  const query = usePagedQuery('listCustomerLeases', { limit: MAX_LEASE_COUNT });
  const leases = getVisibleData(query);
  const lease = leases?.find(({ id }) => id === leaseId) ?? leases?.[0];

  return (
    <TabScreen title={t('customer.title')}>
      {lease ? (
        <LeaseOverview lease={lease} leaseQuery={query} onSelectLease={setLeaseId} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="key-outline"
                title={t('customer.empty.title')}
                message={t('customer.empty.message')}
              />
            )}
          </QueryContent>
        </ScrollContent>
      )}
    </TabScreen>
  );
}
