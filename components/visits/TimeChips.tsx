import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { useDeviceServices } from '@/lib/device';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';

const SUGGESTED_TIMES = [
  '08:00',
  '09:00',
  '10:00',
  '11:00',
  '12:00',
  '13:00',
  '14:00',
  '15:00',
  '16:00',
  '17:00',
];
const DEFAULT_TIME = '09:00';

interface TimeChipsProps {
  /** `HH:mm`, or '' while empty. */
  time: string;
  onChange: (time: string) => void;
  /** Hides the suggestions up to this time, which have passed. */
  currentTime: string;
  allowsAnyTime: boolean;
}

export function TimeChips({ time, onChange, currentTime, allowsAnyTime }: TimeChipsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { DateTimePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const futureTimes = SUGGESTED_TIMES.filter((value) => value > currentTime);
  const times = [...new Set([...futureTimes, time])].filter(Boolean).sort();

  return (
    <View style={styles.chips}>
      {times.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={formatTime(value)}
          isSelected={value === time}
          onPress={() => onChange(value)}
        />
      ))}
      {allowsAnyTime && (
        <Chip
          icon="time-outline"
          label={t('visits.fields.otherTime')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {!allowsAnyTime && times.length === 0 && (
        <Text color="muted">{t('visits.fields.noTimeLeft')}</Text>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          initialValue={time || DEFAULT_TIME}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(value);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
