import Big from 'big.js';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  ChoiceField,
  DateField,
  FormScreen,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { type LeaseAccount, useCreateReceiptMutation } from '@/store/api';

import { LeaseHeaderRow } from './LeaseHeaderRow';
import { OwnBankAccountField } from './OwnBankAccountField';
import {
  createReceiptSchema,
  RECEIPT_METHODS,
  RECEIPT_PURPOSES,
  type ReceiptValues,
} from './rentSchemas';
import { useDefaultBankAccount } from './useDefaultBankAccount';

interface ReceiptFormProps {
  contractId: string;
  account: LeaseAccount;
  initialPurpose: ReceiptValues['purpose'];
  /** Replaces the suggested amount. */
  initialAmount?: string;
}

/** Returns what the tenant owes today, or else the next charge, or else blank text. */
function suggestAmount(account: LeaseAccount, purpose: ReceiptValues['purpose']): string {
  const amounts =
    purpose === 'deposit'
      ? [account.depositDue]
      : [account.balance, ...account.charges.map(({ unpaidAmount }) => unpaidAmount)];
  return amounts.find((amount) => Big(amount).gt(0)) ?? '';
}

export function ReceiptForm({
  contractId,
  account,
  initialPurpose,
  initialAmount,
}: ReceiptFormProps) {
  const { t } = useTranslation();
  const { company, today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [createReceipt] = useCreateReceiptMutation();
  const form = useZodForm(createReceiptSchema(company.currencyDecimals), {
    purpose: initialPurpose,
    amount: initialAmount ?? suggestAmount(account, initialPurpose),
    date: today,
    paymentMethod: 'transfer',
    bankAccountId: null,
    reference: '',
    notes: '',
  });
  useDefaultBankAccount(form);
  const { control } = form;
  const [purpose, paymentMethod] = useWatch({ control, name: ['purpose', 'paymentMethod'] });
  const isCash = paymentMethod === 'cash';
  const dueAmount = purpose === 'deposit' ? account.depositDue : account.balance;

  function changeSuggestedAmount(newPurpose: ReceiptValues['purpose']) {
    if (form.getValues('amount') !== suggestAmount(account, purpose)) return;
    form.setValue('amount', suggestAmount(account, newPurpose));
  }

  async function saveReceipt(values: ReceiptValues) {
    const receiptInput = {
      ...values,
      contractId,
      ...(isCash && { bankAccountId: null, reference: null }),
    };
    const { id } = await createReceipt({ receiptInput }).unwrap();
    router.replace(`/receipts/${id}`);
    showSuccess(t('rent.receipts.saved'));
  }

  return (
    <FormScreen title={t('rent.receipts.new')} form={form} onSubmit={saveReceipt}>
      <LeaseHeaderRow contractId={contractId} />
      <ChoiceField
        control={control}
        name="purpose"
        label={t('rent.fields.purpose')}
        options={RECEIPT_PURPOSES.map((value) => ({ value, label: t(`rent.purposes.${value}`) }))}
        onSelect={changeSuggestedAmount}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('rent.fields.amount')}
        hint={
          Big(dueAmount).gt(0)
            ? t('rent.receipts.dueHint', { amount: dueAmount })
            : t('rent.receipts.nothingDueHint')
        }
      />
      <DateField control={control} name="date" label={t('rent.fields.date')} maximumDate={today} />
      <ChoiceField
        control={control}
        name="paymentMethod"
        label={t('rent.fields.paymentMethod')}
        options={RECEIPT_METHODS.map((value) => ({
          value,
          label: t(`rent.paymentMethods.${value}`),
        }))}
      />
      {!isCash && (
        <>
          <OwnBankAccountField
            control={control}
            name="bankAccountId"
            label={t('rent.fields.receivingAccount')}
          />
          <TextField
            control={control}
            name="reference"
            label={t('rent.fields.reference')}
            content="identifier"
            isOptional
          />
        </>
      )}
      <TextField
        control={control}
        name="notes"
        label={t('rent.fields.notes')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
