import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InlineList, SectionHeader } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { usePagedQuery } from '@/store/api/paging';

import { RequestCard } from './RequestCard';

const PAGE_SIZE = 3;

/** The latest requests of a unit, on its detail screen. */
export function RequestSection({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const { canView, canCreate } = usePermission('requests');
  const query = usePagedQuery('listRequests', canView ? { unitId, limit: PAGE_SIZE } : skipToken);
  if (!canView) return null;

  return (
    <>
      <SectionHeader
        title={t('requests.title')}
        action={
          canCreate && {
            label: t('requests.new'),
            icon: 'add',
            onPress: () => router.push(`/requests/new?targetId=${unitId}`),
          }
        }
      />
      <InlineList
        query={query}
        emptyState={{ icon: 'construct-outline', title: t('requests.empty.title') }}
      >
        {(requests) =>
          requests.map((request) => <RequestCard key={request.id} request={request} />)
        }
      </InlineList>
    </>
  );
}
