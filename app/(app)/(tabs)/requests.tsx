import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/requests/RequestCard';
import { REQUEST_STATUSES } from '@/components/requests/requestLabels';
import { useMaintenanceAccess } from '@/components/requests/useMaintenanceAccess';
import { TabScreen } from '@/components/shell/TabScreen';
import { FilterChips, PagedList, SearchField } from '@/components/ui';
import { usePagedQuery } from '@/store/api/paging';

export default function RequestListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const { canCreateRequest } = useMaintenanceAccess();
  const [search, setSearch] = useState('');
  const status = REQUEST_STATUSES.find((value) => value === params.status);
  const query = usePagedQuery('listRequests', { search: search || undefined, status });

  return (
    <TabScreen title={t('requests.title')}>
      <PagedList
        variant="cards"
        query={query}
        isFiltered={Boolean(search || status)}
        filters={
          <>
            <SearchField placeholder={t('requests.searchPlaceholder')} onSearch={setSearch} />
            <FilterChips
              value={status}
              onChange={(value) => router.setParams({ status: value })}
              options={[
                { value: undefined, label: t('common.all') },
                ...REQUEST_STATUSES.map((value) => ({
                  value,
                  label: t(`requests.statuses.${value}`),
                })),
              ]}
            />
          </>
        }
        renderItem={(request) => <RequestCard request={request} />}
        emptyState={{
          icon: 'construct-outline',
          title: t('requests.empty.title'),
          message: t('requests.empty.message'),
        }}
        createAction={
          canCreateRequest && {
            label: t('requests.new'),
            onPress: () => router.push('/requests/new'),
          }
        }
      />
    </TabScreen>
  );
}
