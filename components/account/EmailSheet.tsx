import { useTranslation } from 'react-i18next';

import { FormSheet, PasswordField, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { type EmailChange, useReplaceEmailMutation } from '@/store/api';

import { emailChangeSchema } from './accountSchemas';

interface EmailSheetProps {
  email: string;
  onClose: () => void;
}

export function EmailSheet({ email, onClose }: EmailSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [replaceEmail] = useReplaceEmailMutation();
  const form = useZodForm(emailChangeSchema, { email, password: '' });

  async function saveEmail(emailChange: EmailChange) {
    await replaceEmail({ emailChange }).unwrap();
    onClose();
    showSuccess(t('account.code.sent'));
  }

  return (
    <FormSheet
      title={t('account.email.action')}
      form={form}
      submitLabel={t('account.email.submit')}
      onSubmit={saveEmail}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        hint={t('account.email.message')}
        content="email"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.current')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
