import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { toCalendarDate } from '@/lib/dates';
import { useAppTheme } from '@/lib/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode, as is the argument of `onConfirm`. */
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** iOS shows the nearest allowed date, but confirms the initial one if the wheel has not moved. */
function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** The platform's picker, open while mounted. Values stay in the device's zone both ways. */
export function NativeDateTimePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const theme = useAppTheme();
  const isDateMode = mode === 'date';
  // The picker throws on an empty range. The server then explains why no date is valid.
  const lowerLimit =
    maximumDate && minimumDate && minimumDate > maximumDate ? undefined : minimumDate;
  const [initialDate] = useState(() =>
    isDateMode
      ? parseISO(`${clampDate(initialValue, lowerLimit, maximumDate)}T12:00`)
      : parseISO(`2000-01-01T${initialValue}`),
  );

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialDate}
      minimumDate={lowerLimit ? parseISO(lowerLimit) : undefined}
      maximumDate={maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined}
      locale={`${i18n.language}@calendar=gregorian`}
      isDarkModeEnabled={theme.dark}
      confirmTextIOS={t('common.actions.done')}
      cancelTextIOS={t('common.actions.cancel')}
      onConfirm={(date) =>
        onConfirm(isDateMode ? toCalendarDate(date) : lightFormat(date, 'HH:mm'))
      }
      onCancel={onCancel}
    />
  );
}
