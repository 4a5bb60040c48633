import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import type { ActionGroup } from '@/store/api';

import { ActionBatchRow, isBatch } from './ActionBatchRow';
import { ActionItemRow } from './ActionItemRow';

const TARGET_ROW_COUNT = 6;

/** Every kind gets a row, so that none hides behind another. Few kinds get several rows each. */
export function ActionItemsPreview({ groups }: { groups: ActionGroup[] }) {
  const { t } = useTranslation();
  const rowCountPerGroup = Math.max(1, Math.floor(TARGET_ROW_COUNT / groups.length));

  function renderGroup(group: ActionGroup) {
    if (isBatch(group)) return <ActionBatchRow key={group.kind} group={group} />;
    return group.items
      .slice(0, rowCountPerGroup)
      .map((item) => <ActionItemRow key={`${item.kind}-${item.id}`} item={item} />);
  }

  return (
    <>
      <SectionHeader
        title={t('home.actionItems.title')}
        action={
          groups.length > 0 && {
            label: t('common.actions.seeAll'),
            isAvailableOffline: true,
            onPress: () => router.push('/action-items'),
          }
        }
      />
      <RowGroup>
        {groups.flatMap(renderGroup)}
        {groups.length === 0 && (
          <ListRow
            icon="checkmark-done-outline"
            tone="success"
            title={t('home.actionItems.emptyTitle')}
            subtitle={t('home.actionItems.emptyMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
