import { Text as NativeText, StyleSheet } from 'react-native';

import { type AmountOptions, useFormatter } from '@/lib/format';
import { fontFamilies, typography } from '@/lib/theme';

import { Text, type TextProps } from './Text';

const FRACTION_SCALE = 0.8;

interface AmountTextProps extends AmountOptions, Pick<TextProps, 'variant' | 'color' | 'style'> {
  /** A decimal string in the company's currency. */
  amount: string;
}

/** An amount with a smaller fraction, so that three decimals are not read as thousands. */
export function AmountText({
  amount,
  hideCurrency,
  variant = 'bodyStrong',
  style,
  ...textProps
}: AmountTextProps) {
  const { leading, fraction, trailing } = useFormatter().splitAmount(amount, { hideCurrency });
  const fractionSize = Math.round(typography[variant].fontSize * FRACTION_SCALE);

  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      testID="amount"
      {...textProps}
      style={[styles.amount, style]}
    >
      {leading}
      <NativeText style={[styles.fraction, { fontSize: fractionSize }]}>{fraction}</NativeText>
      {trailing}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The font shrinks only in a bounded width, which a row gives only to a child that can shrink.
  amount: { flexShrink: 1 },
  fraction: { fontFamily: fontFamilies.regular },
});
