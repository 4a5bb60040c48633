import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Assignee, AssigneeSheet } from '@/components/assignees/AssigneeSheet';
import { Chip, FilterChips, IconButton, PagedList, Row, SearchField } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { usePagedQuery } from '@/store/api/paging';

import { CaseCard } from './CaseCard';
import { CASE_STATUSES } from './CaseStatusChip';

const STATUS_FILTERS = ['not_closed', ...CASE_STATUSES] as const;

/** The `status` parameter holds the filter, so that Home can open the cases that it counts. */
export function CaseList() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const filter = STATUS_FILTERS.find((value) => value === params.status);
  const { canCreate } = usePermission('cases');
  const [search, setSearch] = useState('');
  const [assignee, setAssignee] = useState<Assignee | null>(null);
  const [isPickingAssignee, setIsPickingAssignee] = useState(false);
  const query = usePagedQuery('listCases', {
    search: search || undefined,
    assigneeId: assignee?.id,
    ...(filter === 'not_closed' ? { excludeClosed: true } : { status: filter }),
  });

  const filters = (
    <>
      <Row>
        <View style={styles.search}>
          <SearchField placeholder={t('cases.searchPlaceholder')} onSearch={setSearch} />
        </View>
        <IconButton
          isRaised
          icon="person-outline"
          color={assignee ? 'primary' : 'text'}
          label={t('cases.filters.assignee')}
          onPress={() => setIsPickingAssignee(true)}
        />
      </Row>
      <FilterChips
        value={filter}
        onChange={(status) => router.setParams({ status })}
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'not_closed' as const, label: t('cases.filters.notClosed') },
          ...CASE_STATUSES.map((value) => ({ value, label: t(`cases.statuses.${value}`) })),
        ]}
      />
      {assignee && (
        <Row>
          <Chip
            isSelected
            icon="close"
            label={t('cases.filters.assignedTo', { name: assignee.displayName })}
            onPress={() => setAssignee(null)}
          />
        </Row>
      )}
    </>
  );

  return (
    <>
      <PagedList
        variant="cards"
        query={query}
        isFiltered={Boolean(search || filter || assignee)}
        filters={filters}
        renderItem={(legalCase) => <CaseCard legalCase={legalCase} />}
        emptyState={{
          icon: 'briefcase-outline',
          tone: 'accent',
          title: t('cases.empty.title'),
          message: t('cases.empty.message'),
        }}
        createAction={
          canCreate && { label: t('cases.new'), onPress: () => router.push('/cases/new') }
        }
      />
      {isPickingAssignee && (
        <AssigneeSheet
          title={t('cases.filters.assignee')}
          screen="cases"
          selectedId={assignee?.id ?? null}
          noneLabel={t('common.all')}
          onClose={() => setIsPickingAssignee(false)}
          onSelect={setAssignee}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
