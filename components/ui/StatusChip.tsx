import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useAppTheme } from '@/lib/theme';

import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
}

export function StatusChip({ label, tone }: StatusChipProps) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
      <Text variant="chip" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 1, borderRadius: radii.pill },
});
