import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/sessionThunks';

import { useAction } from './useAction';

export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAction();

  return {
    label: t('auth.signOut.action'),
    icon: 'log-out-outline',
    isDestructive: true,
    isAvailableOffline: true,
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('auth.signOut.title'),
          message: t('auth.signOut.message'),
          confirmLabel: t('auth.signOut.action'),
          isDestructive: true,
        },
        request: () => dispatch(endSession()),
      }),
  };
}
