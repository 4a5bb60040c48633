import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractCard } from '@/components/contracts/ContractCard';
import { CONTRACT_STATUSES, type ContractStatus } from '@/components/contracts/ContractStatusChip';
import { ListMenu } from '@/components/imports/ListMenu';
import { useImportAction } from '@/components/imports/useImportAction';
import { TabScreen } from '@/components/shell/TabScreen';
import { FilterChips, PagedList, SearchField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { usePagedQuery } from '@/store/api/paging';

export default function ContractListScreen() {
  const { t } = useTranslation();
  const { canView, canCreate } = usePermission('contracts');
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ContractStatus>();
  const filter = { search: search || undefined, status };
  const query = usePagedQuery('listContracts', filter);
  const importAction = useImportAction('contracts');

  return (
    <TabScreen
      title={t('contracts.title')}
      hasAccess={canView}
      headerActions={<ListMenu title={t('contracts.title')} kind="contracts" filter={filter} />}
    >
      <PagedList
        variant="cards"
        query={query}
        isFiltered={Boolean(search || status)}
        filters={
          <>
            <SearchField placeholder={t('contracts.searchPlaceholder')} onSearch={setSearch} />
            <FilterChips
              value={status}
              onChange={setStatus}
              options={[
                { value: undefined, label: t('common.all') },
                ...CONTRACT_STATUSES.map((value) => ({
                  value,
                  label: t(`contracts.statuses.${value}`),
                })),
              ]}
            />
          </>
        }
        renderItem={(contract) => <ContractCard contract={contract} />}
        emptyState={{
          icon: 'document-text-outline',
          title: t('contracts.empty.title'),
          message: t('contracts.empty.message'),
          secondaryAction: importAction,
        }}
        createAction={
          canCreate && { label: t('contracts.new'), onPress: () => router.push('/contracts/new') }
        }
      />
    </TabScreen>
  );
}
