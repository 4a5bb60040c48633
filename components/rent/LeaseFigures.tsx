import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, Row, Text } from '@/components/ui';
import type { LeaseAccount } from '@/store/api';

const FIGURE_NAMES = ['paidAmount', 'overdueAmount', 'notYetDueAmount'] as const;

export function LeaseFigures({ account }: { account: LeaseAccount }) {
  const { t } = useTranslation();

  return (
    <Row style={styles.figures}>
      {FIGURE_NAMES.map((name) => (
        <View key={name} accessible style={styles.figure}>
          <Text variant="caption" color="muted">
            {t(`rent.figures.${name}`)}
          </Text>
          <AmountText
            amount={account[name]}
            color={name === 'overdueAmount' && Big(account[name]).gt(0) ? 'danger' : undefined}
            hideCurrency
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap' },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
