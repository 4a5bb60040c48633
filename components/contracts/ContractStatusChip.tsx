import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import type { Tone } from '@/lib/theme';
import type { ContractSummary } from '@/store/api';

export type ContractStatus = ContractSummary['status'];

const STATUS_TONES: Record<ContractStatus, Tone> = {
  active: 'success',
  draft: 'neutral',
  expired: 'neutral',
  terminated: 'danger',
};

export const CONTRACT_STATUSES = Object.keys(STATUS_TONES) as ContractStatus[];

export function ContractStatusChip({ status }: { status: ContractStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`contracts.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
