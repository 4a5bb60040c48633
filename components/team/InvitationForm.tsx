import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FormScreen,
  goBack,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import {
  type PartyResponse,
  useCreateInvitationMutation,
  useListPermissionPresetsQuery,
} from '@/store/api';

import { describePreset } from './permissionMatrix';
import { RoleFields } from './RoleFields';
import { canManageRole, ROLES } from './roles';
import { invitationSchema, type InvitationValues, PRESET_NAMES, toRoleFields } from './teamSchemas';

/** The initial values, which come from a link. */
interface InvitationFormProps {
  role?: string;
  email?: string | null;
  party?: PartyResponse;
}

export function InvitationForm({ role, email, party }: InvitationFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const { company, membership } = useActiveCompany();
  const presets = useListPermissionPresetsQuery().currentData?.items;
  const [createInvitation] = useCreateInvitationMutation();
  const form = useZodForm(invitationSchema, {
    email: email ?? '',
    role:
      ROLES.find((value) => value === role && canManageRole(membership.role, value)) ?? 'member',
    partyId: party ? { id: party.id, label: party.name } : null,
    permissionPreset: 'basic',
    isSupervisor: false,
    isTechnician: false,
  });
  const presetName = useWatch({ control: form.control, name: 'permissionPreset' });
  const preset = presets?.find(({ name }) => name === presetName);

  async function sendInvitation(values: InvitationValues) {
    const invitationInput = { ...values, ...toRoleFields(values) };
    const { displayName } = await createInvitation({
      companyId: company.id,
      invitationInput,
    }).unwrap();
    goBack();
    showSuccess(
      displayName ? t('team.invite.added', { name: displayName }) : t('team.invite.sent'),
    );
  }

  return (
    <FormScreen
      title={t('team.invite.title')}
      form={form}
      submitLabel={t('team.invite.submit')}
      onSubmit={sendInvitation}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('team.fields.email')}
        content="email"
        autoComplete="off"
        returnKeyType="default"
      />
      <RoleFields
        control={form.control}
        memberFields={
          <ChoiceField
            control={form.control}
            name="permissionPreset"
            label={t('team.fields.preset')}
            hint={preset && describePreset(t, formatter, preset.permissions)}
            options={PRESET_NAMES.map((value) => ({ value, label: t(`team.presets.${value}`) }))}
            onSelect={(value) => form.setValue('isTechnician', value === 'technician')}
          />
        }
      />
    </FormScreen>
  );
}
