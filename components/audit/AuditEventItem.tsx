import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Text, TimelineItem } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import type { AuditEventResponse } from '@/store/api';

import { describeAuditEvent, describeParent } from './describeAuditEvent';

const ACTION_STYLES: Record<AuditEventResponse['action'], { icon: IconName; tone: Tone }> = {
  create: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'info' },
  delete: { icon: 'trash-outline', tone: 'danger' },
};

interface AuditEventItemProps {
  event: AuditEventResponse;
  isLast: boolean;
  /** Names the event's parent record, for a list that mixes several. */
  hasParentName?: boolean;
  children?: ReactNode;
}

export function AuditEventItem({ event, isLast, hasParentName, children }: AuditEventItemProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, changes, caption } = describeAuditEvent(t, formatter, event);
  const parentName = hasParentName && describeParent(t, formatter, event);

  return (
    <TimelineItem {...ACTION_STYLES[event.action]} title={title} caption={caption} isLast={isLast}>
      {!!parentName && <Text variant="caption">{parentName}</Text>}
      {changes.map((sentence) => (
        <Text key={sentence} variant="caption">
          {sentence}
        </Text>
      ))}
      {children}
    </TimelineItem>
  );
}
