import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDeviceServices } from '@/lib/device';
import { useFormatter } from '@/lib/format';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

const DEFAULT_TIME = '09:00';

/** Holds an `HH:mm` string, or '' while empty. */
export function TimeField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { value, onChange, hasError, frameProps } = useField<string, Input, Output>(props);
  const { DateTimePicker } = useDeviceServices();
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={props.label}
        text={value && formatTime(value)}
        icon="time-outline"
        hasError={hasError}
        isDisabled={props.isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={props.isOptional ? () => onChange('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          initialValue={value || DEFAULT_TIME}
          onCancel={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </FieldFrame>
  );
}
