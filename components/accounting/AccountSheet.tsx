import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FormSheet,
  Notice,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import {
  type AccountResponse,
  useCreateAccountMutation,
  useUpdateAccountMutation,
} from '@/store/api';

import { accountSchema, type AccountValues, toAccountFormInput } from './accountSchema';
import { ACCOUNT_TYPES } from './accountTypes';

interface AccountSheetProps {
  /** The account to edit. Without it, the sheet creates one. */
  account?: AccountResponse;
  initialName?: string;
  onSaved: (account: AccountResponse) => void;
  onClose: () => void;
}

export function AccountSheet({ account, initialName, onSaved, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [createAccount] = useCreateAccountMutation();
  const [updateAccount] = useUpdateAccountMutation();
  const version = useInitialValue(account?.version);
  const form = useZodForm(accountSchema, toAccountFormInput(account ?? { name: initialName }));
  const { control } = form;

  async function saveAccount(values: AccountValues) {
    const request = account
      ? updateAccount({ id: account.id, accountUpdate: { ...values, version } })
      : createAccount({ accountInput: values });
    onSaved(await request.unwrap());
    showSuccess(t('accounting.account.saved'));
  }

  return (
    <FormSheet
      title={t(account ? 'accounting.account.edit' : 'accounting.account.new')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveAccount}
      onClose={onClose}
    >
      {account?.isSystem && <Notice message={t('accounting.account.systemHint')} />}
      <ChoiceField
        control={control}
        name="type"
        label={t('accounting.account.fields.type')}
        isDisabled={account?.isSystem}
        options={ACCOUNT_TYPES.map((value) => ({
          value,
          label: t(`accounting.account.types.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="code"
        label={t('accounting.account.fields.code')}
        content="identifier"
        isDisabled={account?.isSystem}
      />
      <TextField control={control} name="name" label={t('accounting.account.fields.name')} />
      <TextField
        control={control}
        name="nameAr"
        label={t('accounting.account.fields.nameAr')}
        returnKeyType="done"
        isOptional
      />
    </FormSheet>
  );
}
