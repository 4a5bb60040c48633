import { http, HttpResponse } from 'msw';

import { API_URL, createPageResponse } from '../http';
import { holidays } from './holidays';
import { user } from './session';

const SUGGESTIONS = [
  { name: 'National Day', nameAr: 'اليوم الوطني', date: '2027-02-25', endDate: '2027-02-25', isEstimated: false },
  { name: 'Eid al-Fitr', nameAr: 'عيد الفطر', date: '2027-03-09', endDate: '2027-03-11', isEstimated: true },
];

export const handlers = [
  http.patch(`${API_URL}/companies/:id`, async ({ request }) => HttpResponse.json(Object.assign(user.memberships[0].company, await request.json()))),
  http.get(`${API_URL}/holidays/suggestions`, ({ request }) => createPageResponse(request, SUGGESTIONS)),
  http.post(`${API_URL}/holidays/batch`, async ({ request }) =>
    createPageResponse(request, (await request.json()).items.map((item) => holidays.add(item))),
  ),
];
