import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FilterChips,
  FormScreen,
  goBack,
  RowGroup,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import {
  type MembershipResponse,
  type PermissionMatrix,
  type PermissionMatrixInput,
  useListPermissionPresetsQuery,
  useReplacePermissionMatrixMutation,
} from '@/store/api';

import { MatrixTable } from './MatrixTable';
import { MemberRow } from './MemberRow';
import { isSameMatrix } from './permissionMatrix';
import { matrixSchema } from './teamSchemas';

interface PermissionsFormProps {
  member: MembershipResponse;
  matrix: PermissionMatrix;
}

export function PermissionsForm({ member, matrix }: PermissionsFormProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const presets = useListPermissionPresetsQuery().currentData?.items ?? [];
  const [replaceMatrix] = useReplacePermissionMatrixMutation();
  const form = useZodForm(matrixSchema, matrix);
  const { field, fieldState } = useController({ control: form.control, name: 'items' });
  const { value, onChange } = field;
  const { isDirty } = fieldState;
  const initialItems = useRef(matrix.items);

  // After a concurrent change to the matrix, an edited form keeps its `version` and is refused.
  // Other changes to the membership, such as an accepted invitation, also increment `version`.
  useEffect(() => {
    if (!isDirty) {
      initialItems.current = matrix.items;
      form.reset(matrix);
    } else if (isSameMatrix(matrix.items, initialItems.current)) {
      form.setValue('version', matrix.version);
    }
  }, [form, isDirty, matrix]);

  async function saveMatrix(permissionMatrixInput: PermissionMatrixInput) {
    await replaceMatrix({ id: member.id, permissionMatrixInput }).unwrap();
    goBack();
    showSuccess(t('team.permissions.saved'));
  }

  return (
    <FormScreen title={t('team.permissions.title')} form={form} onSubmit={saveMatrix}>
      <RowGroup>
        <MemberRow member={member} />
      </RowGroup>
      <FilterChips
        options={presets.map(({ name }) => ({ value: name, label: t(`team.presets.${name}`) }))}
        value={presets.find(({ permissions }) => isSameMatrix(permissions, value))?.name}
        onChange={(name) => onChange(presets.find((preset) => preset.name === name)?.permissions)}
      />
      <MatrixTable matrix={value} onChange={onChange} />
    </FormScreen>
  );
}
