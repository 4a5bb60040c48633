import { http, HttpResponse } from 'msw';

import type { PermissionScreen } from '@/lib/permissions';
import type { MembershipResponse, ScreenPermission } from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler, DEFAULT_COMPANY_ID } from '../collection';
import { API_URL, createErrorResponse, createPageResponse } from '../http';
import { user } from './session';

const SCREENS: PermissionScreen[] = ['contracts', 'cheques', 'accounting', 'audit'];

export function createMatrix(...writableScreens: PermissionScreen[]): ScreenPermission[] {
  return SCREENS.map((screen) => {
    const canEdit = writableScreens.includes(screen);
    return { screen, canView: canEdit, canCreate: canEdit, canEdit, canDelete: false };
  });
}

export const memberships = createCollection<MembershipResponse & { matrix: ScreenPermission[] }>((index) => ({
  companyId: DEFAULT_COMPANY_ID,
  userId: `colleague-${index + 1}`,
  displayName: `Colleague ${index + 1}`,
  email: `colleague-${index + 1}@example.com`,
  inviteEmail: `colleague-${index + 1}@example.com`,
  isEmailVerified: true,
  role: 'member',
  status: 'active',
  isSupervisor: false,
  isTechnician: false,
  partyId: null,
  partyName: null,
  createdAt: '2027-01-03T09:00:00Z',
  version: 1,
  matrix: createMatrix(),
}));

export const handlers = [
  http.post(`${API_URL}/companies/:id/invites`, async ({ request }) => {
    const fields = { ...(await request.json()), userId: null, displayName: null, status: 'invited' };
    return HttpResponse.json(memberships.add(fields), { status: 201 });
  }),
  http.delete(`${API_URL}/memberships/:id`, ({ params }) => {
    user.memberships = user.memberships.filter(({ id }) => id !== params.id);
    Object.assign(memberships.get(params.id) ?? {}, { status: 'removed' });
    return new HttpResponse(null, { status: 204 });
  }),
  http.get(`${API_URL}/memberships/:id/permissions`, ({ params }) => {
    const { matrix, version } = memberships.get(params.id);
    return HttpResponse.json({ items: matrix, version });
  }),
  http.put(`${API_URL}/memberships/:id/permissions`, async ({ request, params }) => {
    const { items, version } = await request.json();
    const membership = memberships.get(params.id);
    if (version !== membership.version) return createErrorResponse(409, 'stale_version');
    Object.assign(membership, { matrix: items, version: version + 1 });
    return HttpResponse.json({ items, version: membership.version });
  }),
  http.get(`${API_URL}/permission-presets`, ({ request }) =>
    createPageResponse(request, [{ name: 'accountant', permissions: createMatrix('cheques', 'accounting') }]),
  ),
  createTransitionHandler('/memberships', 'resend', memberships, () => ({})),
  ...createResourceHandlers('/memberships', memberships),
];
