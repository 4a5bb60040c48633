import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action, OptionalAction } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import type { ContractResponse, LeaseAccount } from '@/store/api';

/** Returns the actions on a contract's money: the likely next steps, and the rest. */
export function useRentActions(
  contract: ContractResponse,
  account?: LeaseAccount,
): { nextSteps: OptionalAction[]; otherActions: OptionalAction[] } {
  const { t } = useTranslation();
  const payments = usePermission('payments');
  const cheques = usePermission('cheques');
  const params = { contractId: contract.id };
  const isSigned = contract.status !== 'draft';
  const isOpen = isSigned && !account?.isSettled;

  const paymentAction: OptionalAction = account &&
    payments.canCreate && {
      label: t('rent.receipts.new'),
      icon: 'cash-outline',
      onPress: () => router.push({ pathname: '/receipts/new', params }),
    };
  const settleAction: Action = {
    label: t('rent.settle.action'),
    icon: 'checkmark-done-outline',
    onPress: () => router.push(`/contracts/${contract.id}/settle`),
  };
  const feeAction: Action = {
    label: t('rent.fees.new'),
    icon: 'add-circle-outline',
    onPress: () => router.push({ pathname: '/fees/new', params }),
  };
  const chequeAction: Action = {
    label: t('rent.addCheque'),
    icon: 'wallet-outline',
    onPress: () => router.push({ pathname: '/cheques/new', params }),
  };
  const statementAction: Action = {
    label: t('rent.statement'),
    icon: 'reader-outline',
    isAvailableOffline: true,
    onPress: () => router.push({ pathname: '/reports/tenant-statement', params }),
  };

  return {
    nextSteps: [
      payments.canEdit && account?.hasEnded && isOpen && settleAction,
      isOpen && paymentAction,
    ],
    otherActions: [
      !isOpen && paymentAction,
      account && isSigned && payments.canCreate && feeAction,
      cheques.canCreate && chequeAction,
      account && isSigned && statementAction,
    ],
  };
}
