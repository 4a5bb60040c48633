import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, Card, Divider, Icon, Row, Text } from '@/components/ui';
import { useRelativeTimestamp } from '@/hooks/useRelativeTimestamp';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { CaseSummary } from '@/store/api';

import { CaseStatusChip } from './CaseStatusChip';

export function CaseCard({ legalCase }: { legalCase: CaseSummary }) {
  const { status, courtNumber, claimAmount, nextHearingAt } = legalCase;
  const { t } = useTranslation();
  const { formatIdentifier, formatName, joinDetails } = useFormatter();
  const formatRelativeTimestamp = useRelativeTimestamp();
  const subtitle = joinDetails(legalCase.partyName, courtNumber && formatIdentifier(courtNumber));

  return (
    <Card onPress={() => router.push(`/cases/${legalCase.id}`)} style={styles.card}>
      <Row>
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {legalCase.title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        <CaseStatusChip status={status} />
      </Row>
      {!!nextHearingAt && status !== 'closed' && (
        <Row style={styles.detail}>
          <Icon name="calendar-outline" color="accent" size={16} />
          <Text variant="captionStrong" color="accent" style={styles.fill}>
            {t('cases.hearings.next', { time: formatRelativeTimestamp(nextHearingAt) })}
          </Text>
        </Row>
      )}
      <Divider />
      <Row style={styles.footer}>
        <Row style={[styles.detail, styles.assignee]}>
          <Icon name="person-outline" size={16} />
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
            {formatName(legalCase.assigneeName ?? t('cases.unassigned'))}
          </Text>
        </Row>
        {!!claimAmount && <AmountText amount={claimAmount} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + 2 },
  detail: { gap: 6 },
  footer: { flexWrap: 'wrap', gap: 6 },
  assignee: { flexGrow: 1, flexBasis: 120 },
  fill: { flex: 1 },
});
