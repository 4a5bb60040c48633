import { useTranslation } from 'react-i18next';

import { SubmitButton, TextField, useZodForm } from '@/components/ui';
import { type PasswordResetInput, useRequestPasswordResetMutation } from '@/store/api';

import { resetRequestSchema } from './authSchemas';

interface ResetRequestFormProps {
  email: string;
  onSent: (email: string) => void;
}

export function ResetRequestForm({ email, onSent }: ResetRequestFormProps) {
  const { t } = useTranslation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useZodForm(resetRequestSchema, { email });

  async function requestCode(passwordResetInput: PasswordResetInput) {
    await requestPasswordReset({ passwordResetInput }).unwrap();
    onSent(passwordResetInput.email);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        content="email"
        returnKeyType="done"
      />
      <SubmitButton form={form} submitLabel={t('account.reset.send')} onSubmit={requestCode} />
    </>
  );
}
