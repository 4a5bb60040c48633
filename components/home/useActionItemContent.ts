import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';
import { useRelativeTimestamp } from '@/hooks/useRelativeTimestamp';
import { countDaysBetween } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import type { ActionItem } from '@/store/api';

interface ActionItemContent {
  title: string;
  details: string;
  /** Drawn before `details`. */
  amount?: string | null;
  /** The screen where the item is dealt with. */
  path: string;
}

export function useActionItemContent(item: ActionItem): ActionItemContent {
  const { id, partyName, buildingName, unitCode, amount, chequeNumber: number } = item;
  const { t } = useTranslation();
  const { formatIdentifier, joinDetails } = useFormatter();
  const formatRelativeTimestamp = useRelativeTimestamp();
  const { today } = useActiveCompany();
  const canViewContracts = usePermission('contracts').canView;

  const dayCount = countDaysBetween(today, item.date ?? today);
  const time = item.dateTime && formatRelativeTimestamp(item.dateTime);
  const unitLabel = unitCode && formatIdentifier(unitCode);
  const leasePath = canViewContracts
    ? `/contracts/${id}`
    : `/reports/tenant-statement?contractId=${id}`;
  const chequeContent = { details: joinDetails(partyName), amount, path: `/cheques/${id}` };

  switch (item.kind) {
    case 'bounced_cheque':
      return { ...chequeContent, title: t('home.items.bouncedCheque', { number }) };
    case 'cheque_to_deposit':
      return { ...chequeContent, title: t('home.items.chequeToDeposit', { number }) };
    case 'hearing':
      return {
        title: t('cases.hearings.next', { time }),
        details: joinDetails(item.caseTitle),
        path: `/cases/${item.caseId}`,
      };
    case 'visit_to_confirm':
      return {
        title: t('home.items.visitToConfirm', { time }),
        details: joinDetails(buildingName, unitLabel),
        path: `/visits/${id}`,
      };
    case 'arrears':
      return {
        title: t('home.items.arrears', { count: -dayCount }),
        details: joinDetails(partyName, unitLabel),
        amount,
        path: leasePath,
      };
    case 'ending_lease':
      return {
        title:
          dayCount === 0
            ? t('home.items.leaseEndsToday')
            : t('home.items.endingLease', { count: dayCount }),
        details: joinDetails(buildingName, unitLabel, partyName),
        path: leasePath,
      };
    case 'unsettled_lease': {
      const amountOwed = Big(amount ?? 0).minus(item.depositHeld ?? 0);
      return {
        title: t(amountOwed.lt(0) ? 'home.items.leaseToRefund' : 'home.items.leaseToSettle'),
        details: joinDetails(partyName, unitLabel),
        amount: amountOwed.eq(0) ? null : amountOwed.abs().toFixed(),
        path: leasePath,
      };
    }
  }
}
