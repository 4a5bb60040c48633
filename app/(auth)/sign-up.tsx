import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { SignUpForm } from '@/components/auth/SignUpForm';

export default function SignUpScreen() {
  const { t } = useTranslation();
  return (
    <AuthScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      alternative={{
        prompt: t('auth.signUp.hasAccount'),
        label: t('auth.signIn.submit'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      <SignUpForm />
    </AuthScreen>
  );
}
