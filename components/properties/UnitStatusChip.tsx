import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { UNIT_STATUS_TONES, type UnitStatus } from './unitStatus';

export function UnitStatusChip({ status }: { status: UnitStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`properties.statuses.${status}`)} tone={UNIT_STATUS_TONES[status]} />;
}
