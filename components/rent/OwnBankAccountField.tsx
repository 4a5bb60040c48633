import type { FieldValues } from 'react-hook-form';

import { useBankAccountSource } from '@/components/bankAccounts/useBankAccountSource';
import { type FieldProps, RecordPickerField } from '@/components/ui';

/** An optional choice among the company's own bank accounts. */
export function OwnBankAccountField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) {
  return <RecordPickerField source={useBankAccountSource()} isOptional {...props} />;
}
