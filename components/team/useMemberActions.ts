import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useHistoryAction } from '@/components/audit/useHistoryAction';
import { type Action, goBack, type StackScreenProps, useAction } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import {
  type MembershipResponse,
  useDeleteMembershipMutation,
  useSendInvitationAgainMutation,
} from '@/store/api';

import { getMemberName, getMemberStatus } from './memberSummary';
import { canManageRole } from './roles';
import { useLeaveAction } from './useLeaveAction';

/** Returns the actions that the member's status and the role limits allow. */
export function useMemberActions(
  member: MembershipResponse,
  openRoleSheet: () => void,
): Pick<StackScreenProps, 'menuActions' | 'footerActions'> {
  const { id, role, email, partyId } = member;
  const { t } = useTranslation();
  const { membership } = useActiveCompany();
  const { runAction, isRunning } = useAction();
  const [deleteMembership] = useDeleteMembershipMutation();
  const [sendInvitationAgain] = useSendInvitationAgainMutation();
  const historyAction = useHistoryAction('membership', id);
  const leaveAction = useLeaveAction();
  const status = getMemberStatus(member);
  const canManage = canManageRole(membership.role, role);
  const removal = status === 'invited' ? 'withdraw' : 'remove';

  if (status === 'removed') {
    const params = { role, email, ...(partyId && { partyId }) };
    const inviteAction: Action = {
      label: t('team.invite.again'),
      onPress: () => router.push({ pathname: '/team/invite', params }),
    };
    return { menuActions: [historyAction], footerActions: [canManage && !!email && inviteAction] };
  }

  const resendAction: Action = {
    label: t('team.invite.resend'),
    isLoading: isRunning,
    onPress: () =>
      runAction({
        request: () => sendInvitationAgain({ id }).unwrap(),
        successMessage: t('team.invite.sent'),
      }),
  };
  const removeAction: Action = {
    label: t(`team.${removal}.action`),
    icon: 'person-remove-outline',
    isDestructive: true,
    onPress: () =>
      runAction({
        confirmation: {
          title: t(`team.${removal}.title`, { name: getMemberName(t, member) }),
          message: t(`team.${removal}.message`),
          confirmLabel: t(`team.${removal}.confirm`),
          isDestructive: true,
        },
        request: () => deleteMembership({ id }).unwrap(),
        successMessage: t(`team.${removal}.success`),
        onSuccess: goBack,
      }),
  };

  return {
    footerActions: [
      canManage && status !== 'active' && resendAction,
      canManage && { label: t('team.edit.action'), onPress: openRoleSheet },
    ],
    menuActions: [historyAction, id === membership.id ? leaveAction : canManage && removeAction],
  };
}
