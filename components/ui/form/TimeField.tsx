import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/lib/format';

import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './useField';

const DEFAULT_TIME = '09:00';

/** Holds an `HH:mm` string, or '' while empty. */
export function TimeField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { formatTime } = useFormatter();
  return (
    <DateTimeField {...props} mode="time" defaultValue={DEFAULT_TIME} formatValue={formatTime} />
  );
}
