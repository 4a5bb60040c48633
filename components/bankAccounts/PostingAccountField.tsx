import type { FieldValues } from 'react-hook-form';

import { useAccountSource } from '@/components/accounting/useAccountSource';
import { type FieldProps, RecordPickerField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

/** An optional ledger account. It renders nothing for a user who cannot view the accounts. */
export function PostingAccountField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) {
  const source = useAccountSource();
  const { canView } = usePermission('accounting');
  return canView && <RecordPickerField source={source} isOptional {...props} />;
}
