import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type FloorResponse, useCreateFloorMutation, useUpdateFloorMutation } from '@/store/api';

import { floorSchema, type FloorValues } from './propertySchemas';

interface FloorSheetProps {
  buildingId: string;
  /** The floor to rename. Without it, the form creates one. */
  floor?: FloorResponse;
  onClose: () => void;
}

export function FloorSheet({ buildingId, floor, onClose }: FloorSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [createFloor] = useCreateFloorMutation();
  const [updateFloor] = useUpdateFloorMutation();
  const version = useInitialValue(floor?.version);
  const form = useZodForm(floorSchema, { label: floor?.label ?? '' });

  async function saveFloor({ label }: FloorValues) {
    if (floor) await updateFloor({ id: floor.id, floorUpdate: { label, version } }).unwrap();
    else await createFloor({ floorInput: { buildingId, label } }).unwrap();
    showSuccess(t('properties.floor.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t(floor ? 'properties.floor.edit' : 'properties.floor.new')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveFloor}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('properties.floor.label')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
