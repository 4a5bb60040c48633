import { useTranslation } from 'react-i18next';

import { FormSheet, PasswordField, Text, useSnackbar, useZodForm } from '@/components/ui';
import { type AccountDeletion, useDeleteMeMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/sessionSlice';
import { discardOwnBatches } from '@/store/uploads/uploadThunks';

import { accountDeletionSchema } from './accountSchemas';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useSnackbar();
  const [deleteMe] = useDeleteMeMutation();
  const form = useZodForm(accountDeletionSchema, { password: '' });

  async function deleteAccount(accountDeletion: AccountDeletion) {
    await deleteMe({ accountDeletion }).unwrap();
    dispatch(discardOwnBatches());
    dispatch(signedOut());
    showSuccess(t('account.delete.success'));
  }

  return (
    <FormSheet
      title={t('account.delete.action')}
      form={form}
      submitLabel={t('account.delete.submit')}
      isDestructive
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      <Text color="muted">{t('account.delete.message')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.current')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
