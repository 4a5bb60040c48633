import { useTranslation } from 'react-i18next';

import type { Action } from '../Action';
import { useAction } from './useAction';

interface DeleteOptions {
  /** The texts of the menu item, the confirm dialog and the snackbar. */
  label: string;
  title: string;
  message: string;
  successMessage: string;
  request: () => Promise<unknown>;
  onSuccess?: () => void;
}

/** Returns a destructive action that deletes a record after confirmation. */
export function useDeleteAction({ label, title, message, ...options }: DeleteOptions): Action {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAction();
  const confirmLabel = t('common.actions.delete');

  return {
    label,
    icon: 'trash-outline',
    isDestructive: true,
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: { title, message, confirmLabel, isDestructive: true },
        ...options,
      }),
  };
}
