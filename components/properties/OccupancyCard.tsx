import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { chartColors, radii, spacing } from '@/lib/theme';

import { getStatusCount, type StatusCounts, type UnitStatus } from './unitStatus';

const SEGMENTS: { status: UnitStatus; color: string }[] = [
  { status: 'rented', color: chartColors.primary },
  { status: 'renewing', color: chartColors.warning },
  { status: 'vacant', color: chartColors.neutral },
];

interface OccupancyCardProps {
  counts: StatusCounts;
  /** Highlights this status's count. */
  selectedStatus?: UnitStatus;
  onSelectStatus: (status: UnitStatus) => void;
}

export function OccupancyCard({ counts, selectedStatus, onSelectStatus }: OccupancyCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const occupiedCount = counts.rentedUnitCount + counts.renewingUnitCount;
  const unitCount = occupiedCount + counts.vacantUnitCount;
  const getFraction = (count: number) => (unitCount === 0 ? 0 : count / unitCount);

  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="heading" role="heading" style={styles.label}>
          {t('properties.occupancy.title')}
        </Text>
        <Text variant="heading" color="primary">
          {formatPercent(Math.round(getFraction(occupiedCount) * 100))}
        </Text>
      </Row>
      <ProgressBar
        label={t('properties.occupancy.title')}
        segments={SEGMENTS.map(({ status, color }) => ({
          color,
          fraction: getFraction(getStatusCount(counts, status)),
        }))}
      />
      <View style={styles.counts}>
        {SEGMENTS.map(({ status, color }) => {
          const label = t(`properties.statuses.${status}`);
          const total = getStatusCount(counts, status);
          return (
            <Touchable
              key={status}
              aria-label={t('properties.filterLabel', { label, total })}
              aria-selected={status === selectedStatus}
              onPress={() => onSelectStatus(status)}
              style={styles.count}
            >
              <View style={styles.legend}>
                <View style={[styles.dot, { backgroundColor: color }]} />
                <Text
                  variant="caption"
                  color="muted"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {label}
                </Text>
              </View>
              <Text variant="title" color={status === selectedStatus ? 'primary' : 'text'}>
                {formatNumber(total)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: spacing.md },
  counts: { flexDirection: 'row', gap: spacing.sm },
  count: { flex: 1, alignItems: 'flex-start' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
