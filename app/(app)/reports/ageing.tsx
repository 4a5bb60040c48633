import { useTranslation } from 'react-i18next';

import { AgeingBuckets } from '@/components/rentReports/AgeingBuckets';
import { AgeingCard } from '@/components/rentReports/AgeingCard';
import { PagedReportScreen } from '@/components/rentReports/PagedReportScreen';
import { TotalCard } from '@/components/rentReports/TotalCard';
import { usePortfolioFilter } from '@/components/rentReports/usePortfolioFilter';
import { useGetAgeingTotalsQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

export default function AgeingScreen() {
  const { t } = useTranslation();
  const { filters, params } = usePortfolioFilter();
  const query = usePagedQuery('getAgeing', params);
  const totalsQuery = useGetAgeingTotalsQuery(params);

  return (
    <PagedReportScreen
      title={t('rentReports.ageing.title')}
      url="/reports/ageing"
      params={params}
      filters={filters}
      totalsQuery={totalsQuery}
      renderTotals={(totals) => (
        <TotalCard
          label={t('rentReports.ageing.total')}
          amount={totals.amount}
          caption={t('rentReports.ageing.leaseCount', { count: totals.leaseCount })}
        >
          <AgeingBuckets amounts={totals} />
        </TotalCard>
      )}
      variant="cards"
      query={query}
      renderItem={(lease) => <AgeingCard lease={lease} />}
      emptyState={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('rentReports.ageing.emptyTitle'),
        message: t('rentReports.ageing.emptyMessage'),
      }}
    />
  );
}
