import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen, goBack, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useFormatter } from '@/lib/format';
import type { RecordOption } from '@/lib/validation';
import { type UnitResponse, useCreateUnitMutation, useUpdateUnitMutation } from '@/store/api';

import { formatFloorLabel } from './floorLabel';
import { EMPTY_UNIT, unitSchema, type UnitValues } from './propertySchemas';
import { UnitFields } from './UnitFields';

interface UnitFormProps {
  /** The unit to edit. Without it, the form creates one. */
  unit?: UnitResponse;
  /** The building that a new unit starts in. */
  building?: RecordOption | null;
}

export function UnitForm({ unit, building = null }: UnitFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showSuccess } = useSnackbar();
  const [createUnit] = useCreateUnitMutation();
  const [updateUnit] = useUpdateUnitMutation();
  const version = useInitialValue(unit?.version);
  const form = useZodForm(
    unitSchema,
    unit
      ? {
          buildingId: { id: unit.buildingId, label: unit.buildingName },
          floorId: { id: unit.floorId, label: formatFloorLabel(t, formatter, unit.floorLabel) },
          code: unit.code,
          type: unit.type,
        }
      : { ...EMPTY_UNIT, buildingId: building },
  );

  async function saveUnit({ floorId, code, type }: UnitValues) {
    if (unit) {
      await updateUnit({ id: unit.id, unitUpdate: { floorId, code, type, version } }).unwrap();
      goBack();
    } else {
      const { id } = await createUnit({ unitInput: { floorId, code, type } }).unwrap();
      router.replace(`/units/${id}`);
    }
    showSuccess(t('properties.unit.saved'));
  }

  return (
    <FormScreen
      title={t(unit ? 'properties.unit.edit' : 'properties.unit.new')}
      form={form}
      onSubmit={saveUnit}
    >
      <UnitFields form={form} isBuildingFixed={unit !== undefined} />
    </FormScreen>
  );
}
