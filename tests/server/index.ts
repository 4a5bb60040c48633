/** The in-memory server. It stores records and returns error codes, and has no business rules. */
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ErrorBody } from '@/store/api';

import { API_URL, createErrorResponse } from './http';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

const handlersDirectory = path.join(__dirname, 'handlers');

export const server = setupServer(
  ...readdirSync(handlersDirectory).flatMap(
    (fileName) => jest.requireActual(path.join(handlersDirectory, fileName)).handlers,
  ),
);

/** Makes the next request to `route` fail with an API error. */
export function failNextRequest(
  method: Method,
  route: string,
  status: number,
  code: ErrorBody['code'],
  details?: Partial<ErrorBody>,
) {
  server.use(http[method](API_URL + route, () => createErrorResponse(status, code, details), { once: true }));
}

/** Makes the next request to `route` end without a response. */
export function dropNextRequest(method: Method, route: string) {
  server.use(http[method](API_URL + route, () => HttpResponse.error(), { once: true }));
}

/** Returns an array that collects the requests to `route` from now on. */
export function recordRequests(method: Method, route: string): Request[] {
  const requests: Request[] = [];
  server.use(
    http[method](API_URL + route, ({ request }) => {
      requests.push(request.clone());
    }),
  );
  return requests;
}

export function getLastParams(requests: Request[]) {
  return Object.fromEntries(new URL(requests.at(-1).url).searchParams);
}
