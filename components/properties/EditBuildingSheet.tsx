import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type BuildingResponse, useUpdateBuildingMutation } from '@/store/api';

import { buildingSchema, type BuildingValues } from './propertySchemas';

interface EditBuildingSheetProps {
  building: BuildingResponse;
  onClose: () => void;
}

export function EditBuildingSheet({ building, onClose }: EditBuildingSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateBuilding] = useUpdateBuildingMutation();
  const version = useInitialValue(building.version);
  const form = useZodForm(buildingSchema, { name: building.name, address: building.address ?? '' });

  async function saveBuilding(values: BuildingValues) {
    await updateBuilding({ id: building.id, buildingUpdate: { ...values, version } }).unwrap();
    showSuccess(t('properties.building.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('properties.building.edit')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveBuilding}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('properties.building.name')} />
      <TextField
        control={form.control}
        name="address"
        label={t('properties.building.address')}
        returnKeyType="done"
        isOptional
      />
    </FormSheet>
  );
}
