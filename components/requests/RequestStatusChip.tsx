import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { REQUEST_STATUS_TONES, type RequestStatus } from './requestLabels';

export function RequestStatusChip({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return (
    <StatusChip label={t(`requests.statuses.${status}`)} tone={REQUEST_STATUS_TONES[status]} />
  );
}
