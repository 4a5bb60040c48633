import { skipToken } from '@reduxjs/toolkit/query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { InlineList, SectionHeader } from '@/components/ui';
import { VisitRows } from '@/components/visits/VisitRows';
import type { RequestDetail } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { StepTimeline, type TimelineStep } from './StepTimeline';
import { useMaintenanceAccess } from './useMaintenanceAccess';

function listSteps(t: TFunction, request: RequestDetail): TimelineStep[] {
  const { createdAt, startedAt, completedAt } = request;
  const raisedTitle = t('requests.timeline.raised', { name: request.createdByName });
  const steps: TimelineStep[] = [
    { title: raisedTitle, icon: 'flag-outline', tone: 'warning', timestamp: createdAt },
  ];
  if (startedAt) {
    const title = t('requests.timeline.started');
    steps.push({ title, icon: 'construct-outline', tone: 'accent', timestamp: startedAt });
  } else if (!completedAt) {
    steps.push({ title: t('requests.timeline.awaitingStart') });
  }
  if (completedAt) {
    const title = t('requests.timeline.completed');
    steps.push({ title, icon: 'checkmark', tone: 'success', timestamp: completedAt });
  } else {
    steps.push({ title: t('requests.timeline.awaitingCompletion') });
  }
  return steps;
}

export function RequestProgress({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { canViewVisits } = useMaintenanceAccess();
  const query = usePagedQuery('listVisits', canViewVisits ? { requestId: request.id } : skipToken);

  return (
    <>
      <StepTimeline steps={listSteps(t, request)} />
      {canViewVisits && (
        <>
          <SectionHeader title={t('visits.title')} />
          <InlineList
            query={query}
            emptyState={{ icon: 'calendar-outline', title: t('visits.empty.any') }}
          >
            {(visits) => <VisitRows visits={visits} isLocationKnown={request.unitId !== null} />}
          </InlineList>
        </>
      )}
    </>
  );
}
