import { useTranslation } from 'react-i18next';

import { AmountText, Card, Divider, Text } from '@/components/ui';
import type { AccountLedger } from '@/store/api';

import { BalanceText } from './BalanceText';
import { Figure } from './Figure';
import { FigureGroup } from './FigureGroup';

interface LedgerSummaryCardProps {
  ledger: AccountLedger;
  /** The period, and whatever else narrows the ledger. */
  caption: string;
}

export function LedgerSummaryCard({ ledger, caption }: LedgerSummaryCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <Figure label={t('accounting.ledger.closingBalance')}>
        <BalanceText balance={ledger.closingBalance} variant="title" hasCurrency />
      </Figure>

      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Divider />
      <FigureGroup>
        <Figure label={t('reports.trialBalance.opening')}>
          <BalanceText balance={ledger.openingBalance} variant="label" />
        </Figure>
        <Figure label={t('accounting.debits')}>
          <AmountText amount={ledger.debit} variant="label" hideCurrency />
        </Figure>
        <Figure label={t('accounting.credits')}>
          <AmountText amount={ledger.credit} variant="label" hideCurrency />
        </Figure>
      </FigureGroup>
    </Card>
  );
}
