import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BalanceText } from '@/components/accounting/BalanceText';
import { Figure } from '@/components/accounting/Figure';
import { FigureGroup } from '@/components/accounting/FigureGroup';
import { formatAccountLabel } from '@/components/accounting/labels';
import { AmountText, Card, Row, RowGroup, StatusChip, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { TrialBalance } from '@/store/api';

import { NothingPostedState } from './NothingPostedState';
import { openLedger } from './openLedger';

export function TrialBalanceView({ report }: { report: TrialBalance }) {
  const { dateFrom, dateTo, rows, totals } = report;
  const { t } = useTranslation();
  const formatter = useFormatter();

  if (rows.length === 0) return <NothingPostedState />;
  return (
    <>
      <Card>
        <Row>
          <Text variant="caption" color="muted" style={styles.fill}>
            {t('common.dateRange', { start: dateFrom, end: dateTo })}
          </Text>
          {totals.closingDebit === totals.closingCredit && (
            <StatusChip label={t('accounting.balanced')} tone="success" />
          )}
        </Row>
        <FigureGroup>
          <Figure label={t('reports.trialBalance.closingDebits')}>
            <AmountText amount={totals.closingDebit} />
          </Figure>
          <Figure label={t('reports.trialBalance.closingCredits')}>
            <AmountText amount={totals.closingCredit} />
          </Figure>
        </FigureGroup>
      </Card>
      <RowGroup>
        {rows.map(({ accountId, ...row }) => (
          <Touchable
            key={accountId ?? 'earlierYears'}
            disabled={!accountId}
            onPress={() => accountId && openLedger(accountId, { dateFrom, dateTo })}
            style={styles.row}
          >
            <Row>
              <Text variant="bodyStrong" style={styles.fill}>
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
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
