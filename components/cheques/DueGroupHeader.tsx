import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { ChequeTotals } from '@/store/api';

const RELATIVE_GROUPS = ['overdue', 'today', 'week'] as const;

interface DueGroupHeaderProps {
  /** A relative group, or a month as `YYYY-MM`. */
  dueGroup: string;
  totals?: ChequeTotals;
}

export function DueGroupHeader({ dueGroup, totals }: DueGroupHeaderProps) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatter();
  const relativeGroup = RELATIVE_GROUPS.find((group) => group === dueGroup);
  const total = totals?.groups.find((group) => group.dueGroup === dueGroup);

  return (
    <Row>
      <Text variant="captionStrong" color="muted" role="heading" style={styles.label}>
        {relativeGroup
          ? t(`cheques.dueGroups.${relativeGroup}`)
          : formatMonthYear(`${dueGroup}-01`)}
      </Text>
      {total && <AmountText amount={total.amount} variant="captionStrong" color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
