import { http, HttpResponse } from 'msw';

import type { ActionItem, Dashboard, NotificationSettingsInput } from '@/store/api';

import { createCollection, getCompanyId } from '../collection';
import { API_URL, createPageResponse } from '../http';
import { countUnits } from './properties';

export const actionItems = createCollection<ActionItem>(() => ({ kind: 'arrears' }));

/** The figures that a test sets. The others are those of a company without records. */
export const dashboardFigures = createCollection<Partial<Dashboard> & { id: string }>(() => ({}));

export const notificationSettings = createCollection<NotificationSettingsInput & { id: string }>(
  () => ({ isDailyEmailEnabled: true }),
);

function listActionGroups(request: Request): Dashboard['actionGroups'] {
  const allItems = actionItems.list(getCompanyId(request));
  return [...new Set(allItems.map(({ kind }) => kind))].map((kind) => {
    const items = allItems.filter((item) => item.kind === kind);
    return { kind, count: items.length, items: items.slice(0, 3) };
  });
}

export const handlers = [
  http.get(`${API_URL}/dashboard`, ({ request }) =>
    HttpResponse.json<Dashboard>({
      ...countUnits(request),
      dueChequeCount: 0,
      dueOutwardChequeCount: 0,
      openCaseCount: 0,
      nextHearingAt: null,
      overdueAmount: '0.000',
      overdueLeaseCount: 0,
      monthlyCollections: [{ month: '2027-01-01', amount: '0.000' }],
      actionGroups: listActionGroups(request),
      firstSteps: null,
      ...dashboardFigures.list(getCompanyId(request)).at(-1),
    }),
  ),
  http.get(`${API_URL}/dashboard/action-items`, ({ request }) => {
    const kind = new URL(request.url).searchParams.get('kind');
    return createPageResponse(
      request,
      actionItems.list().filter((item) => item.kind === kind),
    );
  }),
  http.get(`${API_URL}/me/notification-settings`, () =>
    HttpResponse.json(notificationSettings.list().at(-1) ?? notificationSettings.add()),
  ),
  http.put(`${API_URL}/me/notification-settings`, async ({ request }) =>
    HttpResponse.json(notificationSettings.add((await request.json()) as NotificationSettingsInput)),
  ),
];
