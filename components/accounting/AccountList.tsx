import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportFilters } from '@/components/reports/ReportFilters';
import {
  FilterChips,
  ListRow,
  type OptionalAction,
  PagedList,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { AccountResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { ACCOUNT_TYPE_STYLES, ACCOUNT_TYPES } from './accountTypes';
import { BalanceText } from './BalanceText';
import { getAccountName } from './labels';

interface AccountListProps {
  header?: ReactNode;
  createAction?: OptionalAction;
}

/** The chart of accounts with balances. A row opens the account's ledger. */
export function AccountList({ header, createAction }: AccountListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canView } = usePermission('accounting');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<AccountResponse['type'] | 'archived'>();
  const query = usePagedQuery('listAccounts', {
    search: search || undefined,
    type: filter === 'archived' ? undefined : filter,
    isArchived: filter === 'archived',
  });

  return (
    <>
      {canView && (
        <ReportFilters>
          <SearchField
            placeholder={t('accounting.account.searchPlaceholder')}
            onSearch={setSearch}
          />
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={[
              { value: undefined, label: t('common.all') },
              ...ACCOUNT_TYPES.map((value) => ({
                value,
                label: t(`accounting.account.groups.${value}`),
              })),
              { value: 'archived', label: t('accounting.account.archivedFilter') },
            ]}
          />
        </ReportFilters>
      )}
      <PagedList
        query={query}
        isFiltered={Boolean(search || filter)}
        header={header}
        getSectionKey={(account) => account.type}
        renderSectionHeader={({ type }) => (
          <SectionHeader title={t(`accounting.account.groups.${type}`)} />
        )}
        renderItem={(account) => (
          <ListRow
            {...ACCOUNT_TYPE_STYLES[account.type]}
            title={getAccountName(formatter, account)}
            subtitle={formatter.formatIdentifier(account.code)}
            trailing={<BalanceText balance={account.balance} />}
            onPress={() => router.push(`/accounts/${account.id}`)}
          />
        )}
        emptyState={{
          icon: 'book-outline',
          title: t('accounting.setup.emptyTitle'),
          message: t('accounting.setup.chartHint'),
        }}
        createAction={createAction}
      />
    </>
  );
}
