import { http, HttpResponse } from 'msw';

import { API_URL, createErrorResponse } from '../http';
import { PASSWORD, TOKEN, user } from './session';

export const CODE = '042917';

const createEmptyResponse = () => new HttpResponse(null, { status: 204 });

function createIncorrectResponse(field: string, params = {}) {
  return createErrorResponse(422, 'validation_error', { fields: [{ field, code: 'incorrect' }], params });
}

export const handlers = [
  http.post(`${API_URL}/auth/email-verifications`, createEmptyResponse),
  http.post(`${API_URL}/auth/email-verifications/confirm`, async ({ request }) => {
    if ((await request.json()).code !== CODE) return createIncorrectResponse('code', { reason: 'email_code' });
    user.isEmailVerified = true;
    user.memberships = user.memberships.map((membership) => ({ ...membership, requiresEmailVerification: false }));
    return createEmptyResponse();
  }),
  http.post(`${API_URL}/auth/password-resets`, createEmptyResponse),
  http.post(`${API_URL}/auth/password-resets/confirm`, async ({ request }) =>
    (await request.json()).code === CODE ? HttpResponse.json({ token: TOKEN }) : createIncorrectResponse('code', { reason: 'email_code' }),
  ),
  http.put(`${API_URL}/me/password`, async ({ request }) =>
    (await request.json()).currentPassword === PASSWORD ? createEmptyResponse() : createIncorrectResponse('currentPassword'),
  ),
  http.put(`${API_URL}/me/email`, async ({ request }) => {
    const { email, password } = await request.json();
    if (password !== PASSWORD) return createIncorrectResponse('password');
    user.email = email;
    return createEmptyResponse();
  }),
  http.delete(`${API_URL}/me`, async ({ request }) =>
    (await request.json()).password === PASSWORD ? createEmptyResponse() : createIncorrectResponse('password'),
  ),
];
