import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GAP = 6;

/** Lays its children out as squares, three to a row. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={styles.cell}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { width: '33.33%', aspectRatio: 1, padding: GAP / 2 },
});
