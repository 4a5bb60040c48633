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
  const [initialDate] = useState(() =>
    parseISO(isDateMode ? `${initialValue}T12:00` : `2000-01-01T${initialValue}`),
  );

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialDate}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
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
