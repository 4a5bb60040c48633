import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, TextField, useSnackbar, useZodForm } from '@/components/ui';

import { voidSchema, type VoidValues } from './rentSchemas';

interface VoidSheetProps {
  /** Also the label of the button. */
  title: string;
  message: string;
  successMessage: string;
  onVoid: (values: VoidValues) => Promise<unknown>;
  onClose: () => void;
}

export function VoidSheet({ title, message, successMessage, onVoid, onClose }: VoidSheetProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const form = useZodForm(voidSchema, { reason: '' });

  async function submitVoid(values: VoidValues) {
    await onVoid(values);
    showSuccess(successMessage);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={title}
      isDestructive
      onSubmit={submitVoid}
      onClose={onClose}
    >
      <Notice tone="warning" message={message} />
      <TextField
        control={form.control}
        name="reason"
        label={t('rent.fields.reason')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
