import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BankField } from '@/components/bankAccounts/BankField';
import {
  AmountField,
  ChoiceField,
  DateField,
  FieldRow,
  FormScreen,
  goBack,
  Notice,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useFormatter } from '@/lib/format';
import { type ChequeResponse, useCreateChequeMutation, useUpdateChequeMutation } from '@/store/api';

import { ChequeLinkFields } from './ChequeLinkFields';
import { CHEQUE_DIRECTIONS } from './chequeRules';
import { type ChequeValues, createChequeSchema, toChequeFormInput } from './chequeSchema';
import { ChequeWarnings } from './ChequeWarnings';

interface ChequeFormProps {
  title: string;
  /** The cheque to edit, or without an `id` the prefilled fields of a new one. */
  cheque: Partial<ChequeResponse>;
}

export function ChequeForm({ title, cheque }: ChequeFormProps) {
  const { id, replacedChequeId, replacedChequeNumber } = cheque;
  const { t } = useTranslation();
  const { company, today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [createCheque] = useCreateChequeMutation();
  const [updateCheque] = useUpdateChequeMutation();
  const version = useInitialValue(cheque.version);
  const form = useZodForm(
    createChequeSchema(company.currencyDecimals),
    toChequeFormInput(useFormatter(), today, cheque),
  );
  const { control } = form;

  async function saveCheque({ direction, ...values }: ChequeValues) {
    if (id) {
      await updateCheque({ id, chequeUpdate: { ...values, version } }).unwrap();
      goBack();
    } else {
      const chequeInput = { ...values, direction, replacedChequeId };
      const created = await createCheque({ chequeInput }).unwrap();
      router.replace(`/cheques/${created.id}`);
    }
    showSuccess(t('cheques.saved'));
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveCheque}>
      {!id && !!replacedChequeId && (
        <Notice message={t('cheques.replacement.notice', { number: replacedChequeNumber })} />
      )}
      {!id && !replacedChequeId && (
        <ChoiceField
          control={control}
          name="direction"
          label={t('cheques.fields.direction')}
          options={CHEQUE_DIRECTIONS.map((value) => ({
            value,
            label: t(`cheques.directions.${value}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="number"
        label={t('cheques.fields.number')}
        content="identifier"
        inputMode="numeric"
      />
      <BankField control={control} name="bank" label={t('cheques.fields.bank')} />
      <FieldRow>
        <AmountField control={control} name="amount" label={t('cheques.fields.amount')} />
        <DateField control={control} name="dueDate" label={t('cheques.fields.dueDate')} />
      </FieldRow>
      <ChequeWarnings control={control} chequeId={id} />
      <ChequeLinkFields form={form} startsWithLease={Boolean(cheque.unitCode)} />
      <TextField
        control={control}
        name="notes"
        label={t('cheques.fields.notes')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
