import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingFilter } from '@/components/reports/BuildingFilter';
import { IncomeStatementView } from '@/components/reports/IncomeStatementView';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { usePeriod } from '@/components/reports/usePeriod';
import type { RecordOption } from '@/lib/validation';
import { useGetIncomeStatementQuery } from '@/store/api';

export default function IncomeStatementScreen() {
  const { t } = useTranslation();
  const period = usePeriod();
  const [building, setBuilding] = useState<RecordOption | null>(null);
  const params = { ...period.range, buildingId: building?.id };
  const query = useGetIncomeStatementQuery(params);

  return (
    <ReportScreen
      title={t('reports.incomeStatement.title')}
      query={query}
      url="/reports/income-statement"
      params={params}
      filters={
        <>
          <PeriodChips period={period} />
          <BuildingFilter building={building} onChange={setBuilding} />
        </>
      }
      isEmpty={({ income, expenses }) => income.rows.length + expenses.rows.length === 0}
    >
      {(report) => <IncomeStatementView report={report} query={query} building={building} />}
    </ReportScreen>
  );
}
