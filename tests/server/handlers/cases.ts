import { http, HttpResponse } from 'msw';

import type { CaseResponse, CaseTimelineItem, HearingResponse } from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler } from '../collection';
import { API_URL, createPageResponse } from '../http';

const CREATED_AT = '2027-01-04T07:00:00Z';

export const cases = createCollection<CaseResponse>((index) => ({
  title: `Case ${index + 1}`,
  status: 'open',
  courtNumber: null,
  claimAmount: null,
  description: null,
  assigneeId: null,
  assigneeName: null,
  partyId: null,
  partyName: null,
  partyKind: null,
  contractId: null,
  contractNumber: null,
  chequeId: null,
  chequeNumber: null,
  nextHearingAt: null,
  lastCourt: null,
  createdAt: CREATED_AT,
  version: 1,
}));

export const hearings = createCollection<HearingResponse>(() => ({
  caseId: '',
  dateTime: CREATED_AT,
  court: 'Hawally Rental Court',
  notes: null,
  version: 1,
}));

const timelineItems = createCollection<CaseTimelineItem>(() => ({
  kind: 'note',
  at: CREATED_AT,
  status: null,
  note: null,
  court: null,
  userName: 'Mariam Haddad',
}));

function createStatusHandler(verb: string, status: CaseResponse['status']) {
  return createTransitionHandler('/cases', verb, cases, ({ note }) => {
    timelineItems.add({ kind: 'status_change', status, note });
    return { status };
  });
}

export const handlers = [
  ...createResourceHandlers('/cases', cases),
  ...createResourceHandlers('/hearings', hearings),
  createStatusHandler('start', 'in_progress'),
  createStatusHandler('close', 'closed'),
  createStatusHandler('reopen', 'open'),
  http.post(`${API_URL}/cases/:id/notes`, async ({ request, params }) => {
    timelineItems.add((await request.json()) as Pick<CaseTimelineItem, 'note'>);
    return HttpResponse.json(cases.get(params.id), { status: 201 });
  }),
  http.get(`${API_URL}/cases/:id/timeline`, ({ request }) =>
    createPageResponse(request, timelineItems.list()),
  ),
];
