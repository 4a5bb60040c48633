import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import type { Tone } from '@/lib/theme';

import type { ChequeDirection, ChequeStatus } from './chequeRules';

export const CHEQUE_STATUS_TONES: Record<ChequeStatus, Tone> = {
  pending: 'warning',
  deposited: 'info',
  cleared: 'success',
  bounced: 'danger',
  cancelled: 'neutral',
};

interface ChequeStatusChipProps {
  status: ChequeStatus;
  direction?: ChequeDirection;
  /** Shows a pending cheque as overdue. */
  isOverdue?: boolean;
}

export function ChequeStatusChip({ status, direction = 'in', isOverdue }: ChequeStatusChipProps) {
  const { t } = useTranslation();
  if (isOverdue) return <StatusChip label={t('cheques.overdue')} tone="danger" />;
  const label = t(`cheques.statuses.${direction}.${status}`);
  return <StatusChip label={label} tone={CHEQUE_STATUS_TONES[status]} />;
}
