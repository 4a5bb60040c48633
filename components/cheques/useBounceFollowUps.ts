import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Action, filterActions } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import type { ChequeResponse } from '@/store/api';

/** The next steps after a bounce that the user's permissions allow. */
export function useBounceFollowUps(cheque: ChequeResponse): Action[] {
  const { id, contractId, amount, purpose } = cheque;
  const { t } = useTranslation();
  const canCreateCheque = usePermission('cheques').canCreate;
  const canCreatePayment = usePermission('payments').canCreate;
  const canCreateCase = usePermission('cases').canCreate;
  const canChargeTenant = canCreatePayment && cheque.direction === 'in' && !!cheque.unitCode;

  return filterActions([
    canCreateCheque && {
      label: t('cheques.followUps.replace'),
      icon: 'swap-horizontal-outline',
      onPress: () => router.push({ pathname: '/cheques/new', params: { replacedChequeId: id } }),
    },
    canChargeTenant && {
      label: t('cheques.followUps.recordPayment'),
      icon: 'cash-outline',
      onPress: () =>
        router.push({
          pathname: '/receipts/new',
          params: { contractId, amount, purpose: purpose === 'deposit' ? 'deposit' : 'rent' },
        }),
    },
    canChargeTenant && {
      label: t('cheques.followUps.addFee'),
      icon: 'pricetag-outline',
      onPress: () => router.push({ pathname: '/fees/new', params: { contractId } }),
    },
    canCreateCase && {
      label: t('cheques.followUps.openCase'),
      icon: 'briefcase-outline',
      onPress: () => router.push({ pathname: '/cases/new', params: { chequeId: id } }),
    },
  ]);
}
