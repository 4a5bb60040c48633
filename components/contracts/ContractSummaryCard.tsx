import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaseFigures } from '@/components/rent/LeaseFigures';
import { AmountText, Card, Divider, Icon, Row, Text } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import type { ContractResponse, LeaseAccount } from '@/store/api';

import { ContractStatusChip } from './ContractStatusChip';
import { describeTerm, isEndingSoon } from './contractTerm';
import { TermProgressBar } from './TermProgressBar';

interface ContractSummaryCardProps {
  contract: ContractResponse;
  /** Absent without a unit, or without permission to view payments. */
  account?: LeaseAccount;
}

export function ContractSummaryCard({ contract, account }: ContractSummaryCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useActiveCompany();
  const isRenewing =
    contract.status === 'active' &&
    !contract.successorContractId &&
    isEndingSoon(contract.endDate, today);

  return (
    <Card>
      <Row>
        <AmountText amount={contract.amount} variant="title" style={styles.amount} />
        <ContractStatusChip status={contract.status} />
      </Row>
      <TermProgressBar contract={contract} />
      <Row>
        <Text variant="caption" color="muted">
          {formatDate(contract.startDate)}
        </Text>
        <Text variant="caption" color="muted">
          {formatDate(contract.endDate)}
        </Text>
      </Row>
      {account && contract.status !== 'draft' && (
        <>
          <Divider />
          <LeaseFigures account={account} />
        </>
      )}
      {(isRenewing || !!contract.terminationDate) && (
        <>
          <Divider />
          <Row style={styles.note}>
            <Icon name="time-outline" color={isRenewing ? 'warning' : 'danger'} size={18} />
            <Text variant="label" color={isRenewing ? 'warning' : 'danger'} style={styles.noteText}>
              {describeTerm(t, contract, today)}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  note: { justifyContent: 'flex-start', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});
