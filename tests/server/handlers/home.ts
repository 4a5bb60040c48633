import { http, HttpResponse } from 'msw';

import { API_URL } from '../http';
import { countUnits } from './properties';

export const handlers = [
  http.get(`${API_URL}/dashboard`, ({ request }) => HttpResponse.json(countUnits(request))),
];
