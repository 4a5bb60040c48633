import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, ListRow, PagedList, SearchField, StatusChip } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatter } from '@/lib/format';
import type { PermissionScreen } from '@/lib/permissions';
import { spacing } from '@/lib/theme';
import { type PagedItem, usePagedQuery } from '@/store/api/paging';

export type Assignee = PagedItem<'listStaff'>;

interface AssigneeSheetProps {
  title?: string;
  /** The membership id of the current assignee. */
  selectedId: string | null;
  /** The label of the row that selects nobody. */
  noneLabel?: string;
  hasTechniciansOnly?: boolean;
  /** Offers only the members who can view this screen. */
  screen?: PermissionScreen;
  /** Returns a short warning to show beside a member, such as "Busy at 10:00". */
  getWarning?: (assignee: Assignee) => string | undefined;
  /** Runs after the sheet has closed. */
  onSelect: (assignee: Assignee | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({
  title,
  selectedId,
  noneLabel,
  hasTechniciansOnly,
  screen,
  getWarning,
  onSelect,
  onClose,
}: AssigneeSheetProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const query = usePagedQuery('listStaff', {
    search: search || undefined,
    isTechnician: hasTechniciansOnly || undefined,
    screen,
  });

  function selectAssignee(assignee: Assignee | null) {
    onClose();
    onSelect(assignee);
  }

  function renderAssignee(assignee: Assignee) {
    const warning = getWarning?.(assignee);
    return (
      <ListRow
        icon={assignee.isTechnician ? 'construct-outline' : 'person-outline'}
        tone="accent"
        title={assignee.displayName}
        subtitle={joinDetails(
          assignee.isSupervisor && t('requests.assignee.supervisor'),
          assignee.isTechnician && t('requests.assignee.technician'),
        )}
        trailing={warning ? <StatusChip label={warning} tone="warning" /> : null}
        isSelected={assignee.id === selectedId}
        isDisabled={!isOnline}
        onPress={() => selectAssignee(assignee)}
      />
    );
  }

  return (
    <BottomSheet title={title ?? t('requests.assignee.title')} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField placeholder={t('common.actions.search')} onSearch={setSearch} />
      </View>
      <ListRow
        icon="person-remove-outline"
        tone="neutral"
        title={noneLabel ?? t('requests.assignee.none')}
        trailing={null}
        isDisabled={!isOnline}
        onPress={() => selectAssignee(null)}
      />
      <PagedList
        variant="plain"
        query={query}
        renderItem={renderAssignee}
        isFiltered={search !== ''}
        emptyState={{
          icon: 'construct-outline',
          title: t('requests.assignee.emptyTitle'),
          message: t('requests.assignee.emptyMessage'),
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
