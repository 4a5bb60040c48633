import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AmountText, Card, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { AgeingRow } from '@/store/api';

import { AgeingBuckets } from './AgeingBuckets';

/** One lease in arrears. It opens the lease's statement. */
export function AgeingCard({ lease }: { lease: AgeingRow }) {
  const { formatIdentifier, joinDetails } = useFormatter();

  return (
    <Card onPress={() => router.push(`/reports/tenant-statement?contractId=${lease.id}`)}>
      <Row style={styles.header}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{lease.tenantName}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(lease.buildingName, formatIdentifier(lease.unitCode))}
          </Text>
        </View>
        <AmountText amount={lease.amount} color="danger" />
      </Row>
      <AgeingBuckets amounts={lease} hidesEmptyBuckets />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexBasis: 120 },
});
