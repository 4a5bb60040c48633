import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, Card, Divider, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import type { ChequeResponse } from '@/store/api';

import { isOverdue } from './chequeRules';
import { ChequeStatusChip } from './ChequeStatusChip';

export function ChequeSummaryCard({ cheque }: { cheque: ChequeResponse }) {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormatter();
  const { today } = useActiveCompany();
  const facts = [
    { label: t('cheques.fields.dueDate'), value: formatDate(cheque.dueDate) },
    { label: t('cheques.fields.bank'), value: formatName(cheque.bank) },
    { label: t('cheques.fields.purpose'), value: t(`cheques.purposes.${cheque.purpose}`) },
  ];

  return (
    <Card>
      <View>
        <Row>
          <AmountText amount={cheque.amount} variant="title" style={styles.shrink} />
          <ChequeStatusChip {...cheque} isOverdue={isOverdue(cheque, today)} />
        </Row>
        <Text variant="caption" color="muted">
          {t(`cheques.kinds.${cheque.direction}`)}
        </Text>
      </View>
      <Divider />
      <Row style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} style={styles.shrink}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  facts: { alignItems: 'flex-start', flexWrap: 'wrap' },
});
