import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  Checkbox,
  ListRow,
  StatusChip,
  Text,
  useAction,
} from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import {
  type HolidayResponse,
  type HolidaySuggestion,
  useCreateHolidaysMutation,
} from '@/store/api';

import { formatHolidayDates, getHolidayName } from './holidayText';

interface PublicHolidaysSheetProps {
  suggestions: HolidaySuggestion[];
  onSaved: (holidays: HolidayResponse[]) => void;
  onClose: () => void;
}

export function PublicHolidaysSheet({ suggestions, onSaved, onClose }: PublicHolidaysSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runAction, isRunning } = useAction();
  const [createHolidays] = useCreateHolidaysMutation();
  const [isExcludedByDate, setIsExcludedByDate] = useState<Record<string, boolean>>({});
  const items = suggestions
    .filter(({ date }) => !isExcludedByDate[date])
    .map(({ name, nameAr, date, endDate }) => ({ name, nameAr, date, endDate }));

  return (
    <BottomSheet title={t('companySettings.suggestions.title')} onClose={onClose}>
      <ScrollView>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.date}
            title={getHolidayName(formatter, suggestion)}
            subtitle={formatHolidayDates(formatter, suggestion)}
            trailing={
              suggestion.isEstimated && (
                <StatusChip tone="warning" label={t('companySettings.suggestions.estimated')} />
              )
            }
            accessory={
              <Checkbox
                label={getHolidayName(formatter, suggestion)}
                isChecked={!isExcludedByDate[suggestion.date]}
                onChange={(isChecked) =>
                  setIsExcludedByDate({ ...isExcludedByDate, [suggestion.date]: !isChecked })
                }
              />
            }
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {suggestions.some(({ isEstimated }) => isEstimated) && (
          <Text variant="caption" color="muted">
            {t('companySettings.suggestions.note')}
          </Text>
        )}
        <Button
          label={t('companySettings.suggestions.submit')}
          isDisabled={items.length === 0}
          isLoading={isRunning}
          onPress={() =>
            runAction({
              request: () => createHolidays({ holidayBatchInput: { items } }).unwrap(),
              successMessage: t('companySettings.suggestions.saved'),
              onSuccess: (page) => {
                onSaved(page.items);
                onClose();
              },
            })
          }
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
