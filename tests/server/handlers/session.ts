import { http, HttpResponse } from 'msw';

import type { PermissionScreen } from '@/lib/permissions';
import type { CompanyResponse, CountryResponse, CurrentUser, OwnMembership } from '@/store/api';

import { API_URL, createErrorResponse, createPageResponse } from '../http';

export const TOKEN = 'test-token';
export const PASSWORD = 'correct-password';

type AccessLevel = 'view' | 'edit' | 'delete';

const SCREENS: PermissionScreen[] = ['contracts', 'properties', 'parties', 'payments', 'cheques', 'accounting', 'cases', 'requests', 'visits', 'audit'];

const COUNTRIES: CountryResponse[] = [
  { code: 'KW', currency: 'KWD', timeZone: 'Asia/Kuwait', weekendDays: [5, 6], firstWeekday: 6, commercialVatRate: '0' },
  { code: 'AE', currency: 'AED', timeZone: 'Asia/Dubai', weekendDays: [6, 7], firstWeekday: 1, commercialVatRate: '5' },
];

export const user = {} as CurrentUser;

function createPermissions(getLevel: (screen: PermissionScreen) => AccessLevel | undefined) {
  return SCREENS.map((screen) => {
    const level = getLevel(screen);
    const canEdit = level === 'edit' || level === 'delete';
    return { screen, canView: level !== undefined, canCreate: canEdit, canEdit, canDelete: level === 'delete' };
  });
}

/** Makes the user the owner of another company, by default a Kuwaiti one. */
export function addCompany(fields: Partial<CompanyResponse> = {}): CompanyResponse {
  const number = user.memberships.length + 1;
  const company: CompanyResponse = {
    id: `company-${number}`,
    nameAr: 'مرسى العقارية',
    nameEn: 'Marsa Real Estate',
    country: 'KW',
    currency: 'KWD',
    currencyDecimals: 3,
    weekendDays: [5, 6],
    firstWeekday: 6,
    timeZone: 'Asia/Kuwait',
    utcOffsetMinutes: 180,
    defaultLocale: 'ar',
    version: 1,
    ...fields,
  };
  user.memberships.push({
    id: `membership-${number}`,
    companyId: company.id,
    role: 'owner',
    status: 'active',
    isSupervisor: true,
    isTechnician: false,
    partyId: null,
    requiresEmailVerification: false,
    permissions: createPermissions(() => 'delete'),
    company,
  });
  return company;
}

/** Makes the user a member of the first company. Each level includes the ones before it. */
export function setMemberAccess(levels: Partial<Record<PermissionScreen, AccessLevel>>, fields: Partial<OwnMembership> = {}) {
  const permissions = createPermissions((screen) => levels[screen]);
  Object.assign(user.memberships[0], { role: 'member', isSupervisor: false, permissions }, fields);
}

export function resetUser() {
  Object.assign(user, {
    id: 'user-1',
    email: 'owner@example.com',
    displayName: 'Test Owner',
    locale: 'en',
    isEmailVerified: true,
    memberships: [],
  });
  addCompany();
}

export const handlers = [
  http.post(`${API_URL}/auth/signup`, async ({ request }) => {
    const { email, displayName } = await request.json();
    Object.assign(user, { email, displayName, isEmailVerified: false, memberships: [] });
    return HttpResponse.json({ token: TOKEN }, { status: 201 });
  }),
  http.post(`${API_URL}/auth/login`, async ({ request }) =>
    (await request.json()).password === PASSWORD
      ? HttpResponse.json({ token: TOKEN })
      : createErrorResponse(401, 'invalid_credentials'),
  ),
  http.post(`${API_URL}/auth/logout`, () => new HttpResponse(null, { status: 204 })),
  http.get(`${API_URL}/me`, () => HttpResponse.json(user)),
  http.patch(`${API_URL}/me`, async ({ request }) => HttpResponse.json(Object.assign(user, await request.json()))),
  http.get(`${API_URL}/countries`, ({ request }) => createPageResponse(request, COUNTRIES)),
  http.post(`${API_URL}/companies`, async ({ request }) => HttpResponse.json(addCompany(await request.json()), { status: 201 })),
];
