import { http } from 'msw';

import type { AuditEventResponse } from '@/store/api';

import { createCollection, createResourceHandlers } from '../collection';
import { API_URL, createPageResponse } from '../http';

export const auditEvents = createCollection<AuditEventResponse & { recordId?: string }>(() => ({
  entity: 'party',
  entityId: 'party-1',
  parentId: null,
  parentEntity: null,
  parentLabel: null,
  label: 'Dana Trading',
  variant: null,
  action: 'create',
  at: '2027-01-03T21:30:00Z',
  source: 'mobile',
  userId: 'user-1',
  userName: 'Test Owner',
  changes: [],
}));

const [listHandler] = createResourceHandlers('/audit-events', auditEvents);

export const handlers = [
  listHandler,
  http.get(`${API_URL}/audit-events/entities`, ({ request }) =>
    createPageResponse(request, [...new Set(auditEvents.list().map(({ entity }) => entity))]),
  ),
  http.get(`${API_URL}/audit-events/users`, ({ request }) => {
    const names = new Map(auditEvents.list().map(({ userId, userName }) => [userId, userName]));
    return createPageResponse(request, [...names].map(([id, displayName]) => ({ id, displayName })));
  }),
];
