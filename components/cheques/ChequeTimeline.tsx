import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, type IconName, Text, TimelineItem } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { splitTimestamp } from '@/lib/dates';
import { useFormatter } from '@/lib/format';
import type { ChequeResponse } from '@/store/api';

import type { ChequeStatus } from './chequeRules';
import { CHEQUE_STATUS_TONES } from './ChequeStatusChip';

interface Step {
  status: ChequeStatus;
  icon: IconName;
  date: string | null;
  detail?: string | null;
}

/** Lists every step. Those that the cheque has not taken have no date. */
function listSteps(cheque: ChequeResponse, createdDate: string): Step[] {
  const { depositDate, clearingDate, bounceDate, cancellationDate } = cheque;
  return [
    { status: 'pending', icon: 'add', date: createdDate },
    {
      status: 'deposited',
      icon: 'enter-outline',
      date: depositDate,
      detail: cheque.bankAccountName,
    },
    { status: 'cleared', icon: 'checkmark', date: clearingDate },
    { status: 'bounced', icon: 'alert', date: bounceDate, detail: cheque.bounceReason },
    {
      status: 'cancelled',
      icon: 'close',
      date: cancellationDate,
      detail: cheque.cancellationReason,
    },
  ];
}

export function ChequeTimeline({ cheque }: { cheque: ChequeResponse }) {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormatter();
  const { company } = useActiveCompany();
  const createdDate = splitTimestamp(cheque.createdAt, company.utcOffsetMinutes).date;
  const clearedKey = cheque.direction === 'out' ? 'clearedOutward' : 'cleared';
  const isOpen = cheque.status === 'pending' || cheque.status === 'deposited';
  const steps = listSteps(cheque, createdDate).filter(
    ({ status, date }) => date || (isOpen && (status === 'deposited' || status === 'cleared')),
  );

  return (
    <Card>
      <View>
        {steps.map(({ status, icon, date, detail }, index) => (
          <TimelineItem
            key={status}
            icon={date ? icon : 'ellipse-outline'}
            tone={date ? CHEQUE_STATUS_TONES[status] : 'neutral'}
            title={t(`cheques.timeline.${status === 'cleared' ? clearedKey : status}`)}
            caption={date ? formatDate(date) : t('cheques.timeline.notYet')}
            isLast={index === steps.length - 1}
          >
            {!!date && !!detail && <Text variant="caption">{formatName(detail)}</Text>}
          </TimelineItem>
        ))}
      </View>
    </Card>
  );
}
