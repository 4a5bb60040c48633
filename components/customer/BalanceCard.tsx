import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, ListRow, Row, RowGroup, StatusChip, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { CustomerLease } from '@/store/api';

const STATE_TONES = { overdue: 'danger', dueToday: 'warning', paidUp: 'success' } as const;

function getBalanceState({ balance, overdueAmount }: CustomerLease): keyof typeof STATE_TONES {
  if (Big(overdueAmount).gt(0)) return 'overdue';
  return Big(balance).gt(0) ? 'dueToday' : 'paidUp';
}

export function BalanceCard({ lease }: { lease: CustomerLease }) {
  const { nextPaymentDate, nextPaymentAmount } = lease;
  const { t } = useTranslation();
  const balance = Big(lease.balance);
  const state = getBalanceState(lease);

  return (
    <RowGroup>
      <Row style={styles.balance}>
        <View style={styles.amount}>
          <Text variant="caption" color="muted">
            {t(balance.lt(0) ? 'customer.credit' : 'customer.balanceDue')}
          </Text>
          <AmountText
            amount={balance.abs().toFixed()}
            variant="title"
            color={state === 'overdue' ? 'danger' : 'text'}
          />
        </View>
        <StatusChip label={t(`customer.${state}`)} tone={STATE_TONES[state]} />
      </Row>
      {!!nextPaymentDate && !!nextPaymentAmount && (
        <ListRow
          icon="wallet-outline"
          title={t('customer.nextPayment')}
          subtitle={t('customer.dueOn', { date: nextPaymentDate })}
          trailing={<AmountText amount={nextPaymentAmount} />}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  balance: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  amount: { flex: 1 },
});
