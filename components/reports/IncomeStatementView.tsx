import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/accounting/Figure';
import { AmountText, Card, type QueryResult, Text } from '@/components/ui';
import { chartColors } from '@/lib/theme';
import type { RecordOption } from '@/lib/validation';
import type { IncomeStatement } from '@/store/api';

import { ComparisonBars } from './ComparisonBars';
import { StatementList } from './StatementList';

interface IncomeStatementViewProps {
  report: IncomeStatement;
  query: QueryResult<IncomeStatement>;
  building: RecordOption | null;
}

export function IncomeStatementView({ report, query, building }: IncomeStatementViewProps) {
  const { dateFrom, dateTo, income, expenses, netIncome } = report;
  const { t } = useTranslation();
  const isLoss = netIncome.startsWith('-');
  const incomeTitle = t('accounting.account.groups.income');
  const expensesTitle = t('accounting.account.groups.expense');
  const ledgerParams = {
    dateFrom,
    dateTo,
    ...(building && { buildingId: building.id, buildingName: building.label }),
  };

  return (
    <StatementList
      query={query}
      ledgerParams={ledgerParams}
      header={
        <Card>
          <Figure label={t(`reports.incomeStatement.${isLoss ? 'netLoss' : 'netProfit'}`)}>
            <AmountText
              amount={Big(netIncome).abs().toFixed()}
              variant="title"
              color={isLoss ? 'danger' : 'success'}
            />
          </Figure>

          <Text variant="caption" color="muted">
            {t('common.dateRange', { start: dateFrom, end: dateTo })}
          </Text>
          <ComparisonBars
            bars={[
              { label: incomeTitle, amount: income.total, color: chartColors.primary },
              { label: expensesTitle, amount: expenses.total, color: chartColors.warning },
            ]}
          />
        </Card>
      }
      sections={[
        { ...income, title: incomeTitle, totalLabel: t('reports.incomeStatement.totalIncome') },
        {
          ...expenses,
          title: expensesTitle,
          totalLabel: t('reports.incomeStatement.totalExpenses'),
        },
      ]}
    />
  );
}
