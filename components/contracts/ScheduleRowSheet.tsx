import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField, Button, DateField, FormSheet, TextField, useZodForm } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import {
  createAmountSchema,
  createIdentifierSchema,
  createOptionalSchema,
  selectionSchema,
} from '@/lib/validation';

import type { ScheduleRow } from './contractSchema';

interface ScheduleRowSheetProps {
  title: string;
  row: ScheduleRow;
  maximumDate: string;
  hasCheque: boolean;
  onSave: (row: ScheduleRow) => void;
  /** Absent for a row that cannot be removed. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ScheduleRowSheet({
  title,
  row,
  maximumDate,
  hasCheque,
  onSave,
  onRemove,
  onClose,
}: ScheduleRowSheetProps) {
  const { t } = useTranslation();
  const { company } = useActiveCompany();
  const form = useZodForm(
    z.object({
      dueDate: selectionSchema,
      amount: createAmountSchema(company.currencyDecimals),
      chequeNumber: createOptionalSchema(createIdentifierSchema()),
    }),
    { dueDate: row.dueDate, amount: row.amount, chequeNumber: row.chequeNumber ?? '' },
  );

  async function saveRow({ chequeNumber, ...installment }: Required<ScheduleRow>) {
    // An unchanged number keeps following the series.
    const isRenumbered = chequeNumber !== (row.chequeNumber ?? null);
    onSave(isRenumbered ? { ...installment, chequeNumber } : installment);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('common.actions.done')}
      onSubmit={saveRow}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="dueDate"
        label={t('rent.fields.dueDate')}
        maximumDate={maximumDate}
      />
      <AmountField control={form.control} name="amount" label={t('rent.fields.amountBeforeVat')} />
      {hasCheque && (
        <TextField
          control={form.control}
          name="chequeNumber"
          label={t('rent.fields.chequeNumber')}
          hint={t('rent.plan.noChequeHint')}
          content="identifier"
          inputMode="numeric"
          returnKeyType="done"
          isOptional
        />
      )}
      {onRemove && (
        <Button
          variant="text"
          label={t('rent.plan.removeRow')}
          isDestructive
          isAvailableOffline
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
