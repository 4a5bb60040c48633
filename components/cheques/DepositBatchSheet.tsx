import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBankAccountSource } from '@/components/bankAccounts/useBankAccountSource';
import {
  DateField,
  FormSheet,
  Notice,
  RecordPickerField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { recordIdSchema, type RecordOption, selectionSchema } from '@/lib/validation';
import { useCreateDepositBatchMutation } from '@/store/api';

import type { ChequeBatch } from './ChequeSelectionScreen';

const schema = z.object({ bankAccountId: recordIdSchema, date: selectionSchema });

interface DepositBatchSheetProps extends ChequeBatch {
  defaultBankAccount: RecordOption | null;
}

export function DepositBatchSheet({
  chequeIds,
  amount,
  defaultBankAccount,
  onClose,
}: DepositBatchSheetProps) {
  const { t } = useTranslation();
  const { today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const bankAccountSource = useBankAccountSource();
  const [createDepositBatch] = useCreateDepositBatchMutation();
  const form = useZodForm(schema, { bankAccountId: defaultBankAccount, date: today });

  async function depositCheques(values: z.output<typeof schema>) {
    const depositBatchInput = { ...values, chequeIds };
    const { id } = await createDepositBatch({ depositBatchInput }).unwrap();
    showSuccess(t('cheques.batchDeposit.success'));
    onClose();
    router.replace(`/deposit-batches/${id}`);
  }

  return (
    <FormSheet
      title={t('cheques.batchDeposit.title')}
      form={form}
      submitLabel={t('cheques.transitions.deposit.confirm')}
      onSubmit={depositCheques}
      onClose={onClose}
    >
      <Notice
        icon="wallet"
        message={t('cheques.selection.summary', {
          cheques: t('cheques.count', { count: chequeIds.length }),
          amount,
        })}
      />
      <RecordPickerField
        control={form.control}
        name="bankAccountId"
        label={t('cheques.fields.bankAccount')}
        source={bankAccountSource}
      />
      <DateField
        control={form.control}
        name="date"
        label={t('cheques.fields.date')}
        maximumDate={today}
      />
    </FormSheet>
  );
}
