import { useTranslation } from 'react-i18next';

import { PagedReportScreen } from '@/components/rentReports/PagedReportScreen';
import { RentRollUnitRow } from '@/components/rentReports/RentRollUnitRow';
import { TotalCard } from '@/components/rentReports/TotalCard';
import { usePortfolioFilter } from '@/components/rentReports/usePortfolioFilter';
import { ProgressBar, Text } from '@/components/ui';
import { chartColors } from '@/lib/theme';
import { type RentRollTotals, useGetRentRollTotalsQuery } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

export default function RentRollScreen() {
  const { t } = useTranslation();
  const { filters, params } = usePortfolioFilter();
  const query = usePagedQuery('getRentRoll', params);
  const totalsQuery = useGetRentRollTotalsQuery(params);

  function renderTotals({ monthlyRent, unitCount, leasedUnitCount }: RentRollTotals) {
    const caption = t('rentReports.rentRoll.occupancy', { leasedUnitCount, unitCount });
    const fraction = leasedUnitCount / Math.max(unitCount, 1);
    return (
      <TotalCard label={t('rentReports.rentRoll.total')} amount={monthlyRent} caption={caption}>
        <ProgressBar label={caption} segments={[{ fraction, color: chartColors.primary }]} />
      </TotalCard>
    );
  }

  return (
    <PagedReportScreen
      title={t('rentReports.rentRoll.title')}
      url="/reports/rent-roll"
      params={params}
      filters={filters}
      totalsQuery={totalsQuery}
      renderTotals={renderTotals}
      query={query}
      getSectionKey={(unit) => unit.buildingId}
      renderSectionHeader={(unit) => (
        <Text variant="captionStrong" color="muted" role="heading">
          {unit.buildingName}
        </Text>
      )}
      renderItem={(unit) => <RentRollUnitRow unit={unit} />}
      emptyState={{
        icon: 'business-outline',
        title: t('rentReports.rentRoll.emptyTitle'),
        message: t('rentReports.rentRoll.emptyMessage'),
      }}
    />
  );
}
