import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps, FilterChips, PagedList } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useFormatter } from '@/lib/format';
import type { ActionGroup } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { ActionItemRow } from './ActionItemRow';
import { formatActionCount } from './actionKinds';

/** All items of the kind in the `kind` parameter, or of the most urgent kind. */
export function ActionItemList({ groups }: { groups: ActionGroup[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = (groups.find((group) => group.kind === params.kind) ?? groups[0])?.kind;
  const initialKind = useInitialValue(kind);
  const query = usePagedQuery('listActionItems', kind ? { kind } : skipToken);
  const emptyState: EmptyStateProps = {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: t('home.actionItems.emptyTitle'),
    message: t('home.actionItems.emptyMessage'),
  };
  if (!kind) return <EmptyState {...emptyState} />;

  // The kind that the screen opens on comes first, so that its chip is in view.
  const orderedGroups = [
    ...groups.filter((group) => group.kind === initialKind),
    ...groups.filter((group) => group.kind !== initialKind),
  ];
  const options = orderedGroups.map((group) => ({
    value: group.kind,
    label: `${t(`home.kinds.${group.kind}`)} ${formatActionCount(formatter, group.count)}`,
  }));

  return (
    <PagedList
      query={query}
      filters={
        <FilterChips
          options={options}
          value={kind}
          onChange={(value) => router.setParams({ kind: value })}
        />
      }
      renderItem={(item) => <ActionItemRow item={item} />}
      emptyState={emptyState}
    />
  );
}
