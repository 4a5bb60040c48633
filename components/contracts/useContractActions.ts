import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRentActions } from '@/components/rent/useRentActions';
import {
  type Action,
  filterActions,
  goBack,
  type StackScreenProps,
  useAction,
  useDeleteAction,
} from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import {
  type ContractResponse,
  type LeaseAccount,
  useActivateContractMutation,
  useDeleteContractMutation,
} from '@/store/api';

import { formatContractNumber } from './contractTerm';

const FOOTER_ACTION_COUNT = 2;

/** Returns the actions that the contract's status and the user's permissions allow. */
export function useContractActions(
  contract: ContractResponse,
  account?: LeaseAccount,
): Pick<StackScreenProps, 'menuActions' | 'footerActions'> {
  const { id, status } = contract;
  const number = formatContractNumber(contract.number);
  const { t } = useTranslation();
  const { canCreate, canEdit, canDelete } = usePermission('contracts');
  const { runAction, isRunning } = useAction();
  const rentActions = useRentActions(contract, account);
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
  const renewAction: Action = {
    label: t('rent.renew.action'),
    icon: 'refresh-outline',
    onPress: () => router.push(`/contracts/${id}/renew`),
  };
  const terminateAction: Action = {
    label: t('contracts.terminate.action'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => router.push(`/contracts/${id}/terminate`),
  };
  const deleteAction = useDeleteAction({
    label: t('contracts.delete.action'),
    title: t('contracts.delete.title', { number }),
    message: t('contracts.delete.message'),
    successMessage: t('contracts.delete.success'),
    request: () => deleteContract({ id }).unwrap(),
    onSuccess: goBack,
  });

  const isRenewable =
    (status === 'active' || status === 'expired') && !contract.successorContractId;
  const nextSteps = filterActions([
    canEdit && status === 'draft' && activateAction,
    ...rentActions.nextSteps,
    canCreate && isRenewable && renewAction,
    canEdit && status !== 'terminated' && editAction,
  ]);

  return {
    footerActions: nextSteps
      .slice(0, FOOTER_ACTION_COUNT)
      .map((action) => ({ ...action, icon: undefined })),
    menuActions: [
      ...nextSteps.slice(FOOTER_ACTION_COUNT),
      ...rentActions.otherActions,
      canEdit && status === 'active' && terminateAction,
      canDelete && !account?.hasReceipts && deleteAction,
    ],
  };
}
