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
import { useFormatter } from '@/lib/format';
import {
  type AccountResponse,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
} from '@/store/api';

import { getAccountName } from './labels';

/** Returns the overflow menu of an account. */
export function useAccountActions(account: AccountResponse, onEdit: () => void): OptionalAction[] {
  const { id, version, isSystem } = account;
  const { t } = useTranslation();
  const name = getAccountName(useFormatter(), account);
  const { canEdit, canDelete } = usePermission('accounting');
  const historyAction = useHistoryAction('account', id);
  const { runAction } = useAction();
  const [updateAccount] = useUpdateAccountMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  const setArchived = (isArchived: boolean) =>
    updateAccount({ id, accountUpdate: { isArchived, version } }).unwrap();

  const archiveAction: Action = {
    label: t('accounting.account.archive'),
    icon: 'archive-outline',
    onPress: () =>
      runAction({
        confirmation: {
          title: t('accounting.account.archiveTitle', { name }),
          message: t('accounting.account.archiveMessage'),
          confirmLabel: t('accounting.account.archiveConfirm'),
        },
        request: () => setArchived(true),
        successMessage: t('accounting.account.archived'),
      }),
  };
  const restoreAction: Action = {
    label: t('accounting.account.restore'),
    icon: 'refresh-outline',
    onPress: () =>
      runAction({
        request: () => setArchived(false),
        successMessage: t('accounting.account.restored'),
      }),
  };
  const deleteAction = useDeleteAction({
    label: t('accounting.account.delete.action'),
    title: t('accounting.account.delete.title', { name }),
    message: t('accounting.account.delete.message'),
    successMessage: t('accounting.account.delete.success'),
    request: () => deleteAccount({ id }).unwrap(),
    onSuccess: goBack,
  });

  return [
    canEdit && { label: t('accounting.account.edit'), icon: 'create-outline', onPress: onEdit },
    canEdit && !isSystem && (account.isArchived ? restoreAction : archiveAction),
    historyAction,
    canDelete && !isSystem && deleteAction,
  ];
}
