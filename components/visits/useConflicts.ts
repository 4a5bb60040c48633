import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { formatLocation } from '@/components/requests/requestLabels';
import { useFormatter } from '@/lib/format';
import { useListVisitConflictsQuery } from '@/store/api';

import { useVisitTimes } from './useVisitTimes';

/** Returns a function that describes a technician's other visit around `start`, if they have one. */
export function useConflicts(visitId: string, start: string | undefined) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatStartTime } = useVisitTimes();
  const { currentData } = useListVisitConflictsQuery(start ? { start } : skipToken);

  return function describeConflict(technicianId: string | null, name: string | null) {
    const conflict = currentData?.items.find(
      (item) => item.technicianId === technicianId && item.id !== visitId,
    );
    if (!conflict) return undefined;
    const time = formatStartTime(conflict.start);
    return {
      label: t('visits.conflict.busyAt', { time }),
      message: t('visits.conflict.message', {
        name,
        time,
        location: formatLocation(formatter, conflict),
      }),
    };
  };
}
