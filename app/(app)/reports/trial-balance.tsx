import { useTranslation } from 'react-i18next';

import { PeriodChips } from '@/components/reports/PeriodChips';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { TrialBalanceView } from '@/components/reports/TrialBalanceView';
import { usePeriod } from '@/components/reports/usePeriod';
import { useGetTrialBalanceQuery } from '@/store/api';

export default function TrialBalanceScreen() {
  const { t } = useTranslation();
  const period = usePeriod();
  const query = useGetTrialBalanceQuery(period.range);

  return (
    <ReportScreen
      title={t('reports.trialBalance.title')}
      query={query}
      url="/reports/trial-balance"
      params={period.range}
      filters={<PeriodChips period={period} />}
      isEmpty={({ rows }) => rows.length === 0}
    >
      {(report) => <TrialBalanceView report={report} query={query} />}
    </ReportScreen>
  );
}
