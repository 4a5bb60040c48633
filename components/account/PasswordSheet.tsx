import { useTranslation } from 'react-i18next';

import { FormSheet, PasswordField, Text, useSnackbar, useZodForm } from '@/components/ui';
import { type PasswordChange, useReplacePasswordMutation } from '@/store/api';

import { passwordChangeSchema } from './accountSchemas';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [replacePassword] = useReplacePasswordMutation();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  async function savePassword(passwordChange: PasswordChange) {
    await replacePassword({ passwordChange }).unwrap();
    onClose();
    showSuccess(t('account.password.saved'));
  }

  return (
    <FormSheet
      title={t('account.password.action')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={savePassword}
      onClose={onClose}
    >
      <Text color="muted">{t('account.password.message')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.password.current')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('auth.fields.passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
