import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField, FormSheet, goBack, Notice, useSnackbar, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { selectionSchema } from '@/lib/validation';
import { useClearChequesMutation } from '@/store/api';

import { type ChequeDirection, getTransitionKey } from './chequeRules';
import type { ChequeBatch } from './ChequeSelectionScreen';

const schema = z.object({ date: selectionSchema });

interface BatchClearingSheetProps extends ChequeBatch {
  direction: ChequeDirection;
}

export function BatchClearingSheet({
  chequeIds,
  amount,
  direction,
  onClose,
}: BatchClearingSheetProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [clearCheques] = useClearChequesMutation();
  const form = useZodForm(schema, { date: today });
  const cheques = t('cheques.count', { count: chequeIds.length });

  async function submitClearing({ date }: z.output<typeof schema>) {
    await clearCheques({ batchClearingInput: { chequeIds, date } }).unwrap();
    showSuccess(t(`cheques.batchClearing.success.${direction}`));
    onClose();
    goBack();
  }

  return (
    <FormSheet
      title={t(`cheques.batchClearing.title.${direction}`)}
      form={form}
      submitLabel={t(`${getTransitionKey('clear', direction)}.confirm`)}
      onSubmit={submitClearing}
      onClose={onClose}
    >
      <Notice message={t(`cheques.batchClearing.message.${direction}`, { cheques, amount })} />
      <DateField
        control={form.control}
        name="date"
        label={t('cheques.fields.date')}
        maximumDate={today}
      />
    </FormSheet>
  );
}
