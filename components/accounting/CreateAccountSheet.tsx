import type { CreateRecordSheetProps } from '@/components/ui';
import { useFormatter } from '@/lib/format';

import { AccountSheet } from './AccountSheet';
import { toAccountOption } from './labels';

/** Creates an account from inside a picker. */
export function CreateAccountSheet({ initialText, onCreated, onClose }: CreateRecordSheetProps) {
  const formatter = useFormatter();
  return (
    <AccountSheet
      initialName={initialText}
      onSaved={(account) => onCreated(toAccountOption(formatter, account))}
      onClose={onClose}
    />
  );
}
