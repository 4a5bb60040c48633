import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { endSession } from '@/store/sessionThunks';
import { selectUnsentFiles } from '@/store/uploads/uploadsSlice';
import { discardOwnBatches } from '@/store/uploads/uploadThunks';

export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAction();
  const unsentCount = useAppSelector((state) => selectUnsentFiles(state).length);

  function signOut() {
    dispatch(discardOwnBatches());
    return dispatch(endSession());
  }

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
          message:
            unsentCount > 0
              ? t('attachments.queue.signOutMessage', { count: unsentCount })
              : t('auth.signOut.message'),
          confirmLabel: t('auth.signOut.action'),
          isDestructive: true,
        },
        request: signOut,
      }),
  };
}
