import { PagedList, type PagedListProps } from '@/components/ui';
import type { UnitResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';

import { UnitRow } from './UnitRow';
import type { UnitStatus } from './unitStatus';

interface UnitSearchResultsProps extends Pick<
  PagedListProps<UnitResponse>,
  'emptyState' | 'createAction'
> {
  search: string;
  status?: UnitStatus;
}

export function UnitSearchResults({ search, status, ...listProps }: UnitSearchResultsProps) {
  const query = usePagedQuery('listUnits', { search, status });
  return (
    <PagedList
      {...listProps}
      query={query}
      isFiltered
      renderItem={(unit) => <UnitRow unit={unit} />}
    />
  );
}
