import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import type { FloorResponse, UnitResponse } from '@/store/api';
import { type PagedQuery, usePagedQuery } from '@/store/api/paging';

import type { UnitStatus } from './unitStatus';

const MAX_PAGE_SIZE = 200;

export interface FloorWithUnits extends FloorResponse {
  units: UnitResponse[];
}

function useAllPages<Item>(query: PagedQuery<Item>): PagedQuery<Item> {
  useEffect(() => {
    if (!query.error) query.fetchNextPage();
  }, [query]);
  return query;
}

/**
 * Loads a building's floors, top floor first, each with its units. Units page by code and not by
 * floor, so every page is loaded. With `status`, floors without such a unit are left out.
 */
export function useBuildingFloors(
  buildingId: string | undefined,
  status?: UnitStatus,
): PagedQuery<FloorWithUnits> {
  const args = { buildingId, limit: MAX_PAGE_SIZE };
  const floorsQuery = useAllPages(usePagedQuery('listFloors', buildingId ? args : skipToken));
  const unitsQuery = useAllPages(
    usePagedQuery('listUnits', buildingId ? { ...args, status } : skipToken),
  );
  const floors = floorsQuery.currentData;
  const units = unitsQuery.currentData;

  const floorsWithUnits = useMemo(() => {
    if (!floors || !units) return undefined;
    const floorsById = new Map<string, FloorWithUnits>(
      floors.map((floor) => [floor.id, { ...floor, units: [] }]),
    );
    for (const unit of units) floorsById.get(unit.floorId)?.units.push(unit);
    return [...floorsById.values()]
      .filter((floor) => !status || floor.units.length > 0)
      .sort((first, second) => second.level - first.level);
  }, [floors, units, status]);

  return {
    ...unitsQuery,
    currentData: floorsWithUnits,
    error: floorsQuery.error ?? unitsQuery.error,
    isFetching: floorsQuery.isFetching || unitsQuery.isFetching,
    refetch: () => buildingId && Promise.all([floorsQuery.refetch(), unitsQuery.refetch()]),
  };
}
