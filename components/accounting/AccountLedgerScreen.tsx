import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportFooter } from '@/components/reports/ExportFooter';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { ReportFilters } from '@/components/reports/ReportFilters';
import { usePeriod } from '@/components/reports/usePeriod';
import { PagedList, StackScreen, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { type AccountResponse, useGetAccountLedgerQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { AccountSheet } from './AccountSheet';
import { toAccountOption } from './labels';
import { LedgerRowItem } from './LedgerRowItem';
import { LedgerSummaryCard } from './LedgerSummaryCard';
import { useAccountActions } from './useAccountActions';

interface AccountLedgerScreenProps {
  account: AccountResponse;
  /** Narrows the ledger to the lines of one building. */
  buildingId?: string;
  buildingName?: string;
}

/** An account's ledger, which exports as its statement. */
export function AccountLedgerScreen({
  account,
  buildingId,
  buildingName,
}: AccountLedgerScreenProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const menuActions = useAccountActions(account, () => setIsEditing(true));
  const period = usePeriod();
  const filter = { ...period.range, buildingId };
  const rowsQuery = usePagedQuery('getAccountLedger', { id: account.id, ...filter });
  const totalsQuery = useGetAccountLedgerQuery({ id: account.id, limit: 1, ...filter });
  const ledger = totalsQuery.currentData;

  const caption = formatter.joinDetails(
    t('common.dateRange', { start: filter.dateFrom, end: filter.dateTo }),
    buildingName,
    account.isArchived && t('accounting.account.archivedStatus'),
    account.isControl && t('accounting.account.automaticOnly'),
  );

  return (
    <StackScreen
      title={toAccountOption(formatter, account).label}
      menuActions={menuActions}
      footer={
        <ExportFooter
          url="/reports/account-statement"
          params={{ accountId: account.id, ...filter }}
        />
      }
    >
      <ReportFilters>
        <PeriodChips period={period} />
      </ReportFilters>
      <PagedList
        query={{
          ...rowsQuery,
          error: rowsQuery.error ?? totalsQuery.error,
          refetch: () => Promise.all([rowsQuery.refetch(), totalsQuery.refetch()]),
        }}
        header={ledger && <LedgerSummaryCard ledger={ledger} caption={caption} />}
        getSectionKey={(row) => row.date}
        renderSectionHeader={(row) => (
          <Text variant="captionStrong" color="muted">
            {formatter.formatDate(row.date)}
          </Text>
        )}
        renderItem={(row) => <LedgerRowItem row={row} />}
        emptyState={{
          icon: 'book-outline',
          title: t('accounting.ledger.emptyTitle'),
          message: t('accounting.ledger.emptyMessage'),
        }}
      />
      {isEditing && (
        <AccountSheet
          account={account}
          onSaved={() => setIsEditing(false)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </StackScreen>
  );
}
