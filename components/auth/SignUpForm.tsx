import { useTranslation } from 'react-i18next';

import { PasswordField, SubmitButton, TextField, useZodForm } from '@/components/ui';
import { useCreateUserMutation } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';

import { signUpSchema, type SignUpValues } from './authSchemas';

export function SignUpForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector((state) => state.preferences.language);
  const [createUser] = useCreateUserMutation();
  const form = useZodForm(signUpSchema, { displayName: '', email: '', password: '' });

  async function signUp(values: SignUpValues) {
    const { token } = await createUser({ signUpInput: { ...values, locale } }).unwrap();
    await dispatch(startSession(token));
  }

  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.fields.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        content="email"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        hint={t('auth.fields.passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <SubmitButton form={form} submitLabel={t('auth.signUp.submit')} onSubmit={signUp} />
    </>
  );
}
