import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { VISIT_STATUS_TONES, type VisitStatus } from './visitLabels';

export function VisitStatusChip({ status }: { status: VisitStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`visits.statuses.${status}`)} tone={VISIT_STATUS_TONES[status]} />;
}
