import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Chip, type Option } from '../Chip';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface ChoiceFieldProps<Input extends FieldValues, Output, Value> extends FieldProps<
  Input,
  Output
> {
  options: Option<Value>[];
  /** Runs after the user presses an option. */
  onSelect?: (value: Value) => void;
}

/** Chips for a few options. A field whose value is an array allows several. */
export function ChoiceField<Input extends FieldValues, Output, Value extends string | number>(
  props: ChoiceFieldProps<Input, Output, Value>,
) {
  const { value, onChange, frameProps } = useField<Value | Value[], Input, Output>(props);
  const selectedValues = Array.isArray(value) ? value : [value];

  function selectValue(optionValue: Value) {
    if (!Array.isArray(value)) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter((item) => item !== optionValue));
    else onChange([...value, optionValue]);
    props.onSelect?.(optionValue);
  }

  return (
    <FieldFrame {...frameProps}>
      <View aria-label={props.label} style={[styles.chips, props.isDisabled && styles.disabled]}>
        {props.options.map((option) => (
          <Chip
            key={option.value}
            role={Array.isArray(value) ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            isDisabled={props.isDisabled}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  disabled: { opacity: 0.6 },
});
