import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useDeviceServices } from '@/lib/device';
import { useFormatter } from '@/lib/format';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  minimumDate?: string;
  maximumDate?: string;
  /** Runs after the user picks a date. */
  onSelect?: (date: string, previousDate: string) => void;
}

/** Holds a `YYYY-MM-DD` string, or '' while empty. */
export function DateField<Input extends FieldValues, Output>(props: DateFieldProps<Input, Output>) {
  const { value, onChange, hasError, frameProps } = useField<string, Input, Output>(props);
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatter();
  const { today } = useActiveCompany();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={props.label}
        text={value && formatDate(value)}
        icon="calendar-outline"
        hasError={hasError}
        isDisabled={props.isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={props.isOptional ? () => onChange('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          initialValue={value || today}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
            props.onSelect?.(date, value);
          }}
        />
      )}
    </FieldFrame>
  );
}
