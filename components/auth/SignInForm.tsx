import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, PasswordField, SubmitButton, TextField, useZodForm } from '@/components/ui';
import { useCreateSessionMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';

import { signInSchema, type SignInValues } from './authSchemas';

export function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createSession] = useCreateSessionMutation();
  const form = useZodForm(signInSchema, { email: '', password: '' });

  async function signIn(values: SignInValues) {
    const { token } = await createSession({ signInInput: values }).unwrap();
    await dispatch(startSession(token));
  }

  return (
    <>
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
        returnKeyType="done"
      />
      <SubmitButton form={form} submitLabel={t('auth.signIn.submit')} onSubmit={signIn} />
      <Button
        variant="text"
        label={t('account.reset.link')}
        onPress={() =>
          router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
        }
      />
    </>
  );
}
