import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, PagedList, SearchField } from '@/components/ui';
import { usePagedQuery } from '@/store/api/paging';

import { MemberRow } from './MemberRow';

const FILTER_NAMES = ['staff', 'invited', 'customers', 'removed'] as const;
const FILTER_ARGS = {
  staff: { group: 'staff' },
  invited: { status: 'invited' },
  customers: { group: 'customers' },
  removed: { status: 'removed' },
} as const;

export function MemberList() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof FILTER_NAMES)[number]>('staff');
  const query = usePagedQuery('listMemberships', {
    ...FILTER_ARGS[filter],
    search: search || undefined,
  });

  return (
    <PagedList
      query={query}
      isFiltered={search !== '' || filter !== 'staff'}
      filters={
        <>
          <SearchField placeholder={t('team.searchPlaceholder')} onSearch={setSearch} />
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={FILTER_NAMES.map((value) => ({ value, label: t(`team.filters.${value}`) }))}
          />
        </>
      }
      renderItem={(member) => (
        <MemberRow member={member} onPress={() => router.push(`/team/${member.id}`)} />
      )}
      emptyState={{
        icon: 'people-outline',
        title: t('team.empty.title'),
        message: t('team.empty.message'),
      }}
      createAction={{
        label: t('team.invite.action'),
        icon: 'person-add-outline',
        onPress: () =>
          router.push(filter === 'customers' ? '/team/invite?role=customer' : '/team/invite'),
      }}
    />
  );
}
