import { router } from 'expo-router';

import { formatPlace } from '@/components/requests/requestLabels';
import { ListRow, RowGroup } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { VisitSummary } from '@/store/api';

import { useVisitTimes } from './useVisitTimes';
import { VISIT_STATUS_TONES } from './visitLabels';
import { VisitStatusChip } from './VisitStatusChip';

/** A compact card of visits on different days. */
export function VisitRows({ visits }: { visits: VisitSummary[] }) {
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
          subtitle={formatter.joinDetails(formatPlace(formatter, visit), visit.technicianName)}
          trailing={<VisitStatusChip status={visit.status} />}
          onPress={() => router.push(`/visits/${visit.id}`)}
        />
      ))}
    </RowGroup>
  );
}
