import Big from 'big.js';
import { StyleSheet, View } from 'react-native';

import { AmountText, ProgressBar, Row, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

interface ComparisonBarsProps {
  bars: { label: string; amount: string; color: string }[];
}

/** Amounts as bars on the scale of the largest. */
export function ComparisonBars({ bars }: ComparisonBarsProps) {
  const largest = bars.reduce((max, { amount }) => (max.gt(amount) ? max : Big(amount)), Big(0));

  return bars.map(({ label, amount, color }) => (
    <View key={label} style={styles.bar}>
      <Row>
        <Text variant="caption" color="muted" style={styles.label}>
          {label}
        </Text>
        <AmountText amount={amount} variant="label" hideCurrency />
      </Row>
      <ProgressBar
        label={label}
        segments={[{ fraction: largest.gt(0) ? Big(amount).div(largest).toNumber() : 0, color }]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  label: { flexShrink: 1 },
});
