import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, RecordPickerField, TextField, type ZodForm } from '@/components/ui';
import { useFormatter } from '@/lib/format';

import { BUILDING_SOURCE } from './buildingSource';
import { formatFloorLabel } from './floorLabel';
import { UNIT_TYPES, type UnitFormInput, type UnitValues } from './propertySchemas';

interface UnitFieldsProps {
  form: ZodForm<UnitFormInput, UnitValues>;
  /** A saved unit can move only between the floors of its building. */
  isBuildingFixed?: boolean;
}

export function UnitFields({ form, isBuildingFixed }: UnitFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const building = useWatch({ control, name: 'buildingId' });

  return (
    <>
      <RecordPickerField
        control={control}
        name="buildingId"
        label={t('properties.building.title')}
        isDisabled={isBuildingFixed}
        onSelect={() => form.setValue('floorId', null)}
        source={BUILDING_SOURCE}
      />
      <RecordPickerField
        control={control}
        name="floorId"
        label={t('properties.floor.title')}
        isDisabled={!building}
        source={{
          endpointName: 'listFloors',
          args: { buildingId: building?.id },
          icon: 'layers-outline',
          hasSearch: false,
          toOption: ({ id, label }) => ({ id, label: formatFloorLabel(t, formatter, label) }),
        }}
      />
      <TextField
        control={control}
        name="code"
        label={t('properties.unit.code')}
        content="identifier"
        returnKeyType="default"
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('properties.unit.type')}
        options={UNIT_TYPES.map((value) => ({ value, label: t(`properties.unitTypes.${value}`) }))}
      />
    </>
  );
}
