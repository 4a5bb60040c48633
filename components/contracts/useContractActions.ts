import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Action, goBack, type StackScreenProps } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { usePermission } from '@/hooks/usePermission';
import {
  type ContractResponse,
  useActivateContractMutation,
  useDeleteContractMutation,
} from '@/store/api';

import { formatContractNumber } from './contractTerm';

/** Returns the actions that the contract's status and the user's permissions allow. */
export function useContractActions(
  contract: ContractResponse,
  openTermination: () => void,
): Pick<StackScreenProps, 'menuActions' | 'footerActions'> {
  const { id, status } = contract;
  const number = formatContractNumber(contract.number);
  const { t } = useTranslation();
  const { canEdit, canDelete } = usePermission('contracts');
  const { runAction, isRunning } = useAction();
  const [activateContract] = useActivateContractMutation();
  const [deleteContract] = useDeleteContractMutation();

  const activateAction: Action = {
    label: t('contracts.activate.action'),
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('contracts.activate.title', { number }),
          message: t('contracts.activate.message', { date: contract.startDate }),
          confirmLabel: t('contracts.activate.action'),
        },
        request: () => activateContract({ id }).unwrap(),
        successMessage: t('contracts.activate.success'),
      }),
  };
  const editAction: Action = {
    label: t('contracts.edit'),
    icon: 'create-outline',
    onPress: () => router.push(`/contracts/${id}/edit`),
  };
  const terminateAction: Action = {
    label: t('contracts.terminate.action'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: openTermination,
  };
  const deleteAction = useDeleteAction({
    label: t('contracts.delete.action'),
    title: t('contracts.delete.title', { number }),
    message: t('contracts.delete.message'),
    successMessage: t('contracts.delete.success'),
    request: () => deleteContract({ id }).unwrap(),
    onSuccess: goBack,
  });

  return {
    footerActions: [
      canEdit && status === 'draft' && activateAction,
      canEdit && status !== 'terminated' && editAction,
    ],
    menuActions: [canEdit && status === 'active' && terminateAction, canDelete && deleteAction],
  };
}
