import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import type { FloorResponse, UnitResponse } from '@/store/api';
import { type PagedQuery, usePagedQuery } from '@/store/api/paging';

import type { UnitStatus } from './unitStatus';

const MAX_PAGE_SIZE = 200;
/** A multiple of the grid's 3 and 4 columns, so that a floor's slices join without a gap. */
const UNITS_PER_SLICE = 12;

/** A run of one floor's units. It is the item of a virtualised list, however large the floor is. */
export interface FloorSlice {
  id: string;
  floor: FloorResponse;
  units: UnitResponse[];
  isFirst: boolean;
  isLast: boolean;
}

function sliceFloor(floor: FloorResponse, units: UnitResponse[]): FloorSlice[] {
  const sliceCount = Math.max(Math.ceil(units.length / UNITS_PER_SLICE), 1);
  return Array.from({ length: sliceCount }, (_, index) => ({
    id: `${floor.id}-${index}`,
    floor,
    units: units.slice(index * UNITS_PER_SLICE, (index + 1) * UNITS_PER_SLICE),
    isFirst: index === 0,
    isLast: index === sliceCount - 1,
  }));
}

function useAllPages<Item>(query: PagedQuery<Item>): PagedQuery<Item> {
  useEffect(() => {
    if (!query.error) query.fetchNextPage();
  }, [query]);
  return query;
}

/**
 * Loads a building's floors, top floor first, as slices of their units. Units page by code and not
 * by floor, so every page is loaded. With `status`, floors without such a unit are left out.
 */
export function useBuildingFloors(
  buildingId: string | undefined,
  status?: UnitStatus,
): PagedQuery<FloorSlice> {
  const args = { buildingId, limit: MAX_PAGE_SIZE };
  const floorsQuery = useAllPages(usePagedQuery('listFloors', buildingId ? args : skipToken));
  const unitsQuery = useAllPages(
    usePagedQuery('listUnits', buildingId ? { ...args, status } : skipToken),
  );
  const floors = floorsQuery.currentData;
  const units = unitsQuery.currentData;

  const slices = useMemo(() => {
    if (!floors || !units) return undefined;
    const unitsByFloorId = new Map<string, UnitResponse[]>(floors.map(({ id }) => [id, []]));
    for (const unit of units) unitsByFloorId.get(unit.floorId)?.push(unit);
    return [...floors]
      .sort((first, second) => second.level - first.level)
      .flatMap((floor) => sliceFloor(floor, unitsByFloorId.get(floor.id) ?? []))
      .filter((slice) => !status || slice.units.length > 0);
  }, [floors, units, status]);

  return {
    ...unitsQuery,
    currentData: slices,
    error: floorsQuery.error ?? unitsQuery.error,
    isFetching: floorsQuery.isFetching || unitsQuery.isFetching,
    refetch: () => buildingId && Promise.all([floorsQuery.refetch(), unitsQuery.refetch()]),
  };
}
