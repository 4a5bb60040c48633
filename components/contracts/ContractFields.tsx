import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePartySource } from '@/components/parties/usePartySource';
import { useUnitSource } from '@/components/properties/useUnitSource';
import {
  AmountField,
  FieldRow,
  RecordListField,
  RecordPickerField,
  SelectField,
  TextField,
} from '@/components/ui';

import { type ContractFormState, PAYMENT_INTERVALS } from './contractSchema';
import { PaymentPlanFields } from './PaymentPlanFields';
import { RentAmountField } from './RentAmountField';
import { TermFields } from './TermFields';
import { useSuggestedVatRate } from './useSuggestedVatRate';

interface ContractFieldsProps {
  form: ContractFormState;
  /** What a lease shows of its payments. */
  planMode: 'withCheques' | 'scheduleOnly' | 'hidden';
  isUnitFixed?: boolean;
  minimumStartDate?: string;
}

export function ContractFields({
  form,
  planMode,
  isUnitFixed,
  minimumStartDate,
}: ContractFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const { getVatRate } = useSuggestedVatRate();
  const partySource = usePartySource();
  const unitSource = useUnitSource();
  const unit = useWatch({ control, name: 'unitId' });

  function suggestVatRate(unitType?: string) {
    if (!form.getFieldState('vatRate').isDirty) form.setValue('vatRate', getVatRate(unitType));
  }

  return (
    <>
      <RecordListField
        control={control}
        name="partyIds"
        label={t('contracts.fields.parties')}
        addLabel={t('contracts.addParty')}
        source={partySource}
      />
      <RecordPickerField
        control={control}
        name="unitId"
        label={t('contracts.fields.unit')}
        source={unitSource}
        isOptional={!isUnitFixed}
        isDisabled={isUnitFixed}
        onSelect={(_option, item) => planMode === 'withCheques' && suggestVatRate(item?.type)}
      />
      <TermFields form={form} minimumStartDate={minimumStartDate} />
      <RentAmountField form={form} />
      <SelectField
        control={control}
        name="paymentIntervalMonths"
        label={t('contracts.fields.paymentInterval')}
        options={PAYMENT_INTERVALS.map((value) => ({
          value,
          label: t(`contracts.intervals.${value}`),
        }))}
      />
      <FieldRow>
        <AmountField
          control={control}
          name="depositAmount"
          label={t('contracts.fields.depositAmount')}
          isOptional
        />
        <AmountField
          control={control}
          name="vatRate"
          label={t('contracts.fields.vatRate')}
          unit="%"
          isOptional
        />
      </FieldRow>
      {unit && planMode !== 'hidden' && (
        <PaymentPlanFields form={form} hasCheques={planMode === 'withCheques'} />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('contracts.fields.notes')}
        multiline
        isOptional
      />
    </>
  );
}
