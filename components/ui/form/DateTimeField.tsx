import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDeviceServices } from '@/lib/device';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

export interface DateOptions {
  minimumDate?: string;
  maximumDate?: string;
  /** Runs after the user picks a value. */
  onSelect?: (value: string, previousValue: string) => void;
}

interface DateTimeFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output>, DateOptions {
  mode: 'date' | 'time';
  /** The value that the picker opens on while the field is empty. */
  defaultValue: string;
  formatValue: (value: string) => string;
}

/** The field behind `DateField` and `TimeField`. It opens the platform's picker. */
export function DateTimeField<Input extends FieldValues, Output>(
  props: DateTimeFieldProps<Input, Output>,
) {
  const { value, onChange, hasError, frameProps } = useField<string, Input, Output>(props);
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={props.label}
        text={value && props.formatValue(value)}
        icon={props.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasError={hasError}
        isDisabled={props.isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={props.isOptional ? () => onChange('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={props.mode}
          initialValue={value || props.defaultValue}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
            props.onSelect?.(selectedValue, value);
          }}
        />
      )}
    </FieldFrame>
  );
}
