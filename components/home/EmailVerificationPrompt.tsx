import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';

export function EmailVerificationPrompt() {
  const { t } = useTranslation();
  const user = useAppSelector((state) => state.session.user);
  if (!user || user.isEmailVerified) return null;

  return (
    <Notice
      tone="warning"
      icon="mail-unread-outline"
      message={t('home.verification.message', { email: user.email })}
      action={{ label: t('home.verification.action'), onPress: () => router.push('/verify-email') }}
    />
  );
}
