import { http, HttpResponse } from 'msw';

import type { BuildingResponse, FloorResponse, UnitCounts, UnitResponse } from '@/store/api';

import { createCollection, createResourceHandlers, getCompanyId } from '../collection';
import { API_URL, createPageResponse } from '../http';

export const buildings = createCollection<BuildingResponse>(() => ({
  name: 'Salmiya Tower',
  address: null,
  unitCount: 0,
  vacantUnitCount: 0,
  rentedUnitCount: 0,
  renewingUnitCount: 0,
  version: 1,
}));

export const floors = createCollection<FloorResponse>((index) => ({
  buildingId: buildings.list()[0]?.id,
  label: String(index + 1),
  level: index + 1,
  unitCount: 0,
  version: 1,
}));

/** A unit is on the first floor of the first building, both of which are added if missing. */
export const units = createCollection<UnitResponse>((index) => {
  const building = buildings.list()[0] ?? buildings.add();
  const floor = floors.list()[0] ?? floors.add();
  return {
    code: String(101 + index),
    type: 'flat',
    status: 'vacant',
    floorId: floor.id,
    floorLabel: floor.label,
    buildingId: building.id,
    buildingName: building.name,
    contractId: null,
    contractEndDate: null,
    tenantPartyId: null,
    tenantName: null,
    nextLeaseStartDate: null,
    version: 1,
  };
});

export function countUnits(request: Request): UnitCounts {
  const companyUnits = units.list(getCompanyId(request));
  const countStatus = (status: string) => companyUnits.filter((unit) => unit.status === status).length;
  return {
    unitCount: companyUnits.length,
    vacantUnitCount: countStatus('vacant'),
    rentedUnitCount: countStatus('rented'),
    renewingUnitCount: countStatus('renewing'),
  };
}

export const handlers = [
  http.get(`${API_URL}/units/grid`, ({ request }) => {
    const buildingId = new URL(request.url).searchParams.get('buildingId');
    const companyUnits = units.list(getCompanyId(request));
    const gridFloors = floors
      .list(getCompanyId(request))
      .filter((floor) => floor.buildingId === buildingId)
      .sort((first, second) => second.level - first.level)
      .map((floor) => ({ ...floor, units: companyUnits.filter(({ floorId }) => floorId === floor.id) }));
    return createPageResponse(request, gridFloors);
  }),
  http.get(`${API_URL}/units/counts`, ({ request }) => HttpResponse.json(countUnits(request))),
  http.post(`${API_URL}/buildings/:id/floor-batches`, ({ params }) => HttpResponse.json(buildings.get(params.id))),
  ...createResourceHandlers('/buildings', buildings),
  ...createResourceHandlers('/floors', floors),
  ...createResourceHandlers('/units', units),
];
