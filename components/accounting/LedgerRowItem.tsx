import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { LedgerRow } from '@/store/api';

import { BalanceText } from './BalanceText';
import { formatEntryNumber } from './labels';

export function LedgerRowItem({ row }: { row: LedgerRow }) {
  const { t } = useTranslation();
  const { formatIdentifier, formatName } = useFormatter();

  return (
    <ListRow
      title={formatName(row.memo) || t('accounting.entry.noMemo')}
      subtitle={formatIdentifier(formatEntryNumber(row.entryNumber))}
      trailing={
        <>
          <BalanceText balance={Big(row.debit).minus(row.credit).toFixed()} />
          <Row style={styles.balance}>
            <Text variant="caption" color="muted">
              {t('accounting.ledger.balance')}
            </Text>
            <BalanceText balance={row.balance} variant="caption" color="muted" />
          </Row>
        </>
      }
      onPress={() => router.push(`/journal-entries/${row.entryId}`)}
    />
  );
}

const styles = StyleSheet.create({
  balance: { gap: spacing.xs },
});
