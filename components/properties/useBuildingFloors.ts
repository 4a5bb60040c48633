import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import type { GridFloor, GridUnit } from '@/store/api';
import { type PagedQuery, usePagedQuery } from '@/store/api/paging';

import type { UnitStatus } from './unitStatus';

/** A multiple of the grid's 3 and 4 columns, so that a floor's slices join without a gap. */
const UNITS_PER_SLICE = 12;

/** A run of one floor's units. It is the item of a virtualised list, however large the floor is. */
export interface FloorSlice {
  id: string;
  floor: GridFloor;
  units: GridUnit[];
  isFirst: boolean;
  isLast: boolean;
}

function sliceFloor(floor: GridFloor, units: GridUnit[]): FloorSlice[] {
  const sliceCount = Math.max(Math.ceil(units.length / UNITS_PER_SLICE), 1);
  return Array.from({ length: sliceCount }, (_, index) => ({
    id: `${floor.id}-${index}`,
    floor,
    units: units.slice(index * UNITS_PER_SLICE, (index + 1) * UNITS_PER_SLICE),
    isFirst: index === 0,
    isLast: index === sliceCount - 1,
  }));
}

/** Loads every page of a building's floors, top floor first. */
export function useBuildingFloors(buildingId: string | undefined): PagedQuery<GridFloor> {
  const query = usePagedQuery('listGridFloors', buildingId ? { buildingId } : skipToken);
  useEffect(() => {
    if (!query.error) query.fetchNextPage();
  }, [query]);
  return { ...query, refetch: () => buildingId && query.refetch() };
}

/** Splits `floors` into slices. With `status`, floors without such a unit are left out. */
export function useFloorSlices(
  floors: GridFloor[] | undefined,
  status?: UnitStatus,
): FloorSlice[] | undefined {
  return useMemo(
    () =>
      floors?.flatMap((floor) => {
        const units = floor.units.filter((unit) => !status || unit.status === status);
        return status && units.length === 0 ? [] : sliceFloor(floor, units);
      }),
    [floors, status],
  );
}
