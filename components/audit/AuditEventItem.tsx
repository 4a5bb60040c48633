import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Text, TimelineItem } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import type { AuditEventResponse } from '@/store/api';

import { describeAuditEvent } from './describeAuditEvent';

const ACTION_STYLES: Record<AuditEventResponse['action'], { icon: IconName; tone: Tone }> = {
  create: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'info' },
  delete: { icon: 'trash-outline', tone: 'danger' },
};

interface AuditEventItemProps {
  event: AuditEventResponse;
  isLast: boolean;
  children?: ReactNode;
}

export function AuditEventItem({ event, isLast, children }: AuditEventItemProps) {
  const { t } = useTranslation();
  const { title, changes, caption } = describeAuditEvent(t, useFormatter(), event);

  return (
    <TimelineItem {...ACTION_STYLES[event.action]} title={title} caption={caption} isLast={isLast}>
      {changes.map((sentence) => (
        <Text key={sentence} variant="caption">
          {sentence}
        </Text>
      ))}
      {children}
    </TimelineItem>
  );
}
