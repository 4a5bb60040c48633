import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { AmountText, KeyValueRow } from '@/components/ui';
import type { ForegroundColor } from '@/lib/theme';

interface AmountRowProps {
  label: string;
  amount: string;
  color?: ForegroundColor;
}

export function AmountRow({ label, amount, color }: AmountRowProps) {
  return <KeyValueRow label={label} value={<AmountText amount={amount} color={color} />} />;
}

/** A lease's balance without a sign. Its label says who owes it. */
export function BalanceRow({ balance }: { balance: string }) {
  const { t } = useTranslation();
  const amount = Big(balance);
  return (
    <AmountRow
      label={t(amount.lt(0) ? 'rent.figures.credit' : 'rent.figures.owed')}
      amount={amount.abs().toFixed()}
      color={amount.gt(0) ? 'danger' : undefined}
    />
  );
}
