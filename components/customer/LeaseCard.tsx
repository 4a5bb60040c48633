import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  describeEndDate,
  formatContractNumber,
  getElapsedFraction,
} from '@/components/contracts/contractTerm';
import { formatLocation } from '@/components/requests/requestLabels';
import { ProgressBar, RecordHeader, Row, RowGroup, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { chartColors, spacing } from '@/lib/theme';
import type { CustomerLease } from '@/store/api';

export function LeaseCard({ lease }: { lease: CustomerLease }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useActiveCompany();
  const fraction = getElapsedFraction({ ...lease, status: 'active', terminationDate: null }, today);

  return (
    <RowGroup>
      <RecordHeader
        icon="key-outline"
        title={formatLocation(formatter, lease)}
        subtitle={formatter.joinDetails(
          t(`properties.unitTypes.${lease.unitType}`),
          t('contracts.numberedTitle', { number: formatContractNumber(lease.number) }),
        )}
      />
      <View style={styles.term}>
        <Text variant="label">{describeEndDate(t, lease.endDate, today)}</Text>
        <ProgressBar
          label={t('contracts.termProgress')}
          segments={[{ fraction, color: chartColors.primary }]}
        />
        <Row>
          <Text variant="caption" color="muted">
            {formatter.formatDate(lease.startDate)}
          </Text>
          <Text variant="caption" color="muted">
            {formatter.formatDate(lease.endDate)}
          </Text>
        </Row>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  term: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
