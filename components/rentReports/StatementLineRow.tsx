import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatContractNumber } from '@/components/contracts/contractTerm';
import { AmountText, ListRow, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { TenantStatementRow } from '@/store/api';

interface StatementLineRowProps {
  line: TenantStatementRow;
  /** For a statement that covers several leases. */
  showsContract: boolean;
}

export function StatementLineRow({ line, showsContract }: StatementLineRowProps) {
  const { paymentMethod, balanceChange } = line;
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatIdentifier, joinDetails } = useFormatter();
  const isDepositOnly = Big(balanceChange).eq(0);
  const balance = formatAmount(line.balance, { hideCurrency: true });

  return (
    <ListRow
      title={t(`rentReports.statement.kinds.${line.kind}`)}
      subtitle={joinDetails(
        formatDate(line.date),
        showsContract && formatIdentifier(formatContractNumber(line.contractNumber)),
        paymentMethod && t(`rent.paymentMethods.${paymentMethod}`),
        line.description,
      )}
      trailing={
        <>
          <AmountText
            amount={isDepositOnly ? line.depositChange : balanceChange}
            color={isDepositOnly ? 'muted' : Big(balanceChange).lt(0) ? 'success' : 'text'}
            hideCurrency
          />
          {!isDepositOnly && (
            <Text variant="caption" color="muted">
              {t('rentReports.statement.runningBalance', { balance })}
            </Text>
          )}
        </>
      }
      onPress={line.receiptNumber ? () => router.push(`/receipts/${line.id}`) : undefined}
    />
  );
}
