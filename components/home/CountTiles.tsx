import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconDisc, type IconName, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import { spacing, type Tone } from '@/lib/theme';
import type { Dashboard } from '@/store/api';

export function CountTiles({ dashboard }: { dashboard: Dashboard }) {
  const { dueChequeCount, dueOutwardChequeCount, openCaseCount, nextHearingAt } = dashboard;
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatter();
  const { utcOffsetMinutes } = useActiveCompany().company;
  if (dueChequeCount === null && openCaseCount === null) return null;

  const hearingDay =
    nextHearingAt && formatDayMonth(splitTimestamp(nextHearingAt, utcOffsetMinutes).date);

  return (
    <View style={styles.tiles}>
      {dueChequeCount !== null && (
        <DueChequesTile count={dueChequeCount} outwardCount={dueOutwardChequeCount ?? 0} />
      )}
      {openCaseCount !== null && (
        <CountTile
          icon="briefcase-outline"
          tone="accent"
          count={openCaseCount}
          label={t('home.tiles.openCases')}
          caption={
            hearingDay
              ? t('home.tiles.nextHearing', { day: hearingDay })
              : t('home.tiles.noHearing')
          }
          onPress={() => router.navigate(openCaseCount ? '/cases?status=not_closed' : '/cases')}
        />
      )}
    </View>
  );
}

/** The list shows one direction at a time, so the caption says how the count divides. */
function DueChequesTile({ count, outwardCount }: { count: number; outwardCount: number }) {
  const { t } = useTranslation();
  const inwardCount = count - outwardCount;
  const direction = inwardCount === 0 && outwardCount > 0 ? 'out' : 'in';
  const captionLines = [
    t('home.tiles.nextWeek'),
    inwardCount > 0 &&
      outwardCount > 0 &&
      t('home.tiles.directions', { inwardCount, outwardCount }),
  ];

  return (
    <CountTile
      icon="wallet-outline"
      tone="info"
      count={count}
      label={t('home.tiles.dueCheques')}
      caption={captionLines.filter(Boolean).join('\n')}
      onPress={() => router.navigate(`/cheques?state=due_soon&direction=${direction}`)}
    />
  );
}

interface CountTileProps {
  icon: IconName;
  tone: Tone;
  count: number;
  label: string;
  caption: string;
  onPress: () => void;
}

function CountTile({ icon, tone, count, label, caption, onPress }: CountTileProps) {
  const { formatNumber } = useFormatter();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row style={styles.figure}>
        <IconDisc icon={icon} tone={tone} />
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
          {formatNumber(count)}
        </Text>
      </Row>
      <Text variant="captionStrong">{label}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: 2, paddingVertical: spacing.md + 2 },
  figure: { justifyContent: 'flex-start', marginBottom: spacing.xs },
  count: { flexShrink: 1 },
});
