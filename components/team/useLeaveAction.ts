import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { useDeleteMembershipMutation } from '@/store/api';

/** The refreshed user then lacks the membership, which closes the company. */
export function useLeaveAction(): Action {
  const { t } = useTranslation();
  const { company, membership } = useActiveCompany();
  const name = useFormatter().getLocalizedName(company);
  const { runAction, isRunning } = useAction();
  const [deleteMembership] = useDeleteMembershipMutation();

  return {
    label: t('team.leave.action'),
    icon: 'log-out-outline',
    isDestructive: true,
    isLoading: isRunning,
    onPress: () =>
      runAction({
        confirmation: {
          title: t('team.leave.title', { name }),
          message: t('team.leave.message'),
          confirmLabel: t('team.leave.confirm'),
          isDestructive: true,
        },
        request: () => deleteMembership({ id: membership.id }).unwrap(),
        successMessage: t('team.leave.success'),
      }),
  };
}
