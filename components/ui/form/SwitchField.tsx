import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function SwitchField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { value, onChange, frameProps } = useField<boolean, Input, Output>(props);
  return (
    <FieldFrame {...frameProps} label={undefined} hint={undefined}>
      <SwitchRow
        label={props.label}
        hint={props.hint}
        value={value}
        onChange={onChange}
        isDisabled={props.isDisabled}
      />
    </FieldFrame>
  );
}
