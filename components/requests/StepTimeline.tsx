import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, type IconName, Text, TimelineItem } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';

export interface TimelineStep {
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** Absent for a step that is still to come. */
  timestamp?: string;
  note?: string | null;
}

/** The steps that a request or a visit has taken, and in grey the ones that remain. */
export function StepTimeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();

  return (
    <Card>
      <View>
        {steps.map(
          ({ title, icon = 'ellipse-outline', tone = 'neutral', timestamp, note }, index) => (
            <TimelineItem
              key={title}
              icon={icon}
              tone={tone}
              title={title}
              caption={timestamp ? formatTimestamp(timestamp) : t('requests.timeline.pending')}
              isLast={index === steps.length - 1}
            >
              {!!note && <Text variant="caption">{note}</Text>}
            </TimelineItem>
          ),
        )}
      </View>
    </Card>
  );
}
