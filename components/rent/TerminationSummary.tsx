import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui';
import type { TerminationFigures } from '@/store/api';

import { AmountRow, BalanceRow } from './AmountRow';

export function TerminationSummary({ figures }: { figures: TerminationFigures }) {
  const { t } = useTranslation();

  return (
    <>
      <RowGroup>
        <AmountRow label={t('rent.terminate.earned')} amount={figures.earnedAmount} />
        <AmountRow label={t('rent.terminate.charged')} amount={figures.chargedAmount} />
        <AmountRow label={t('rent.chargeKinds.adjustment')} amount={figures.adjustmentAmount} />
        {!Big(figures.adjustmentVatAmount).eq(0) && (
          <AmountRow
            label={t('rent.terminate.adjustmentVat')}
            amount={figures.adjustmentVatAmount}
          />
        )}
        {figures.droppedChargeCount > 0 && (
          <AmountRow
            label={t('rent.terminate.dropped', { total: figures.droppedChargeCount })}
            amount={figures.droppedAmount}
          />
        )}
      </RowGroup>
      <RowGroup>
        <BalanceRow balance={figures.balance} />
        <AmountRow label={t('rent.figures.depositHeld')} amount={figures.depositHeld} />
      </RowGroup>
    </>
  );
}
