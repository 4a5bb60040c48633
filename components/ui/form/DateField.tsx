import type { FieldValues } from 'react-hook-form';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';

import { type DateOptions, DateTimeField } from './DateTimeField';
import type { FieldProps } from './useField';

/** Holds a `YYYY-MM-DD` string, or '' while empty. */
export function DateField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & DateOptions,
) {
  const { formatDate } = useFormatter();
  const { today } = useActiveCompany();
  return <DateTimeField {...props} mode="date" defaultValue={today} formatValue={formatDate} />;
}
