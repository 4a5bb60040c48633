import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BalanceText } from '@/components/accounting/BalanceText';
import { Figure } from '@/components/accounting/Figure';
import { FigureGroup } from '@/components/accounting/FigureGroup';
import { formatAccountLabel } from '@/components/accounting/labels';
import {
  AmountText,
  Card,
  GroupedCell,
  type QueryResult,
  Row,
  ScrollList,
  StatusChip,
  Text,
  Touchable,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { TrialBalance } from '@/store/api';

import { openLedger } from './openLedger';

interface TrialBalanceViewProps {
  report: TrialBalance;
  query: QueryResult<TrialBalance>;
}

export function TrialBalanceView({ report, query }: TrialBalanceViewProps) {
  const { dateFrom, dateTo, rows, totals } = report;
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <ScrollList
      query={query}
      header={
        <Card>
          <Row>
            <Text variant="caption" color="muted" style={styles.fill}>
              {t('common.dateRange', { start: dateFrom, end: dateTo })}
            </Text>
            {totals.closingDebit === totals.closingCredit && (
              <StatusChip label={t('accounting.balanced')} tone="success" />
            )}
          </Row>
          <FigureGroup style={styles.totals}>
            <Figure label={t('reports.trialBalance.closingDebits')}>
              <AmountText amount={totals.closingDebit} />
            </Figure>
            <Figure label={t('reports.trialBalance.closingCredits')}>
              <AmountText amount={totals.closingCredit} />
            </Figure>
          </FigureGroup>
        </Card>
      }
      items={rows}
      renderItem={({ accountId, ...row }, index) => (
        <GroupedCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <Touchable
            disabled={!accountId}
            onPress={() => accountId && openLedger(accountId, { dateFrom, dateTo })}
            style={styles.row}
          >
            <Row style={styles.heading}>
              <Text variant="bodyStrong" style={styles.accountName}>
                {formatAccountLabel(formatter, row.code, row.name)}
              </Text>
              <BalanceText balance={row.closingBalance} />
            </Row>
            <FigureGroup>
              <Figure label={t('reports.trialBalance.opening')}>
                <BalanceText balance={row.openingBalance} variant="caption" />
              </Figure>
              <Figure label={t('accounting.debit')}>
                <AmountText amount={row.debit} variant="caption" hideCurrency />
              </Figure>
              <Figure label={t('accounting.credit')}>
                <AmountText amount={row.credit} variant="caption" hideCurrency />
              </Figure>
            </FigureGroup>
          </Touchable>
        </GroupedCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  totals: { columnGap: spacing.xl },
  heading: { flexWrap: 'wrap', rowGap: 0 },
  accountName: { flexGrow: 1, flexBasis: 120 },
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
