import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import type { Tone } from '@/lib/theme';
import type { CaseSummary } from '@/store/api';

export type CaseStatus = CaseSummary['status'];

export const CASE_STATUS_TONES: Record<CaseStatus, Tone> = {
  open: 'warning',
  in_progress: 'accent',
  closed: 'neutral',
};

export const CASE_STATUSES = Object.keys(CASE_STATUS_TONES) as CaseStatus[];

export function CaseStatusChip({ status }: { status: CaseStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`cases.statuses.${status}`)} tone={CASE_STATUS_TONES[status]} />;
}
