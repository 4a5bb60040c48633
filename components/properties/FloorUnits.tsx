import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { radii, spacing, useAppTheme } from '@/lib/theme';

import { formatFloorLabel } from './floorLabel';
import { UNIT_STATUS_TONES } from './unitStatus';
import type { FloorSlice } from './useBuildingFloors';

const MIN_WIDTH_FOR_FOUR_COLUMNS = 375;

interface FloorUnitsProps {
  slice: FloorSlice;
  menu?: ReactNode;
}

/** A grid of units, below the floor's name and `menu` in its first slice. */
export function FloorUnits({ slice, menu }: FloorUnitsProps) {
  const { floor, units, isFirst, isLast } = slice;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { tones } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_WIDTH_FOR_FOUR_COLUMNS ? 4 : 3;

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {isFirst && (
        <Row>
          <Text variant="caption" color="muted" style={styles.label}>
            {formatter.joinDetails(
              formatFloorLabel(t, formatter, floor.label),
              floor.unitCount === 0 && t('properties.occupancy.noUnits'),
            )}
          </Text>
          {menu}
        </Row>
      )}
      <View style={styles.grid}>
        {units.map(({ id, code, status }, index) => {
          const tone = UNIT_STATUS_TONES[status];
          const statusLabel = t(`properties.statuses.${status}`);
          // An index as the key lets a recycled slice keep its tiles.
          return (
            <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                aria-label={formatter.joinList([t('properties.unit.named', { code }), statusLabel])}
                onPress={() => router.push(`/units/${id}`)}
                style={[styles.tile, { backgroundColor: tones[tone].background }]}
              >
                <Text variant="bodyStrong" color={tone} numberOfLines={1} adjustsFontSizeToFit>
                  {formatter.formatIdentifier(code)}
                </Text>
                <Text variant="caption" color={tone} numberOfLines={1} style={styles.status}>
                  {statusLabel}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  first: { paddingTop: spacing.md },
  last: { paddingBottom: spacing.md },
  label: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { paddingStart: spacing.sm, paddingVertical: 5, borderRadius: radii.input },
  status: { fontSize: 12 },
});
