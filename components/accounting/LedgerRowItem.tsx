import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { LedgerRow } from '@/store/api';

import { BalanceText } from './BalanceText';
import { formatEntryNumber } from './labels';

export function LedgerRowItem({ row }: { row: LedgerRow }) {
  const { t } = useTranslation();
  const { formatIdentifier, formatName } = useFormatter();

  return (
    <Touchable onPress={() => router.push(`/journal-entries/${row.entryId}`)} style={styles.item}>
      <Row>
        <Text variant="label" numberOfLines={2} style={styles.fill}>
          {formatName(row.memo) || t('accounting.entry.noMemo')}
        </Text>
        <BalanceText balance={Big(row.debit).minus(row.credit).toFixed()} />
      </Row>
      <Row style={styles.details}>
        <Text variant="caption" color="muted" style={styles.fill}>
          {formatIdentifier(formatEntryNumber(row.entryNumber))}
        </Text>
        <Text variant="caption" color="muted">
          {t('accounting.ledger.balance')}
        </Text>
        <BalanceText balance={row.balance} variant="caption" color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { gap: spacing.xs },
  fill: { flex: 1 },
});
