import type { IconName } from '@/components/ui';
import type { Formatter } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import type { ActionItem } from '@/store/api';

type ActionKind = ActionItem['kind'];

/** The server stops counting here. */
const MAX_COUNT = 100;

export const ACTION_APPEARANCES: Record<ActionKind, { icon: IconName; tone: Tone }> = {
  bounced_cheque: { icon: 'alert-circle-outline', tone: 'danger' },
  cheque_to_deposit: { icon: 'wallet-outline', tone: 'info' },
  hearing: { icon: 'briefcase-outline', tone: 'accent' },
  visit_to_confirm: { icon: 'calendar-outline', tone: 'info' },
  arrears: { icon: 'cash-outline', tone: 'danger' },
  ending_lease: { icon: 'time-outline', tone: 'warning' },
  unsettled_lease: { icon: 'exit-outline', tone: 'neutral' },
};

export function formatActionCount({ formatNumber }: Formatter, count: number): string {
  return count < MAX_COUNT ? formatNumber(count) : `${formatNumber(MAX_COUNT - 1)}+`;
}
