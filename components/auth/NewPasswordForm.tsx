import { useTranslation } from 'react-i18next';

import { Button, PasswordField, SubmitButton, useZodForm } from '@/components/ui';
import { useConfirmPasswordResetMutation, useRequestPasswordResetMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';

import { passwordResetSchema, type PasswordResetValues } from './authSchemas';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const form = useZodForm(passwordResetSchema, { code: '', password: '' });

  async function resetPassword(values: PasswordResetValues) {
    const passwordResetConfirmation = { ...values, email };
    const { token } = await confirmPasswordReset({ passwordResetConfirmation }).unwrap();
    await dispatch(startSession(token));
  }

  return (
    <>
      <CodeField control={form.control} name="code" label={t('account.code.label')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.new')}
        hint={t('auth.fields.passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <SubmitButton form={form} submitLabel={t('account.reset.submit')} onSubmit={resetPassword} />
      <ResendCodeButton
        request={() => requestPasswordReset({ passwordResetInput: { email } }).unwrap()}
      />
      <Button
        variant="text"
        label={t('account.reset.otherEmail')}
        isAvailableOffline
        onPress={onChangeEmail}
      />
    </>
  );
}
