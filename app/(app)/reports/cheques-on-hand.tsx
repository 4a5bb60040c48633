import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChequeRow } from '@/components/cheques/ChequeRow';
import { CHEQUE_DIRECTIONS, type ChequeDirection } from '@/components/cheques/chequeRules';
import { DueGroupHeader } from '@/components/cheques/DueGroupHeader';
import { PagedReportScreen } from '@/components/rentReports/PagedReportScreen';
import { TotalCard } from '@/components/rentReports/TotalCard';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { usePeriod } from '@/components/reports/usePeriod';
import { SegmentedTabs } from '@/components/ui';
import { useGetChequeTotalsQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

export default function ChequesOnHandScreen() {
  const { t } = useTranslation();
  const period = usePeriod('all');
  const [direction, setDirection] = useState<ChequeDirection>('in');
  const params = { direction, ...period.range };
  const query = usePagedQuery('getChequesOnHand', params);
  const totalsQuery = useGetChequeTotalsQuery({
    direction,
    status: 'pending',
    dueFrom: params.dateFrom,
    dueTo: params.dateTo,
  });

  return (
    <PagedReportScreen
      title={t('rentReports.chequesOnHand.title')}
      url="/reports/cheques-on-hand"
      params={params}
      filters={
        <>
          <SegmentedTabs
            value={direction}
            onChange={setDirection}
            options={CHEQUE_DIRECTIONS.map((value) => ({
              value,
              label: t(`cheques.tabs.${value}`),
            }))}
          />
          <PeriodChips period={period} hasAllDates />
        </>
      }
      totalsQuery={totalsQuery}
      renderTotals={({ amount, chequeCount }) => (
        <TotalCard
          label={t(`rentReports.chequesOnHand.total.${direction}`)}
          amount={amount}
          caption={t('cheques.count', { count: chequeCount })}
        />
      )}
      query={query}
      getSectionKey={(cheque) => cheque.dueGroup}
      renderSectionHeader={({ dueGroup }) => (
        <DueGroupHeader dueGroup={dueGroup} totals={totalsQuery.currentData} />
      )}
      renderItem={(cheque) => <ChequeRow cheque={cheque} />}
      emptyState={{
        icon: 'wallet-outline',
        title: t('rentReports.chequesOnHand.emptyTitle'),
        message: t('rentReports.chequesOnHand.emptyMessage'),
      }}
    />
  );
}
