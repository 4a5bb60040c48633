import { useTranslation } from 'react-i18next';

import { AmountText, Card, Divider, Row, Text } from '@/components/ui';
import type { AccountLedger } from '@/store/api';

import { BalanceText } from './BalanceText';
import { Figure } from './Figure';

interface LedgerSummaryCardProps {
  ledger: AccountLedger;
  /** The period, and whatever else narrows the ledger. */
  caption: string;
}

export function LedgerSummaryCard({ ledger, caption }: LedgerSummaryCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row>
        <Figure label={t('accounting.ledger.closingBalance')}>
          <BalanceText balance={ledger.closingBalance} variant="title" hasCurrency />
        </Figure>
      </Row>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Divider />
      <Row>
        <Figure label={t('reports.trialBalance.opening')}>
          <BalanceText balance={ledger.openingBalance} variant="label" />
        </Figure>
        <Figure label={t('accounting.debits')}>
          <AmountText amount={ledger.debit} variant="label" hideCurrency />
        </Figure>
        <Figure label={t('accounting.credits')}>
          <AmountText amount={ledger.credit} variant="label" hideCurrency />
        </Figure>
      </Row>
    </Card>
  );
}
