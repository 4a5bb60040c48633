import Big from 'big.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/rent/AmountRow';
import { CollapsedRowGroup } from '@/components/rent/CollapsedRowGroup';
import { AmountText, Button, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import type { SchedulePreview } from '@/store/api';

import { type ContractFormState, optionalVatRateSchema, type ScheduleRow } from './contractSchema';
import {
  addChequeNumbers,
  addVat,
  getNextChequeNumber,
  getScheduleRows,
  sumAmounts,
} from './rentTerms';
import { ScheduleRowSheet } from './ScheduleRowSheet';

interface ScheduleEditorProps {
  form: ContractFormState;
  preview: SchedulePreview;
  termsKey: string;
  hasCheques: boolean;
}

export function ScheduleEditor({ form, preview, termsKey, hasCheques }: ScheduleEditorProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { currencyDecimals } = useActiveCompany().company;
  const [editedIndex, setEditedIndex] = useState(-1);
  const [editedSchedule, vatRateText, endDate] = useWatch({
    control: form.control,
    name: ['editedSchedule', 'vatRate', 'endDate'],
  });
  const vatRate = optionalVatRateSchema.safeParse(vatRateText).data ?? '0';
  const rows = getScheduleRows(preview, termsKey, editedSchedule);
  const displayedRows = addChequeNumbers(rows, preview).map((row) => ({
    ...row,
    totalAmount: addVat(row.amount, vatRate, currencyDecimals),
  }));
  const shortfall = Big(preview.amount).minus(sumAmounts(rows.map(({ amount }) => amount)));
  const balancedLastAmount = shortfall.plus(rows.at(-1)?.amount ?? 0);

  const isAdding = editedIndex === rows.length;
  const newRow: ScheduleRow = {
    dueDate: rows.at(-1)?.dueDate ?? endDate,
    amount: shortfall.gt(0) ? shortfall.toFixed(currencyDecimals) : '',
    chequeNumber: getNextChequeNumber(displayedRows, preview),
  };
  const editedRow = isAdding ? newRow : displayedRows[editedIndex];

  function setRows(changedRows: ScheduleRow[]) {
    form.setValue('editedSchedule', { termsKey, rows: changedRows }, { shouldDirty: true });
  }

  function changeRow(rowIndex: number, changes: Partial<ScheduleRow>) {
    setRows(rows.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)));
  }

  function removeEditedRow() {
    setRows(rows.filter((_row, index) => index !== editedIndex));
    setEditedIndex(-1);
  }

  return (
    <>
      <Text variant="caption" color="muted">
        {t('rent.plan.editHint')}
      </Text>
      <CollapsedRowGroup>
        {displayedRows.map(({ dueDate, totalAmount, chequeNumber }, index) => (
          <ListRow
            key={index}
            title={formatDate(dueDate)}
            subtitle={chequeNumber && t('cheques.name', { number: chequeNumber })}
            trailing={<AmountText amount={totalAmount} hideCurrency />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </CollapsedRowGroup>
      <Button
        variant="text"
        icon="add"
        label={t('rent.plan.addRow')}
        isAvailableOffline
        onPress={() => setEditedIndex(rows.length)}
      />
      {!shortfall.eq(0) && (
        <Notice
          tone="warning"
          message={t(shortfall.gt(0) ? 'rent.plan.shortfall' : 'rent.plan.excess', {
            amount: shortfall.abs().toFixed(),
          })}
          action={
            balancedLastAmount.gt(0) && {
              label: t('rent.plan.adjustLast'),
              isAvailableOffline: true,
              onPress: () =>
                changeRow(rows.length - 1, {
                  amount: balancedLastAmount.toFixed(currencyDecimals),
                }),
            }
          }
        />
      )}
      <RowGroup>
        <AmountRow
          label={t(Big(vatRate).gt(0) ? 'rent.plan.totalWithVat' : 'rent.plan.total')}
          amount={sumAmounts(displayedRows.map(({ totalAmount }) => totalAmount)).toFixed()}
        />
      </RowGroup>
      {editedRow && (
        <ScheduleRowSheet
          title={
            isAdding
              ? t('rent.plan.addRow')
              : t('rent.plan.rowTitle', { position: editedIndex + 1, total: rows.length })
          }
          row={editedRow}
          maximumDate={endDate}
          hasCheque={hasCheques}
          onSave={(row) => (isAdding ? setRows([...rows, row]) : changeRow(editedIndex, row))}
          onRemove={!isAdding && rows.length > 1 ? removeEditedRow : undefined}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </>
  );
}
