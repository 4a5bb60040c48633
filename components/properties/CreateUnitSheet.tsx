import { useTranslation } from 'react-i18next';

import { type CreateRecordSheetProps, FormSheet, useZodForm } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { useCreateUnitMutation } from '@/store/api';

import { EMPTY_UNIT, unitSchema, type UnitValues } from './propertySchemas';
import { UnitFields } from './UnitFields';
import { toUnitOption } from './unitOption';

export function CreateUnitSheet({ initialText, onCreated, onClose }: CreateRecordSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [createUnit] = useCreateUnitMutation();
  const form = useZodForm(unitSchema, { ...EMPTY_UNIT, code: initialText });

  async function saveUnit({ floorId, code, type }: UnitValues) {
    const unit = await createUnit({ unitInput: { floorId, code, type } }).unwrap();
    onCreated(toUnitOption(formatter, unit));
  }

  return (
    <FormSheet
      title={t('properties.unit.new')}
      form={form}
      submitLabel={t('common.actions.add')}
      onSubmit={saveUnit}
      onClose={onClose}
    >
      <UnitFields form={form} />
    </FormSheet>
  );
}
