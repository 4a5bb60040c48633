import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, SwitchField, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useCreateBuildingMutation } from '@/store/api';

import { FloorBatchFields } from './FloorBatchFields';
import { EMPTY_FLOOR_BATCH, newBuildingSchema, type NewBuildingValues } from './propertySchemas';

export function NewBuildingForm() {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [createBuilding] = useCreateBuildingMutation();
  const form = useZodForm(newBuildingSchema, {
    name: '',
    address: '',
    hasFloors: true,
    ...EMPTY_FLOOR_BATCH,
  });
  const { control } = form;
  const hasFloors = useWatch({ control, name: 'hasFloors' });

  async function saveBuilding(values: NewBuildingValues) {
    const floorBatch = values.hasFloors
      ? {
          floorCount: values.floorCount,
          unitsPerFloor: values.unitsPerFloor,
          firstLevel: values.firstLevel,
          unitType: values.unitType,
        }
      : null;
    const buildingInput = { name: values.name, address: values.address, floorBatch };
    const { id } = await createBuilding({ buildingInput }).unwrap();
    router.replace(`/buildings/${id}`);
    showSuccess(t('properties.building.saved'));
  }

  return (
    <FormScreen title={t('properties.building.new')} form={form} onSubmit={saveBuilding}>
      <TextField
        control={control}
        name="name"
        label={t('properties.building.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label={t('properties.building.address')}
        isOptional
      />
      <Card>
        <SwitchField
          control={control}
          name="hasFloors"
          label={t('properties.building.withFloors')}
          hint={t('properties.building.withFloorsHint')}
        />
      </Card>
      {hasFloors && <FloorBatchFields control={control} />}
    </FormScreen>
  );
}
