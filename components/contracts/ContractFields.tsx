import { useTranslation } from 'react-i18next';

import { usePartySource } from '@/components/parties/usePartySource';
import { useUnitSource } from '@/components/properties/useUnitSource';
import {
  AmountField,
  DateField,
  FieldRow,
  RecordListField,
  RecordPickerField,
  SelectField,
  TextField,
  type ZodForm,
} from '@/components/ui';

import { type ContractFormInput, type ContractValues, PAYMENT_INTERVALS } from './contractSchema';
import { getDefaultEndDate } from './contractTerm';

interface ContractFieldsProps {
  form: ZodForm<ContractFormInput, ContractValues>;
}

export function ContractFields({ form }: ContractFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const partySource = usePartySource();
  const unitSource = useUnitSource();

  /** A one-year term stays one year when its start moves. */
  function moveEndDate(startDate: string, previousStartDate: string) {
    if (form.getValues('endDate') !== getDefaultEndDate(previousStartDate)) return;
    form.setValue('endDate', getDefaultEndDate(startDate));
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
        isOptional
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('contracts.fields.startDate')}
          onSelect={moveEndDate}
        />
        <DateField control={control} name="endDate" label={t('contracts.fields.endDate')} />
      </FieldRow>
      <AmountField
        control={control}
        name="amount"
        label={t('contracts.fields.amount')}
        hint={t('contracts.fields.amountHint')}
      />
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
