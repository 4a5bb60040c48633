import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText, KeyValueRow, RecordHeader, RowGroup, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { CaseResponse } from '@/store/api';

import { CaseStatusChip } from './CaseStatusChip';

export function CaseSummaryCard({ legalCase }: { legalCase: CaseResponse }) {
  const { status, courtNumber, claimAmount, nextHearingAt, description } = legalCase;
  const { t } = useTranslation();
  const { formatName, formatTimestamp } = useFormatter();

  return (
    <RowGroup>
      <RecordHeader
        icon="briefcase-outline"
        tone="accent"
        title={legalCase.title}
        subtitle={courtNumber && t('cases.courtNumber', { number: courtNumber })}
        trailing={<CaseStatusChip status={status} />}
      />
      {!!claimAmount && (
        <KeyValueRow
          label={t('cases.fields.claimAmount')}
          value={<AmountText amount={claimAmount} variant="heading" />}
        />
      )}
      {!!nextHearingAt && status !== 'closed' && (
        <KeyValueRow label={t('cases.hearings.nextLabel')} value={formatTimestamp(nextHearingAt)} />
      )}
      {!!description && (
        <Text selectable style={styles.description}>
          {formatName(description)}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
