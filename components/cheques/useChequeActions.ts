import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import {
  type Action,
  goBack,
  type OptionalAction,
  useAction,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import {
  type ChequeResponse,
  useDeleteChequeMutation,
  useDismissBounceMutation,
} from '@/store/api';

import { getTransitionKey, type Transition } from './chequeRules';
import { useBounceFollowUps } from './useBounceFollowUps';

export type ChequeSheet = Transition | 'notes';

/** Returns the actions that the cheque's status and the user's permissions allow. */
export function useChequeActions(cheque: ChequeResponse, openSheet: (sheet: ChequeSheet) => void) {
  const { id, number, status, bounceResolution } = cheque;
  const { t } = useTranslation();
  const { canEdit, canDelete } = usePermission('cheques');
  const { runAction, isRunning } = useAction();
  const [dismissBounce] = useDismissBounceMutation();
  const [deleteCheque] = useDeleteChequeMutation();
  const followUps = useBounceFollowUps(cheque);
  const historyAction = useHistoryAction('cheque', id);
  const isPending = status === 'pending';

  function createTransitionAction(transition: Transition): Action {
    return {
      label: t(`${getTransitionKey(transition, cheque.direction)}.action`),
      isDestructive: transition === 'bounce' || transition === 'cancel',
      onPress: () => openSheet(transition),
    };
  }

  const editAction: Action = {
    label: t(isPending ? 'cheques.edit' : 'cheques.editNotes'),
    icon: 'create-outline',
    onPress: () => (isPending ? router.push(`/cheques/${id}/edit`) : openSheet('notes')),
  };
  const dismissAction: Action = {
    label: t('cheques.dismiss.action'),
    icon: 'notifications-off-outline',
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('cheques.dismiss.title', { number }),
          message: t('cheques.dismiss.message'),
          confirmLabel: t('cheques.dismiss.confirm'),
        },
        request: () => dismissBounce({ id }).unwrap(),
      }),
  };
  const deleteAction = useDeleteAction({
    label: t('cheques.delete.action'),
    title: t('cheques.delete.title', { number }),
    message: t('cheques.delete.message'),
    successMessage: t('cheques.delete.success'),
    request: () => deleteCheque({ id }).unwrap(),
    onSuccess: goBack,
  });

  const footerActions: OptionalAction[] = [
    canEdit && isPending && createTransitionAction('deposit'),
    canEdit && status === 'deposited' && createTransitionAction('clear'),
    canEdit && status === 'deposited' && createTransitionAction('bounce'),
  ];
  const menuActions: OptionalAction[] = [
    canEdit && editAction,
    historyAction,
    ...(bounceResolution ? followUps : []),
    canEdit && status === 'bounced' && !bounceResolution && dismissAction,
    canEdit && isPending && { ...createTransitionAction('cancel'), icon: 'close-circle-outline' },
    canDelete && (isPending || status === 'cancelled') && deleteAction,
  ];
  return { footerActions, menuActions };
}
