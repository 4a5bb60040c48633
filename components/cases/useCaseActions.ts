import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import {
  type Action,
  goBack,
  type IconName,
  type StackScreenProps,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { type CaseResponse, useDeleteCaseMutation } from '@/store/api';

import type { CaseTransition } from './CaseTransitionSheet';

export type CaseSheet = CaseTransition | 'hearing' | 'note';

/** Returns the actions that the case's status and the user's permissions allow. */
export function useCaseActions(
  { id, title, status }: CaseResponse,
  openSheet: (sheet: CaseSheet) => void,
): Pick<StackScreenProps, 'menuActions' | 'footerActions'> {
  const { t } = useTranslation();
  const { canCreate, canEdit, canDelete } = usePermission('cases');
  const [deleteCase] = useDeleteCaseMutation();
  const historyAction = useHistoryAction('case', id);
  const isClosed = status === 'closed';

  function createTransitionAction(transition: CaseTransition, icon?: IconName): Action {
    const label = t(`cases.transitions.${transition}.action`);
    return { label, icon, onPress: () => openSheet(transition) };
  }

  const hearingAction = { label: t('cases.hearings.new'), onPress: () => openSheet('hearing') };
  const noteAction = { label: t('cases.note.action'), onPress: () => openSheet('note') };
  const editAction: Action = {
    label: t('cases.edit'),
    icon: 'create-outline',
    onPress: () => router.push(`/cases/${id}/edit`),
  };
  const deleteAction = useDeleteAction({
    label: t('cases.delete.action'),
    title: t('cases.delete.title', { title }),
    message: t('cases.delete.message'),
    successMessage: t('cases.delete.success'),
    request: () => deleteCase({ id }).unwrap(),
    onSuccess: goBack,
  });

  const footerActionsByStatus = {
    open: [canEdit && createTransitionAction('start'), canCreate && hearingAction],
    in_progress: [canCreate && hearingAction, canEdit && noteAction],
    closed: [canEdit && createTransitionAction('reopen'), canEdit && noteAction],
  };

  return {
    footerActions: footerActionsByStatus[status],
    menuActions: [
      canEdit && editAction,
      canEdit && status === 'open' && { ...noteAction, icon: 'chatbox-outline' },
      canEdit && !isClosed && createTransitionAction('close', 'checkmark-done-outline'),
      historyAction,
      canDelete && deleteAction,
    ],
  };
}
