import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, FilterChips } from '@/components/ui';
import { getEndDate } from '@/lib/dates';

import type { ContractFormState } from './contractSchema';

const PRESET_MONTH_COUNTS = [6, 12, 24, 36, 60] as const;

interface TermFieldsProps {
  form: ContractFormState;
  minimumStartDate?: string;
}

function findPreset(startDate: string, endDate: string) {
  return PRESET_MONTH_COUNTS.find((monthCount) => getEndDate(startDate, monthCount) === endDate);
}

export function TermFields({ form, minimumStartDate }: TermFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  function applyPreset(firstDate: string, monthCount: number | undefined) {
    if (!monthCount) return;
    form.setValue('endDate', getEndDate(firstDate, monthCount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('contracts.fields.startDate')}
          minimumDate={minimumStartDate}
          onSelect={(date, previousDate) => applyPreset(date, findPreset(previousDate, endDate))}
        />
        <DateField control={control} name="endDate" label={t('contracts.fields.endDate')} />
      </FieldRow>
      <FilterChips
        options={PRESET_MONTH_COUNTS.map((value) => ({
          value,
          label: t(`contracts.termPresets.${value}`),
        }))}
        value={findPreset(startDate, endDate)}
        onChange={(monthCount) => applyPreset(startDate, monthCount)}
      />
    </>
  );
}
