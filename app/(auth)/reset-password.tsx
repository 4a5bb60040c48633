import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';

export default function PasswordResetScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <AuthScreen
      title={t('account.reset.title')}
      subtitle={isCodeSent ? t('account.reset.sentTo', { email }) : t('account.reset.subtitle')}
      alternative={{
        prompt: t('account.reset.remembered'),
        label: t('auth.signIn.submit'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      {isCodeSent ? (
        <NewPasswordForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <ResetRequestForm
          email={email}
          onSent={(recipient) => {
            setEmail(recipient);
            setIsCodeSent(true);
          }}
        />
      )}
    </AuthScreen>
  );
}
