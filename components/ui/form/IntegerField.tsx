import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text. `createIntegerSchema` converts it to a number. */
export function IntegerField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return <TextField content="identifier" inputMode="numeric" selectTextOnFocus {...props} />;
}
