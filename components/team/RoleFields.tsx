import type { ReactNode } from 'react';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePartySource } from '@/components/parties/usePartySource';
import { ChoiceField, RecordPickerField, SwitchField } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';

import { canManageRole, FLAG_NAMES, type Role, ROLES } from './roles';
import type { RoleFormInput } from './teamSchemas';

interface RoleFieldsProps<Input extends RoleFormInput, Output> {
  control: Control<Input, unknown, Output>;
  /** Fields that apply only to the member role. */
  memberFields?: ReactNode;
}

export function RoleFields<Input extends RoleFormInput, Output>({
  control,
  memberFields,
}: RoleFieldsProps<Input, Output>) {
  const { t } = useTranslation();
  const { membership } = useActiveCompany();
  const partySource = usePartySource();
  const toPath = (name: keyof RoleFormInput) => name as FieldPath<Input>;
  const role = useWatch({ control, name: toPath('role') }) as Role;
  const roles = ROLES.filter((value) => canManageRole(membership.role, value));

  return (
    <>
      <ChoiceField
        control={control}
        name={toPath('role')}
        label={t('team.fields.role')}
        hint={t(`team.roleHints.${role}`)}
        options={roles.map((value) => ({ value, label: t(`companies.roles.${value}`) }))}
      />
      {role === 'member' && memberFields}
      {role === 'customer' ? (
        <RecordPickerField
          control={control}
          name={toPath('partyId')}
          label={t('team.fields.party')}
          source={partySource}
        />
      ) : (
        FLAG_NAMES.map((name) => (
          <SwitchField
            key={name}
            control={control}
            name={toPath(name)}
            label={t(`team.flags.${name}`)}
            hint={t(`team.flagHints.${name}`)}
          />
        ))
      )}
    </>
  );
}
