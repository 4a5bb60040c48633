import { http, HttpResponse } from 'msw';

import { splitTimestamp } from '@/lib/dates';
import type { CustomerLease, RequestCommentResponse, RequestDetail, TargetResponse, VisitConflict, VisitDetail } from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler } from '../collection';
import { API_URL, createPageResponse } from '../http';
import { staff } from './staff';

const KUWAIT_OFFSET_MINUTES = 180;
const CREATED_AT = '2027-01-04T06:00:00Z';
const LOCATION = { buildingId: 'building-1', buildingName: 'Salmiya Tower', unitId: 'unit-1', unitCode: '302' };

export const targets = createCollection<TargetResponse>(() => ({
  targetType: 'unit',
  buildingName: LOCATION.buildingName,
  unitCode: LOCATION.unitCode,
  unitType: 'flat',
}));

export const requests = createCollection<RequestDetail>((index) => ({
  ...LOCATION,
  number: index + 1,
  targetType: 'unit',
  targetId: LOCATION.unitId,
  type: 'maintenance',
  description: 'The air conditioner leaks',
  status: 'open',
  assigneeId: null,
  assigneeName: null,
  partyId: null,
  partyName: null,
  createdByName: 'Test Owner',
  createdAt: CREATED_AT,
  startedAt: null,
  completedAt: null,
  version: 1,
}));

export const requestComments = createCollection<RequestCommentResponse>(() => ({
  requestId: 'request-1',
  text: 'Part ordered',
  isShared: false,
  createdBy: 'user-1',
  createdByName: 'Test Owner',
  createdAt: CREATED_AT,
}));

export const visits = createCollection<VisitDetail>(() => ({
  ...LOCATION,
  start: new Date().toISOString(),
  status: 'requested',
  technicianId: null,
  technicianName: null,
  requestId: null,
  requestNumber: null,
  requestType: null,
  requestDescription: null,
  buildingAddress: null,
  floorLabel: '3',
  partyId: null,
  partyName: null,
  notes: null,
  customerNotes: null,
  cancellationReason: null,
  previousStart: null,
  createdAt: CREATED_AT,
  confirmedAt: null,
  rescheduledAt: null,
  closedAt: null,
  version: 1,
}));

export const visitConflicts = createCollection<VisitConflict>(() => ({
  ...LOCATION,
  start: '2027-01-11T07:00:00Z',
  technicianId: 'membership-1',
}));

export const customerLeases = createCollection<CustomerLease>((index) => ({
  ...LOCATION,
  number: index + 1,
  unitType: 'flat',
  startDate: '2026-07-01',
  endDate: '2027-06-30',
  balance: '0.000',
  overdueAmount: '0.000',
  nextPaymentDate: null,
  nextPaymentAmount: null,
}));

function getLocalDate({ start }: VisitDetail): string {
  return splitTimestamp(start, KUWAIT_OFFSET_MINUTES).date;
}

function matchesVisitQuery(visit: VisitDetail, params: Record<string, string>): boolean {
  if (params.isBooked && ['cancelled', 'done'].includes(visit.status)) return false;
  const date = getLocalDate(visit);
  return !params.dateTo || (params.dateFrom <= date && date <= params.dateTo);
}

export const handlers = [
  http.get(`${API_URL}/targets`, ({ request }) => {
    const targetId = new URL(request.url).searchParams.get('targetId');
    return createPageResponse(request, targets.list().filter(({ id }) => !targetId || id === targetId));
  }),
  http.get(`${API_URL}/customer-leases`, ({ request }) => createPageResponse(request, customerLeases.list())),

  ...createResourceHandlers('/requests', requests, (body) => ({
    ...body,
    ...(body.shareWithTenant && { partyId: 'party-1', partyName: 'Dana Trading' }),
    assigneeName: staff.get(body.assigneeId)?.displayName ?? null,
  })),
  createTransitionHandler('/requests', 'start', requests, () => ({ status: 'in_progress' })),
  createTransitionHandler('/requests', 'complete', requests, () => ({ status: 'done' })),
  createTransitionHandler('/requests', 'reopen', requests, () => ({ status: 'open' })),
  http.get(`${API_URL}/requests/:id/comments`, ({ request }) => createPageResponse(request, requestComments.list())),
  http.post(`${API_URL}/requests/:id/comments`, async ({ request }) =>
    HttpResponse.json(requestComments.add(await request.json()), { status: 201 }),
  ),

  http.get(`${API_URL}/visits/calendar`, () =>
    HttpResponse.json({
      days: visits.list().map((visit) => ({ date: getLocalDate(visit), hasRequestedVisit: visit.status === 'requested' })),
    }),
  ),
  http.get(`${API_URL}/visits/conflicts`, () => HttpResponse.json({ items: visitConflicts.list() })),
  // Lists with neither `dateTo` nor `isBooked` fall through to the standard handler.
  http.get(`${API_URL}/visits`, ({ request }) => {
    const params = Object.fromEntries(new URL(request.url).searchParams);
    if (!params.dateTo && !params.isBooked) return undefined;
    return createPageResponse(request, visits.list().filter((visit) => matchesVisitQuery(visit, params)));
  }),
  ...createResourceHandlers('/visits', visits),
  createTransitionHandler('/visits', 'confirm', visits, ({ technicianId }) => ({
    status: 'confirmed',
    technicianId,
    technicianName: staff.get(technicianId)?.displayName ?? null,
  })),
  createTransitionHandler('/visits', 'reschedule', visits, ({ start }) => ({ status: 'rescheduled', start })),
  createTransitionHandler('/visits', 'cancel', visits, ({ reason }) => ({
    status: 'cancelled',
    cancellationReason: reason,
    closedAt: new Date().toISOString(),
  })),
  createTransitionHandler('/visits', 'complete', visits, () => ({ status: 'done' })),
];
