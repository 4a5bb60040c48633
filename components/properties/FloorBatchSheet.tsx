import { useTranslation } from 'react-i18next';

import { FormSheet, useSnackbar, useZodForm } from '@/components/ui';
import { useCreateFloorBatchMutation } from '@/store/api';

import { FloorBatchFields } from './FloorBatchFields';
import { EMPTY_FLOOR_BATCH, floorBatchSchema, type FloorBatchValues } from './propertySchemas';

interface FloorBatchSheetProps {
  buildingId: string;
  /** The level above the building's top floor. */
  nextLevel: number;
  onClose: () => void;
}

export function FloorBatchSheet({ buildingId, nextLevel, onClose }: FloorBatchSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [createFloorBatch] = useCreateFloorBatchMutation();
  const form = useZodForm(floorBatchSchema, {
    ...EMPTY_FLOOR_BATCH,
    firstLevel: String(nextLevel),
  });

  async function saveFloors(floorBatchInput: FloorBatchValues) {
    await createFloorBatch({ id: buildingId, floorBatchInput }).unwrap();
    showSuccess(t('properties.batch.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('properties.batch.title')}
      form={form}
      submitLabel={t('common.actions.add')}
      onSubmit={saveFloors}
      onClose={onClose}
    >
      <FloorBatchFields control={form.control} />
    </FormSheet>
  );
}
