import { useTranslation } from 'react-i18next';

import { FormSheet, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type MembershipResponse, useUpdateMembershipMutation } from '@/store/api';

import { RoleFields } from './RoleFields';
import { roleSchema, type RoleValues, toRoleFields } from './teamSchemas';

interface RoleSheetProps {
  member: MembershipResponse;
  onClose: () => void;
}

export function RoleSheet({ member, onClose }: RoleSheetProps) {
  const { id, role, partyId, partyName, isSupervisor, isTechnician } = member;
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateMembership] = useUpdateMembershipMutation();
  const version = useInitialValue(member.version);
  const form = useZodForm(roleSchema, {
    role,
    partyId: partyId ? { id: partyId, label: partyName ?? '' } : null,
    isSupervisor,
    isTechnician,
  });

  async function saveRole(values: RoleValues) {
    await updateMembership({ id, membershipUpdate: { ...toRoleFields(values), version } }).unwrap();
    onClose();
    showSuccess(t('team.edit.saved'));
  }

  return (
    <FormSheet
      title={t('team.edit.action')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveRole}
      onClose={onClose}
    >
      <RoleFields control={form.control} />
    </FormSheet>
  );
}
