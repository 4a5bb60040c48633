import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useAction } from '@/components/ui';

const COOLDOWN_SECONDS = 30;

/** Pauses after each send, because a new code replaces the one that is still on its way. */
export function ResendCodeButton({ request }: { request: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAction();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      isDisabled={seconds > 0}
      isLoading={isRunning}
      onPress={() =>
        runAction({
          request,
          successMessage: t('account.code.sent'),
          onSuccess: () => setSeconds(COOLDOWN_SECONDS),
        })
      }
    />
  );
}
