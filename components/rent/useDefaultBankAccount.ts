import { useEffect, useEffectEvent } from 'react';
import type { FieldPath, PathValue } from 'react-hook-form';

import { useOnlyBankAccount } from '@/components/bankAccounts/useOnlyBankAccount';
import type { ZodForm } from '@/components/ui';
import type { RecordOption } from '@/lib/validation';

/** Fills an empty `bankAccountId` with the company's only bank account, once that has loaded. */
export function useDefaultBankAccount<Input extends { bankAccountId: RecordOption | null }, Output>(
  form: ZodForm<Input, Output>,
) {
  const onlyBankAccount = useOnlyBankAccount();
  const name = 'bankAccountId' as FieldPath<Input>;

  const applyDefault = useEffectEvent(() => {
    if (!onlyBankAccount || form.getValues(name)) return;
    form.setValue(name, onlyBankAccount as PathValue<Input, FieldPath<Input>>);
  });

  useEffect(() => applyDefault(), [onlyBankAccount?.id]);
}
