import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  DateField,
  FilterChips,
  FormScreen,
  goBack,
  TextField,
  useSnackbar,
  useZodForm,
} from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useCreateFeeMutation } from '@/store/api';

import { LeaseHeaderRow } from './LeaseHeaderRow';
import { createFeeSchema, type FeeValues } from './rentSchemas';

const SUGGESTION_NAMES = ['bounce', 'late', 'damage', 'termination'] as const;

export function FeeForm({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  const { company, today } = useActiveCompany();
  const { showSuccess } = useSnackbar();
  const [createFee] = useCreateFeeMutation();
  const form = useZodForm(createFeeSchema(company.currencyDecimals), {
    amount: '',
    description: '',
    dueDate: today,
  });
  const { control } = form;
  const suggestions = SUGGESTION_NAMES.map((name) => t(`rent.fees.suggestions.${name}`));

  async function saveFee(values: FeeValues) {
    await createFee({ feeInput: { ...values, contractId } }).unwrap();
    goBack();
    showSuccess(t('rent.fees.saved'));
  }

  return (
    <FormScreen title={t('rent.fees.new')} form={form} onSubmit={saveFee}>
      <LeaseHeaderRow contractId={contractId} />
      <AmountField control={control} name="amount" label={t('rent.fields.amount')} />
      <TextField
        control={control}
        name="description"
        label={t('rent.fields.description')}
        returnKeyType="default"
      />
      <Watch
        control={control}
        name="description"
        render={(description) => (
          <FilterChips
            options={suggestions.map((text) => ({ value: text, label: text }))}
            value={description}
            onChange={(text) =>
              form.setValue('description', text, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('rent.fields.date')}
        maximumDate={today}
      />
    </FormScreen>
  );
}
