import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { BottomSheet, Button, DateField, FieldRow, useZodForm } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { selectionSchema, toMessageKey } from '@/lib/validation';

import type { DateRange } from './periods';

const dateRangeSchema = z
  .object({ dateFrom: selectionSchema, dateTo: selectionSchema })
  .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo, {
    path: ['dateTo'],
    error: toMessageKey('reports.periods.endBeforeStart'),
  });

interface DateRangeSheetProps {
  initialRange: Partial<DateRange>;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(dateRangeSchema, {
    dateFrom: initialRange.dateFrom ?? '',
    dateTo: initialRange.dateTo ?? '',
  });

  const applyRange = handleSubmit((range) => {
    onApply(range);
    onClose();
  });

  return (
    <BottomSheet title={t('reports.periods.customTitle')} onClose={onClose}>
      <View style={styles.content}>
        <FieldRow>
          <DateField control={control} name="dateFrom" label={t('reports.periods.from')} />
          <DateField control={control} name="dateTo" label={t('reports.periods.to')} />
        </FieldRow>
        <Button label={t('reports.periods.apply')} isAvailableOffline onPress={applyRange} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
