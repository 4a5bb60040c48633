import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { getPresetRange } from '@/components/reports/periods';
import { AmountText, Icon, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { chartColors, spacing, useAppTheme } from '@/lib/theme';
import type { MonthlyAmount } from '@/store/api';

const BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = 26;
const BAR_WIDTH_FRACTION = 0.7;

function openReceipts(month: string): void {
  const params = { ...getPresetRange('thisMonth', month, 1), state: 'collected' };
  router.navigate({ pathname: '/receipts', params });
}

/** Rent collected by month. Pressing a bar shows its amount; the last month starts selected. */
export function CollectionChart({ months }: { months: MonthlyAmount[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount, formatMonth, formatMonthYear, joinList } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const [width, setWidth] = useState(0);
  const selectedMonth = months[selectedIndex];

  const columnWidth = width / months.length;
  const barSpacing = columnWidth * (1 - BAR_WIDTH_FRACTION);
  // Floats only size the bars. Every amount that is shown stays a decimal string.
  const maxAmount = Math.max(1, ...months.map(({ amount }) => Number(amount)));
  const bars = months.map(({ amount }, index) => {
    const fillColor = index === selectedIndex ? colors.primary : chartColors.primary;
    return {
      value: Math.max(MIN_BAR_HEIGHT, (Number(amount) / maxAmount) * BAR_HEIGHT),
      frontColor: Number(amount) > 0 ? fillColor : colors.border,
    };
  });

  return (
    <View style={styles.container}>
      {selectedMonth && (
        <Touchable onPress={() => openReceipts(selectedMonth.month)}>
          <Row style={styles.header}>
            <View style={styles.titles}>
              <Text variant="heading">{t('home.rent.collected')}</Text>
              <Text variant="caption" color="muted">
                {formatMonthYear(selectedMonth.month)}
              </Text>
            </View>
            <Row style={styles.figure}>
              <AmountText amount={selectedMonth.amount} variant="heading" style={styles.amount} />
              <Icon name="chevron-forward" size={18} />
            </Row>
          </Row>
        </Touchable>
      )}
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          // BarChart has physical margins, so it is laid out left to right and mirrored by its data.
          <View style={{ direction: 'ltr', paddingHorizontal: barSpacing / 2 }}>
            <BarChart
              data={I18nManager.isRTL ? bars.reverse() : bars}
              width={width}
              height={BAR_HEIGHT}
              maxValue={BAR_HEIGHT}
              barWidth={columnWidth - barSpacing}
              spacing={barSpacing}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={4}
              barBorderTopRightRadius={4}
              yAxisLabelWidth={0}
              yAxisExtraHeight={0}
              hideAxesAndRules
              hideYAxisText
              xAxisThickness={0}
              yAxisThickness={0}
              disableScroll
              disablePress
            />
          </View>
        )}
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {months.map(({ month, amount }, index) => (
            <Touchable
              key={month}
              aria-label={joinList([formatMonthYear(month), formatAmount(amount)])}
              aria-selected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            >
              <Text
                variant={index === selectedIndex ? 'captionStrong' : 'caption'}
                color={index === selectedIndex ? 'primary' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {formatMonth(month)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  header: { alignItems: 'flex-start' },
  titles: { flexShrink: 1 },
  figure: { flexShrink: 1, gap: spacing.xs },
  amount: { flexShrink: 1 },
  chart: { height: BAR_HEIGHT + LABEL_HEIGHT, marginHorizontal: -spacing.sm, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
