import { http, HttpResponse } from 'msw';

import type { AuditEventResponse, LeaseInput, ContractResponse } from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler } from '../collection';
import { API_URL, createPageResponse } from '../http';
import { parties } from './parties';
import { units } from './properties';

export const contracts = createCollection<ContractResponse>((index) => ({
  number: index + 1,
  status: 'active',
  amount: '5400.000',
  currency: 'KWD',
  startDate: '2026-07-01',
  endDate: '2076-06-29',
  terminationDate: null,
  terminationReason: null,
  previousContractId: null,
  previousContractNumber: null,
  successorContractId: null,
  successorContractNumber: null,
  tenantPartyId: 'party-1',
  tenantName: 'Dana Trading',
  partyIds: ['party-1'],
  parties: [{ id: 'party-1', name: 'Dana Trading', kind: 'company', phone: null }],
  unitId: null,
  unitCode: null,
  unitType: null,
  floorLabel: null,
  buildingId: null,
  buildingName: null,
  paymentIntervalMonths: 1,
  vatRate: '0',
  depositAmount: '0.000',
  notes: null,
  version: 1,
}));

export const contractEvents = createCollection<AuditEventResponse>(() => ({
  entity: 'contract',
  entityId: contracts.list()[0].id,
  parentId: null,
  label: 'C-0001',
  action: 'update',
  at: '2027-01-10T06:41:00Z',
  source: 'mobile',
  userId: 'user-1',
  userName: 'Test Owner',
  changes: [],
}));

function addLabels(body: LeaseInput): Partial<ContractResponse> {
  const contractParties = body.partyIds.flatMap((id) => parties.get(id) ?? []);
  const [tenant] = contractParties;
  const unit = units.get(body.unitId);
  return {
    ...body,
    ...(tenant && { parties: contractParties, tenantPartyId: tenant.id, tenantName: tenant.name }),
    ...(unit && { unitCode: unit.code, buildingId: unit.buildingId, buildingName: unit.buildingName }),
  };
}

export const handlers = [
  ...createResourceHandlers('/contracts', contracts, addLabels),
  createTransitionHandler('/contracts', 'activate', contracts, () => ({ status: 'active' })),
  createTransitionHandler('/contracts', 'terminate', contracts, (body) => ({
    status: 'terminated',
    terminationDate: body.terminationDate,
    terminationReason: body.reason,
  })),
  createTransitionHandler('/contracts', 'settle', contracts, () => ({})),
  http.post(`${API_URL}/contracts/:id/renew`, async ({ request, params }) => {
    const previous = contracts.get(params.id);
    const successor = contracts.add({
      ...addLabels({ ...(await request.json()), unitId: previous.unitId }),
      previousContractId: previous.id,
      previousContractNumber: previous.number,
    });
    return HttpResponse.json(successor, { status: 201 });
  }),
  http.get(`${API_URL}/contracts/:id/activity`, ({ request }) => createPageResponse(request, contractEvents.list())),
];
