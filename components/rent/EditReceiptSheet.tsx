import { useTranslation } from 'react-i18next';

import { FormSheet, Text, TextField, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type ReceiptResponse, useUpdateReceiptMutation } from '@/store/api';

import { receiptUpdateSchema, type ReceiptUpdateValues } from './rentSchemas';

interface EditReceiptSheetProps {
  receipt: ReceiptResponse;
  onClose: () => void;
}

export function EditReceiptSheet({ receipt, onClose }: EditReceiptSheetProps) {
  const { id, version, chequeId, reference, notes } = useInitialValue(receipt);
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateReceipt] = useUpdateReceiptMutation();
  const form = useZodForm(receiptUpdateSchema, { reference: reference ?? '', notes: notes ?? '' });

  async function saveReceipt(values: ReceiptUpdateValues) {
    await updateReceipt({ id, receiptUpdate: { ...values, version } }).unwrap();
    onClose();
    showSuccess(t('rent.receipts.updated'));
  }

  return (
    <FormSheet
      title={t('rent.receipts.edit')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveReceipt}
      onClose={onClose}
    >
      {!chequeId && (
        <TextField
          control={form.control}
          name="reference"
          label={t('rent.fields.reference')}
          content="identifier"
          isOptional
        />
      )}
      <TextField
        control={form.control}
        name="notes"
        label={t('rent.fields.notes')}
        multiline
        isOptional
      />
      <Text variant="caption" color="muted">
        {t('rent.receipts.editHint')}
      </Text>
    </FormSheet>
  );
}
