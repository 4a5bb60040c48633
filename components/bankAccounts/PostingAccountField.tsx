import type { FieldValues } from 'react-hook-form';

import { type FieldProps, RecordPickerField, type RecordSource } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';

/** An optional ledger account. It renders nothing for a user who cannot view the accounts. */
export function PostingAccountField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) {
  const { formatIdentifier, getLocalizedName, joinDetails } = useFormatter();
  const { canView } = usePermission('accounting');
  const source: RecordSource<'listAccounts'> = {
    endpointName: 'listAccounts',
    args: { isControl: false, isArchived: false },
    icon: 'book-outline',
    toOption: ({ id, code, name, nameAr }) => ({
      id,
      label: joinDetails(formatIdentifier(code), getLocalizedName({ nameEn: name, nameAr })),
    }),
  };
  return canView && <RecordPickerField source={source} isOptional {...props} />;
}
