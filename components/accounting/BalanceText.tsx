import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, Text } from '@/components/ui';
import { type ForegroundColor, spacing, type TextVariant } from '@/lib/theme';

interface BalanceTextProps {
  /** A decimal string. Debit is positive. */
  balance: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  hasCurrency?: boolean;
}

/** An amount with its side, as accountants write it in place of a sign. */
export function BalanceText({ balance, variant, color, hasCurrency }: BalanceTextProps) {
  const { t } = useTranslation();
  const value = Big(balance);

  return (
    <View style={styles.row}>
      <AmountText
        amount={value.abs().toFixed()}
        hideCurrency={!hasCurrency}
        variant={variant}
        color={value.eq(0) ? 'muted' : color}
        style={styles.amount}
      />
      {!value.eq(0) && (
        <Text variant="caption" color="muted">
          {t(value.gt(0) ? 'accounting.sides.debit' : 'accounting.sides.credit')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    flexShrink: 1,
    maxWidth: '100%',
  },
  amount: { flexShrink: 1 },
});
