import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { SignInForm } from '@/components/auth/SignInForm';

export default function SignInScreen() {
  const { t } = useTranslation();
  return (
    <AuthScreen
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      alternative={{
        prompt: t('auth.signIn.noAccount'),
        label: t('auth.signIn.createAccount'),
        onPress: () => router.push('/sign-up'),
      }}
    >
      <SignInForm />
    </AuthScreen>
  );
}
