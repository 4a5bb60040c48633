import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { AmountText, ListRow, StatusChip } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import type { ChargeWithCheques } from '@/store/api';

const STATE_TONES: Record<ChargeWithCheques['state'], Tone> = {
  paid: 'success',
  overdue: 'danger',
  due: 'warning',
  upcoming: 'neutral',
  credit: 'info',
  voided: 'neutral',
  draft: 'neutral',
};

interface LeaseChargeRowProps {
  charge: ChargeWithCheques;
  onPress?: () => void;
}

export function LeaseChargeRow({ charge, onPress }: LeaseChargeRowProps) {
  const { kind, state, totalAmount, unpaidAmount } = charge;
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatter();
  const cheque = charge.cheques.at(-1);
  const isPartlyPaid = Big(unpaidAmount).gt(0) && Big(unpaidAmount).lt(totalAmount);

  return (
    <ListRow
      title={formatDate(charge.dueDate)}
      titleColor={state === 'voided' ? 'muted' : undefined}
      subtitle={joinDetails(
        cheque
          ? t('cheques.name', { number: cheque.number })
          : (charge.description ?? t(`rent.chargeKinds.${kind}`)),
        cheque && t(`cheques.statuses.in.${cheque.status}`),
        isPartlyPaid && t('rent.unpaidRest', { amount: unpaidAmount }),
        charge.voidReason,
      )}
      trailing={
        <>
          <AmountText
            amount={totalAmount}
            color={state === 'voided' ? 'muted' : undefined}
            hideCurrency
          />
          <StatusChip label={t(`rent.chargeStates.${state}`)} tone={STATE_TONES[state]} />
        </>
      }
      onPress={onPress}
    />
  );
}
