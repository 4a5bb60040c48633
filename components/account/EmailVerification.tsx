import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import {
  Button,
  FormScrollView,
  IconDisc,
  RetryBanner,
  StackScreen,
  SubmitButton,
  Text,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { spacing } from '@/lib/theme';
import {
  type CodeInput,
  useConfirmEmailVerificationMutation,
  useRequestEmailVerificationMutation,
} from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { refreshUser } from '@/store/sessionThunks';

import { verificationSchema } from './accountSchemas';
import { EmailSheet } from './EmailSheet';

interface EmailVerificationProps {
  hasBackButton?: boolean;
  onVerified?: () => void;
  /** Content below the form. */
  children?: ReactNode;
}

export function EmailVerification({ hasBackButton, onVerified, children }: EmailVerificationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useSnackbar();
  const email = useAppSelector(selectUser)?.email ?? '';
  const [ensureCode, { error: sendError }] = useRequestEmailVerificationMutation();
  const [requestCode] = useRequestEmailVerificationMutation();
  const [confirmCode] = useConfirmEmailVerificationMutation();
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const form = useZodForm(verificationSchema, { code: '' });

  // The code from sign-up may have expired long ago.
  useEffect(() => {
    void ensureCode({ keepRecentCode: true });
  }, [ensureCode]);

  async function verifyEmail(codeInput: CodeInput) {
    await confirmCode({ codeInput }).unwrap();
    await dispatch(refreshUser());
    showSuccess(t('account.verify.success'));
    onVerified?.();
  }

  return (
    <StackScreen title={t('account.verify.title')} hasBackButton={hasBackButton}>
      <FormScrollView>
        <View style={styles.introduction}>
          <IconDisc icon="mail-unread-outline" size={72} />
          <Text variant="title" isCentered>
            {t('account.verify.heading')}
          </Text>
          <Text color="muted" isCentered>
            {t('account.verify.message', { email })}
          </Text>
        </View>
        <RetryBanner error={sendError} onRetry={() => ensureCode({ keepRecentCode: true })} />
        <CodeField control={form.control} name="code" label={t('account.code.label')} />
        <SubmitButton form={form} submitLabel={t('account.verify.submit')} onSubmit={verifyEmail} />
        <View>
          <ResendCodeButton request={() => requestCode({}).unwrap()} />
          <Button
            variant="text"
            label={t('account.email.action')}
            onPress={() => setIsEditingEmail(true)}
          />
        </View>
        {children}
      </FormScrollView>
      {isEditingEmail && <EmailSheet email={email} onClose={() => setIsEditingEmail(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
