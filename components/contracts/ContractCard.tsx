import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, Card, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { ContractSummary } from '@/store/api';

import { ContractStatusChip } from './ContractStatusChip';
import { describeTerm, formatContractNumber } from './contractTerm';
import { TermProgressBar } from './TermProgressBar';

export function ContractCard({ contract }: { contract: ContractSummary }) {
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const { today } = useActiveCompany();
  const code = contract.unitCode ?? formatContractNumber(contract.number);

  return (
    <Card onPress={() => router.push(`/contracts/${contract.id}`)} style={styles.card}>
      <Row>
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {contract.tenantName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {joinDetails(contract.buildingName, formatIdentifier(code))}
          </Text>
        </View>
        <ContractStatusChip status={contract.status} />
      </Row>
      <TermProgressBar contract={contract} />
      <Row>
        <Text variant="caption" color="muted" style={styles.fill}>
          {describeTerm(t, contract, today)}
        </Text>
        <AmountText amount={contract.amount} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + 2 },
  fill: { flex: 1 },
});
