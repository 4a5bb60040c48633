import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/accounting/Figure';
import { AmountText, Card, KeyValueRow, RowGroup, Text } from '@/components/ui';
import { chartColors } from '@/lib/theme';
import type { BalanceSheet } from '@/store/api';

import { ComparisonBars } from './ComparisonBars';
import { NothingPostedState } from './NothingPostedState';
import { StatementSectionCard } from './StatementSectionCard';

export function BalanceSheetView({ report }: { report: BalanceSheet }) {
  const { dateTo, assets, liabilities, equity } = report;
  const { t } = useTranslation();
  const liabilitiesTitle = t('accounting.account.groups.liability');
  const equityTitle = t('accounting.account.groups.equity');
  const ledgerParams = { dateFrom: report.fiscalYearStart, dateTo };

  if ([assets, liabilities, equity].every(({ rows }) => rows.length === 0)) {
    return <NothingPostedState />;
  }
  return (
    <>
      <Card>
        <Figure label={t('reports.balanceSheet.totalAssets')}>
          <AmountText amount={assets.total} variant="title" />
        </Figure>

        <Text variant="caption" color="muted">
          {t('reports.asOf', { date: dateTo })}
        </Text>
        <ComparisonBars
          bars={[
            { label: liabilitiesTitle, amount: liabilities.total, color: chartColors.warning },
            { label: equityTitle, amount: equity.total, color: chartColors.primary },
          ]}
        />
      </Card>
      <StatementSectionCard
        title={t('accounting.account.groups.asset')}
        totalLabel={t('reports.balanceSheet.totalAssets')}
        section={assets}
        ledgerParams={ledgerParams}
      />
      <StatementSectionCard
        title={liabilitiesTitle}
        totalLabel={t('reports.balanceSheet.totalLiabilities')}
        section={liabilities}
        ledgerParams={ledgerParams}
      />
      <StatementSectionCard
        title={equityTitle}
        totalLabel={t('reports.balanceSheet.totalEquity')}
        section={equity}
        ledgerParams={ledgerParams}
      />
      <RowGroup>
        <KeyValueRow
          label={t('reports.balanceSheet.liabilitiesAndEquity')}
          value={<AmountText amount={report.totalLiabilitiesAndEquity} />}
        />
      </RowGroup>
    </>
  );
}
