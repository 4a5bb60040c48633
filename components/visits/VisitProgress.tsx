import { useTranslation } from 'react-i18next';

import { StepTimeline, type TimelineStep } from '@/components/requests/StepTimeline';
import { SectionHeader } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { VisitDetail } from '@/store/api';

import { isBooked, VISIT_STATUS_TONES, type VisitStatus } from './visitLabels';

const STEP_ICONS = {
  requested: 'flag-outline',
  confirmed: 'calendar-outline',
  rescheduled: 'swap-horizontal',
  cancelled: 'close',
  done: 'checkmark',
} as const;

export function VisitProgress({ visit }: { visit: VisitDetail }) {
  const { status, previousStart, cancellationReason } = visit;
  const { t } = useTranslation();
  const { formatName, formatTimestamp } = useFormatter();

  function listPastStep(step: VisitStatus, timestamp: string | null, note?: string | null) {
    const title = t(`visits.timeline.${step}`);
    const tone = VISIT_STATUS_TONES[step];
    return timestamp ? [{ title, icon: STEP_ICONS[step], tone, timestamp, note }] : [];
  }

  const moveNote =
    previousStart && t('visits.timeline.movedFrom', { start: formatTimestamp(previousStart) });
  const steps: TimelineStep[] = [
    ...listPastStep('requested', visit.createdAt),
    ...listPastStep('confirmed', visit.confirmedAt),
    ...listPastStep('rescheduled', visit.rescheduledAt, moveNote),
    ...listPastStep(status, visit.closedAt, cancellationReason && formatName(cancellationReason)),
  ].sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp));
  if (status === 'requested') steps.push({ title: t('visits.timeline.awaitingConfirmation') });
  if (isBooked(status)) steps.push({ title: t('visits.timeline.awaitingVisit') });

  return (
    <>
      <SectionHeader title={t('visits.timeline.title')} />
      <StepTimeline steps={steps} />
    </>
  );
}
