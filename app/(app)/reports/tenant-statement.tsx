import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PagedReportScreen } from '@/components/rentReports/PagedReportScreen';
import { StatementLineRow } from '@/components/rentReports/StatementLineRow';
import { StatementSubjectPicker } from '@/components/rentReports/StatementSubjectPicker';
import { StatementSummary } from '@/components/rentReports/StatementSummary';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { usePeriod } from '@/components/reports/usePeriod';
import { EmptyState, NoAccessScreen, ScrollContent, StackScreen } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import { useGetTenantStatementQuery } from '@/store/api';

/** Takes a `contractId` for one lease, or a `partyId` for all leases of a tenant. */
export default function TenantStatementScreen() {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const { contractId, partyId } = useLocalSearchParams<{ contractId?: string; partyId?: string }>();
  const { canView } = usePermission('payments');
  const period = usePeriod('all');
  const params = { contractId, partyId, ...period.range };
  const query = useGetTenantStatementQuery(contractId || partyId ? params : skipToken);
  const statement = query.data;
  const title = t('rentReports.statement.title');

  const subjectPicker = (
    <StatementSubjectPicker
      text={joinDetails(
        statement?.tenantName,
        statement?.buildingName,
        statement?.unitCode && formatIdentifier(statement.unitCode),
      )}
      onSelect={(subject) => router.setParams({ ...subject })}
    />
  );

  if (!contractId && !partyId) {
    if (!canView) return <NoAccessScreen title={title} />;
    return (
      <StackScreen title={title}>
        <ScrollContent>
          {subjectPicker}
          <EmptyState
            icon="person-outline"
            title={t('rentReports.statement.chooseTitle')}
            message={t('rentReports.statement.chooseMessage')}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <PagedReportScreen
      title={title}
      url="/reports/tenant-statement"
      params={params}
      filters={
        <>
          {subjectPicker}
          <PeriodChips period={period} hasAllDates />
        </>
      }
      totalsQuery={query}
      renderTotals={(totals) => <StatementSummary statement={totals} />}
      hasTotalsWithoutRows
      query={{
        ...query,
        currentData: query.currentData?.rows,
        isFetchingNextPage: false,
        hasNextPage: false,
        fetchNextPage: () => {},
      }}
      renderItem={(line) => <StatementLineRow line={line} showsContract={!contractId} />}
      emptyState={{
        icon: 'receipt-outline',
        title: t('rentReports.statement.emptyTitle'),
        message: t('rentReports.statement.emptyMessage'),
      }}
    />
  );
}
