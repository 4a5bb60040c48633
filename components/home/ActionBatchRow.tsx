import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useRelativeTimestamp } from '@/hooks/useRelativeTimestamp';
import { useFormatter } from '@/lib/format';
import type { ActionGroup } from '@/store/api';

import { ACTION_APPEARANCES, formatActionCount } from './actionKinds';

/** Returns true if the group's items are dealt with together, on one screen. */
export function isBatch({ kind, count }: ActionGroup): boolean {
  return count > 1 && (kind === 'cheque_to_deposit' || kind === 'visit_to_confirm');
}

/** One row for all cheques to deposit, or all visits to confirm. */
export function ActionBatchRow({ group: { kind, count, items } }: { group: ActionGroup }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatRelativeTimestamp = useRelativeTimestamp();
  const canDeposit = usePermission('cheques').canEdit;
  const total = formatActionCount(formatter, count);
  const { date, dateTime } = items[0] ?? {};

  return kind === 'cheque_to_deposit' ? (
    <ListRow
      {...ACTION_APPEARANCES[kind]}
      title={t('home.batches.cheques', { count, total })}
      subtitle={t('home.batches.oldestCheque', { date })}
      onPress={() =>
        router.navigate(canDeposit ? '/cheques/deposit' : `/action-items?kind=${kind}`)
      }
    />
  ) : (
    <ListRow
      {...ACTION_APPEARANCES[kind]}
      title={t('home.batches.visits', { count, total })}
      subtitle={
        dateTime && t('home.batches.firstVisit', { time: formatRelativeTimestamp(dateTime) })
      }
      onPress={() => router.navigate('/visits?status=requested')}
    />
  );
}
