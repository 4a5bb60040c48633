import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, type IconName, InlineList, Text, TimelineItem } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import type { CaseTimelineItem } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { CASE_STATUS_TONES, type CaseStatus } from './CaseStatusChip';

const STATUS_ICONS: Record<CaseStatus, IconName> = {
  open: 'briefcase-outline',
  in_progress: 'hourglass-outline',
  closed: 'checkmark-done-outline',
};

export function CaseTimeline({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const { formatName, formatTimestamp, joinDetails } = useFormatter();
  const query = usePagedQuery('listCaseTimeline', { id: caseId });

  function describeItem(item: CaseTimelineItem): { icon: IconName; tone: Tone; title: string } {
    const { status, court } = item;
    if (status) {
      const title = t(`cases.timeline.${status}`);
      return { icon: STATUS_ICONS[status], tone: CASE_STATUS_TONES[status], title };
    }
    return item.kind === 'hearing'
      ? { icon: 'calendar-outline', tone: 'info', title: t('cases.timeline.hearing', { court }) }
      : { icon: 'chatbox-outline', tone: 'neutral', title: t('cases.note.label') };
  }

  return (
    <InlineList
      query={query}
      emptyState={{ icon: 'time-outline', title: t('cases.tabs.timeline') }}
    >
      {(items) => (
        <Card style={styles.card}>
          {items.map((item, index) => (
            <TimelineItem
              key={item.id}
              {...describeItem(item)}
              caption={joinDetails(item.userName, formatTimestamp(item.at))}
              isLast={index === items.length - 1}
            >
              {!!item.note && <Text selectable>{formatName(item.note)}</Text>}
            </TimelineItem>
          ))}
        </Card>
      )}
    </InlineList>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
