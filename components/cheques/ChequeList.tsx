import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/components/imports/useImportAction';
import { type EmptyStateProps, Notice, PagedList } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useGetChequeTotalsQuery, useListChequesQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { ChequeFilterBar } from './ChequeFilterBar';
import { ChequeRow } from './ChequeRow';
import { DueGroupHeader } from './DueGroupHeader';
import { type ChequeFilter, getListOrder, toFilterArgs } from './useChequeFilter';

interface ChequeListProps {
  filter: ChequeFilter;
  onFilterChange: (changes: Partial<ChequeFilter>) => void;
  search: string;
  onSearch: (search: string) => void;
}

export function ChequeList({ filter, onFilterChange, search, onSearch }: ChequeListProps) {
  const { direction, status, ...optionalFilters } = filter;
  const { t } = useTranslation();
  const { canCreate, canEdit } = usePermission('cheques');
  const args = { ...toFilterArgs(filter), search: search || undefined };
  const isFiltered = status !== 'open' || [search, ...Object.values(optionalFilters)].some(Boolean);

  const query = usePagedQuery('listCheques', { ...args, order: getListOrder(filter) });
  const totalsQuery = useGetChequeTotalsQuery(args);
  const offersDeposit = canEdit && direction === 'in' && !isFiltered;
  const toDepositQuery = useGetChequeTotalsQuery(
    offersDeposit ? { state: 'to_deposit' } : skipToken,
  );
  const toDepositCount = offersDeposit ? (toDepositQuery.currentData?.chequeCount ?? 0) : 0;
  const { currentData: anyCheques } = useListChequesQuery(
    query.currentData?.length === 0 && !isFiltered ? { direction, limit: 1 } : skipToken,
  );

  const importAction = useImportAction('cheques');

  const emptyState: EmptyStateProps = anyCheques?.items.length
    ? {
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('cheques.noneOpen.title'),
        message: t('cheques.noneOpen.message'),
        secondaryAction: {
          label: t('cheques.noneOpen.action'),
          isAvailableOffline: true,
          onPress: () => onFilterChange({ status: 'all' }),
        },
      }
    : {
        icon: 'wallet-outline',
        title: t(`cheques.empty.${direction}.title`),
        message: t(`cheques.empty.${direction}.message`),
        secondaryAction: importAction,
      };

  function refetchAll() {
    if (offersDeposit) void toDepositQuery.refetch();
    void totalsQuery.refetch();
    return query.refetch();
  }

  return (
    <PagedList
      query={{ ...query, refetch: refetchAll }}
      isFiltered={isFiltered}
      filters={<ChequeFilterBar filter={filter} onChange={onFilterChange} onSearch={onSearch} />}
      header={
        toDepositCount > 0 && (
          <Notice
            icon="wallet"
            message={t('cheques.toDeposit', { count: toDepositCount })}
            action={{
              label: t('cheques.transitions.deposit.action'),
              onPress: () => router.push('/cheques/deposit'),
            }}
          />
        )
      }
      getSectionKey={(cheque) => cheque.dueGroup}
      renderSectionHeader={({ dueGroup }) => (
        <DueGroupHeader dueGroup={dueGroup} totals={totalsQuery.currentData} />
      )}
      renderItem={(cheque) => <ChequeRow cheque={cheque} />}
      emptyState={emptyState}
      createAction={
        canCreate && {
          label: t('cheques.new'),
          onPress: () => {
            const { contractId } = filter;
            router.push({ pathname: '/cheques/new', params: { direction, contractId } });
          },
        }
      }
    />
  );
}
