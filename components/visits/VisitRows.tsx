import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatLocation } from '@/components/requests/requestLabels';
import { ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { VisitSummary } from '@/store/api';

import { useVisitTimes } from './useVisitTimes';
import { VISIT_STATUS_TONES } from './visitLabels';
import { VisitStatusChip } from './VisitStatusChip';

interface VisitRowsProps {
  visits: VisitSummary[];
  /** Names the technician, where the screen already names the location. */
  isLocationKnown?: boolean;
  /** Runs before a visit's screen opens. */
  onOpen?: () => void;
}

/** A compact card of visits on different days. */
export function VisitRows({ visits, isLocationKnown, onOpen }: VisitRowsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { toLocalStart, formatLocalStart } = useVisitTimes();

  return (
    <RowGroup>
      {visits.map((visit) => (
        <ListRow
          key={visit.id}
          icon="calendar-outline"
          tone={VISIT_STATUS_TONES[visit.status]}
          title={formatLocalStart(toLocalStart(visit.start))}
          subtitle={
            isLocationKnown
              ? (visit.technicianName ?? t('visits.noTechnician'))
              : formatLocation(formatter, visit)
          }
          trailing={<VisitStatusChip status={visit.status} />}
          onPress={() => {
            onOpen?.();
            router.push(`/visits/${visit.id}`);
          }}
        />
      ))}
    </RowGroup>
  );
}
