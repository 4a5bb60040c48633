import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps<Input extends FieldValues, Output> extends TextFieldProps<
  Input,
  Output
> {
  /** The unit inside the box. It defaults to the company's currency, and '' hides it. */
  unit?: string;
}

/** Holds the typed text. `createAmountSchema` converts it to a decimal string. */
export function AmountField<Input extends FieldValues, Output>({
  unit,
  ...props
}: AmountFieldProps<Input, Output>) {
  const { currencySymbol } = useFormatter();
  const unitText = unit ?? currencySymbol;

  return (
    <TextField
      content="identifier"
      inputMode="decimal"
      accessory={
        unitText !== '' && (
          <Text variant="label" color="muted" style={styles.unit}>
            {unitText}
          </Text>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { marginEnd: spacing.md },
});
