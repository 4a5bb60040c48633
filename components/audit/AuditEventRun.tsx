import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/lib/theme';
import type { AuditEventResponse } from '@/store/api';

import { AuditEventItem } from './AuditEventItem';

const MAX_UNCOLLAPSED_EVENTS = 2;
const SAME_SAVE_WINDOW_MS = 5000;

type EventRun = [AuditEventResponse, ...AuditEventResponse[]];

function isSameRun(first: AuditEventResponse, event: AuditEventResponse): boolean {
  return (
    event.entity === first.entity &&
    event.action === first.action &&
    event.userId === first.userId &&
    event.entityId !== first.entityId &&
    Math.abs(Date.parse(event.at) - Date.parse(first.at)) < SAME_SAVE_WINDOW_MS
  );
}

/** Groups consecutive events that one save wrote to alike records, such as twelve rent charges. */
export function groupEventRuns(events: AuditEventResponse[]): EventRun[] {
  const runs: EventRun[] = [];
  for (const event of events) {
    const lastRun = runs.at(-1);
    if (lastRun && isSameRun(lastRun[0], event)) lastRun.push(event);
    else runs.push([event]);
  }
  return runs;
}

interface AuditEventRunProps {
  events: EventRun;
  isLast: boolean;
}

/** A long run shows only its first event until the user expands it. */
export function AuditEventRun({ events, isLast }: AuditEventRunProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || events.length <= MAX_UNCOLLAPSED_EVENTS) {
    return events.map((event) => (
      <AuditEventItem key={event.id} event={event} isLast={isLast && event === events.at(-1)} />
    ));
  }
  return (
    <AuditEventItem event={events[0]} isLast={isLast}>
      <Button
        variant="text"
        label={t('activity.showSimilar', { count: events.length - 1 })}
        isAvailableOffline
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    </AuditEventItem>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
