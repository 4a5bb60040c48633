import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsOfChips } from '@/components/reports/AsOfChips';
import { BalanceSheetView } from '@/components/reports/BalanceSheetView';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useGetBalanceSheetQuery } from '@/store/api';

export default function BalanceSheetScreen() {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const [dateTo, setDateTo] = useState(today);
  const query = useGetBalanceSheetQuery({ dateTo });

  return (
    <ReportScreen
      title={t('reports.balanceSheet.title')}
      query={query}
      url="/reports/balance-sheet"
      params={{ dateTo }}
      filters={<AsOfChips date={dateTo} onChange={setDateTo} />}
      isEmpty={({ assets, liabilities, equity }) =>
        [assets, liabilities, equity].every(({ rows }) => rows.length === 0)
      }
    >
      {(report) => <BalanceSheetView report={report} query={query} />}
    </ReportScreen>
  );
}
