import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { preventSerialNumberBreaks } from '@/lib/format/serialNumber';
import { spacing } from '@/lib/theme';
import type { LedgerRow } from '@/store/api';

import { BalanceText } from './BalanceText';
import { formatEntryNumber } from './labels';

export function LedgerRowItem({ row }: { row: LedgerRow }) {
  const { t } = useTranslation();
  const { formatIdentifier, formatName } = useFormatter();

  return (
    <Touchable onPress={() => router.push(`/journal-entries/${row.entryId}`)} style={styles.item}>
      <Row style={styles.row}>
        <Text variant="label" numberOfLines={4} style={styles.memo}>
          {formatName(preventSerialNumberBreaks(row.memo)) || t('accounting.entry.noMemo')}
        </Text>
        <BalanceText balance={Big(row.debit).minus(row.credit).toFixed()} />
      </Row>
      <Row style={styles.row}>
        <Text variant="caption" color="muted" style={styles.number}>
          {formatIdentifier(formatEntryNumber(row.entryNumber))}
        </Text>
        <Row style={styles.balance}>
          <Text variant="caption" color="muted">
            {t('accounting.ledger.balance')}
          </Text>
          <BalanceText balance={row.balance} variant="caption" color="muted" />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // An amount that would leave the text less than its basis moves below it.
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 2 },
  memo: { flexGrow: 1, flexBasis: 150, maxWidth: '100%' },
  number: { flexGrow: 1 },
  balance: { alignItems: 'baseline', gap: spacing.xs, maxWidth: '100%' },
});
