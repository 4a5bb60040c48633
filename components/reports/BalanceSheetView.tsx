import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/accounting/Figure';
import { AmountText, Card, KeyValueRow, type QueryResult, RowGroup, Text } from '@/components/ui';
import { chartColors } from '@/lib/theme';
import type { BalanceSheet } from '@/store/api';

import { ComparisonBars } from './ComparisonBars';
import { StatementList } from './StatementList';

interface BalanceSheetViewProps {
  report: BalanceSheet;
  query: QueryResult<BalanceSheet>;
}

export function BalanceSheetView({ report, query }: BalanceSheetViewProps) {
  const { dateTo, assets, liabilities, equity } = report;
  const { t } = useTranslation();
  const liabilitiesTitle = t('accounting.account.groups.liability');
  const equityTitle = t('accounting.account.groups.equity');
  const ledgerParams = { dateFrom: report.fiscalYearStart, dateTo };

  return (
    <StatementList
      query={query}
      ledgerParams={ledgerParams}
      header={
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
      }
      sections={[
        {
          ...assets,
          title: t('accounting.account.groups.asset'),
          totalLabel: t('reports.balanceSheet.totalAssets'),
        },
        {
          ...liabilities,
          title: liabilitiesTitle,
          totalLabel: t('reports.balanceSheet.totalLiabilities'),
        },
        { ...equity, title: equityTitle, totalLabel: t('reports.balanceSheet.totalEquity') },
      ]}
      footer={
        <RowGroup>
          <KeyValueRow
            label={t('reports.balanceSheet.liabilitiesAndEquity')}
            value={<AmountText amount={report.totalLiabilitiesAndEquity} />}
          />
        </RowGroup>
      }
    />
  );
}
