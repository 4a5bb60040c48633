import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import {
  type Action,
  goBack,
  type StackScreenProps,
  useAction,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import {
  type RequestDetail,
  useCompleteRequestMutation,
  useDeleteRequestMutation,
  useReopenRequestMutation,
  useStartRequestMutation,
} from '@/store/api';

import { formatRequestNumber } from './requestLabels';
import { useMaintenanceAccess } from './useMaintenanceAccess';

const NEXT_TRANSITIONS = { open: 'start', in_progress: 'complete', done: 'reopen' } as const;

/** Returns the actions that the request's status and the user's permissions allow. */
export function useRequestActions(
  { id, number, status }: RequestDetail,
  openEditor: () => void,
): Pick<StackScreenProps, 'menuActions' | 'footerActions'> {
  const { t } = useTranslation();
  const { canEdit, canDelete } = usePermission('requests');
  const { canBookVisit } = useMaintenanceAccess();
  const { runAction, isRunning } = useAction();
  const historyAction = useHistoryAction('request', id);
  const [startRequest] = useStartRequestMutation();
  const [completeRequest] = useCompleteRequestMutation();
  const [reopenRequest] = useReopenRequestMutation();
  const [deleteRequest] = useDeleteRequestMutation();
  const mutations = { start: startRequest, complete: completeRequest, reopen: reopenRequest };

  function createTransitionAction(transition: keyof typeof mutations): Action {
    return {
      label: t(`requests.${transition}.action`),
      isLoading: isRunning,
      onPress: () =>
        runAction({
          request: () => mutations[transition]({ id }).unwrap(),
          successMessage: t(`requests.${transition}.success`),
        }),
    };
  }

  const bookAction: Action = {
    label: t('visits.new'),
    onPress: () => router.push(`/visits/new?requestId=${id}`),
  };
  const deleteAction = useDeleteAction({
    label: t('requests.delete.action'),
    title: t('requests.delete.title', { number: formatRequestNumber(number) }),
    message: t('requests.delete.message'),
    successMessage: t('requests.delete.success'),
    request: () => deleteRequest({ id }).unwrap(),
    onSuccess: goBack,
  });

  return {
    footerActions: [
      canEdit && createTransitionAction(NEXT_TRANSITIONS[status]),
      canBookVisit && status !== 'done' && bookAction,
    ],
    menuActions: [
      canEdit && { label: t('requests.edit'), icon: 'create-outline', onPress: openEditor },
      canEdit && status === 'open' && { ...createTransitionAction('complete'), icon: 'checkmark' },
      canEdit &&
        status === 'in_progress' && {
          ...createTransitionAction('reopen'),
          icon: 'arrow-undo-outline',
        },
      historyAction,
      canDelete && deleteAction,
    ],
  };
}
