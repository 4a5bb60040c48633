import { StyleSheet, View } from 'react-native';

import { AmountText, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/lib/theme';

interface FigureRowProps {
  label: string;
  amount: string;
  /** The colour of the figure's segment in a bar. */
  markerColor?: string;
}

export function FigureRow({ label, amount, markerColor }: FigureRowProps) {
  return (
    <Row style={styles.row}>
      {!!markerColor && <View style={[styles.marker, { backgroundColor: markerColor }]} />}
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      <AmountText amount={amount} variant="label" hideCurrency />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  marker: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flex: 1 },
});
