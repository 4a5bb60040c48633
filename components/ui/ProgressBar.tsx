import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/lib/theme';

export interface ProgressSegment {
  /** The share of the bar, from 0 to 1. */
  fraction: number;
  color: string;
}

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  segments: ProgressSegment[];
}

export function ProgressBar({ label, segments }: ProgressBarProps) {
  const { tones } = useAppTheme();
  const visibleSegments = segments.filter((segment) => segment.fraction > 0);
  const filledFraction = visibleSegments.reduce((sum, segment) => sum + segment.fraction, 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(filledFraction, 1) * 100)}
      style={[styles.track, { backgroundColor: tones.neutral.background }]}
    >
      {visibleSegments.map(({ fraction, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { width: `${fraction * 100}%`, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexShrink: 1 },
});
