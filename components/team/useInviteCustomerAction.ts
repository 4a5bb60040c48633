import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OptionalAction } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';

import { canManageRole } from './roles';

export function useInviteCustomerAction(partyId: string): OptionalAction {
  const { t } = useTranslation();
  const { membership } = useActiveCompany();

  return (
    canManageRole(membership.role, 'customer') && {
      label: t('team.invite.asCustomer'),
      icon: 'person-add-outline',
      onPress: () =>
        router.push({ pathname: '/team/invite', params: { role: 'customer', partyId } }),
    }
  );
}
