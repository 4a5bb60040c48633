import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, SegmentedTabs } from '@/components/ui';

import type { ContractFormState, RentTerms } from './contractSchema';
import { useSchedulePreview } from './useSchedulePreview';

const AMOUNT_BASES = ['total', 'monthly'] as const;

interface RentAmountFieldProps {
  form: ContractFormState;
}

/** The rent, typed either for the whole term or for one month. */
export function RentAmountField({ form }: RentAmountFieldProps) {
  const { t } = useTranslation();
  const preview = useSchedulePreview(form).query.currentData;
  const { field: basis } = useController({ control: form.control, name: 'amountBasis' });
  const isMonthly = basis.value === 'monthly';
  const lastConversion = useRef<{ inputsKey: string; total: string }>(null);
  const getInputsKey = () => form.getValues(['amount', 'startDate', 'endDate']).join();

  /** A rounded monthly rent may not multiply back to the total that it was derived from. */
  function getTotal() {
    const conversion = lastConversion.current;
    return conversion?.inputsKey === getInputsKey() ? conversion.total : preview?.amount;
  }

  function changeBasis(value: RentTerms['amountBasis']) {
    if (value === basis.value) return;
    if (value === 'total') {
      form.setValue('amount', getTotal() ?? form.getValues('amount'));
    } else if (preview) {
      form.setValue('amount', preview.monthlyRent);
      lastConversion.current = { inputsKey: getInputsKey(), total: preview.amount };
    }
    basis.onChange(value);
  }

  function getHint() {
    if (!preview)
      return t(isMonthly ? 'contracts.fields.monthlyRentHint' : 'contracts.fields.amountHint');
    return isMonthly
      ? t('contracts.fields.totalHint', { amount: preview.amount })
      : t('contracts.fields.perMonthHint', { amount: preview.monthlyRent });
  }

  return (
    <>
      <SegmentedTabs
        options={AMOUNT_BASES.map((value) => ({
          value,
          label: t(`contracts.amountBases.${value}`),
        }))}
        value={basis.value}
        onChange={changeBasis}
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t(isMonthly ? 'contracts.fields.monthlyRent' : 'contracts.fields.amount')}
        hint={getHint()}
      />
    </>
  );
}
