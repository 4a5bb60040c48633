import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField, FormSheet, useZodForm } from '@/components/ui';
import { createOptionalSchema, selectionSchema, toMessageKey } from '@/lib/validation';

const dateRangeSchema = z
  .object({
    dateFrom: createOptionalSchema(selectionSchema),
    dateTo: createOptionalSchema(selectionSchema),
  })
  .refine(({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo, {
    path: ['dateTo'],
    message: toMessageKey('audit.filters.endBeforeStart'),
  });

export type DateRange = z.output<typeof dateRangeSchema>;

interface DateFilterSheetProps {
  dates?: DateRange;
  onApply: (dates?: DateRange) => void;
  onClose: () => void;
}

export function DateFilterSheet({ dates, onApply, onClose }: DateFilterSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(dateRangeSchema, {
    dateFrom: dates?.dateFrom ?? '',
    dateTo: dates?.dateTo ?? '',
  });

  return (
    <FormSheet
      title={t('audit.filters.date')}
      form={form}
      submitLabel={t('audit.filters.apply')}
      onSubmit={async (range) => onApply((range.dateFrom ?? range.dateTo) ? range : undefined)}
      onClose={onClose}
    >
      {(['dateFrom', 'dateTo'] as const).map((name) => (
        <DateField
          key={name}
          control={form.control}
          name={name}
          label={t(`audit.filters.${name}`)}
          isOptional
        />
      ))}
    </FormSheet>
  );
}
