import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FieldRow, IntegerField, Notice } from '@/components/ui';

import { GROUND_FLOOR_LABEL } from './floorLabel';
import { floorBatchSchema, UNIT_TYPES } from './propertySchemas';

interface FloorBatchFieldsProps<Input extends FieldValues, Output> {
  /** The control of a form that has the fields of `floorBatchSchema`. */
  control: Control<Input, unknown, Output>;
}

/** Returns the code that the server gives to a generated unit. */
function formatUnitCode(level: number, unitNumber: number): string {
  return `${level || GROUND_FLOOR_LABEL}${String(unitNumber).padStart(2, '0')}`;
}

function FloorBatchPreview<Input extends FieldValues, Output>({
  control,
}: FloorBatchFieldsProps<Input, Output>) {
  const { t } = useTranslation();
  const batch = floorBatchSchema.safeParse(useWatch({ control })).data;
  if (!batch?.unitsPerFloor) return null;

  const { floorCount, unitsPerFloor, firstLevel } = batch;
  return (
    <Notice
      message={t('properties.batch.preview', {
        units: t('properties.unitCount', { count: floorCount * unitsPerFloor }),
        firstCode: formatUnitCode(firstLevel, 1),
        lastCode: formatUnitCode(firstLevel + floorCount - 1, unitsPerFloor),
      })}
    />
  );
}

export function FloorBatchFields<Input extends FieldValues, Output>({
  control,
}: FloorBatchFieldsProps<Input, Output>) {
  const { t } = useTranslation();
  const getFieldProps = (name: keyof typeof floorBatchSchema.shape) => ({
    control,
    name: name as FieldPath<Input>,
  });

  return (
    <>
      <FieldRow>
        <IntegerField {...getFieldProps('floorCount')} label={t('properties.batch.floorCount')} />
        <IntegerField
          {...getFieldProps('unitsPerFloor')}
          label={t('properties.batch.unitsPerFloor')}
        />
      </FieldRow>
      <IntegerField
        {...getFieldProps('firstLevel')}
        label={t('properties.batch.firstLevel')}
        hint={t('properties.batch.firstLevelHint')}
        returnKeyType="default"
      />
      <ChoiceField
        {...getFieldProps('unitType')}
        label={t('properties.unit.type')}
        options={UNIT_TYPES.map((value) => ({ value, label: t(`properties.unitTypes.${value}`) }))}
      />
      <FloorBatchPreview control={control} />
    </>
  );
}
