import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSheet,
  TextField,
  useDeleteAction,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { usePermission } from '@/hooks/usePermission';
import { useFormatter } from '@/lib/format';
import type { RecordOption } from '@/lib/validation';
import {
  type BankAccountResponse,
  useCreateBankAccountMutation,
  useDeleteBankAccountMutation,
  useUpdateBankAccountMutation,
} from '@/store/api';

import {
  bankAccountSchema,
  type BankAccountValues,
  toBankAccountFormInput,
} from './bankAccountSchema';
import { BankField } from './BankField';
import { PostingAccountField } from './PostingAccountField';

interface BankAccountSheetProps {
  /** The bank account to edit. Without it, the form creates one. */
  bankAccount?: BankAccountResponse;
  /** Runs in place of `onClose` after a bank account is created. */
  onCreated?: (option: RecordOption) => void;
  onClose: () => void;
}

export function BankAccountSheet({ bankAccount, onCreated, onClose }: BankAccountSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { canDelete } = usePermission('cheques');
  const [createBankAccount] = useCreateBankAccountMutation();
  const [updateBankAccount] = useUpdateBankAccountMutation();
  const version = useInitialValue(bankAccount?.version);
  const form = useZodForm(bankAccountSchema, toBankAccountFormInput(useFormatter(), bankAccount));
  const { control } = form;

  async function saveBankAccount(values: BankAccountValues) {
    const request = bankAccount
      ? updateBankAccount({ id: bankAccount.id, bankAccountUpdate: { ...values, version } })
      : createBankAccount({ bankAccountInput: values });
    const { id, name } = await request.unwrap();
    if (onCreated) return onCreated({ id, label: name });
    showSuccess(t('cheques.bankAccounts.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t(bankAccount ? 'cheques.bankAccounts.edit' : 'cheques.bankAccounts.new')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveBankAccount}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('cheques.bankAccounts.fields.name')} />
      <BankField control={control} name="bank" label={t('cheques.fields.bank')} />
      <TextField
        control={control}
        name="iban"
        label={t('cheques.bankAccounts.fields.iban')}
        content="identifier"
        returnKeyType="default"
        isOptional
      />
      <PostingAccountField
        control={control}
        name="accountId"
        label={t('cheques.fields.account')}
        hint={t('cheques.bankAccounts.fields.accountHint')}
      />
      {bankAccount && canDelete && <DeleteButton bankAccount={bankAccount} onDeleted={onClose} />}
    </FormSheet>
  );
}

interface DeleteButtonProps {
  bankAccount: BankAccountResponse;
  onDeleted: () => void;
}

function DeleteButton({ bankAccount: { id, name }, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [deleteBankAccount] = useDeleteBankAccountMutation();
  const action = useDeleteAction({
    label: t('cheques.bankAccounts.delete.action'),
    title: t('cheques.bankAccounts.delete.title', { name }),
    message: t('cheques.bankAccounts.delete.message'),
    successMessage: t('cheques.bankAccounts.delete.success'),
    request: () => deleteBankAccount({ id }).unwrap(),
    onSuccess: onDeleted,
  });
  return <Button variant="text" {...action} />;
}
