import { http, HttpResponse } from 'msw';
import { randomUUID } from 'node:crypto';

import { API_URL, createErrorResponse, createPageResponse } from './http';

export const DEFAULT_COMPANY_ID = 'company-1';

const collections: { clear: () => void }[] = [];

export function clearCollections() {
  collections.forEach((collection) => collection.clear());
}

/** Records of one resource, emptied before each test. `getDefaults` fills the omitted fields. */
export function createCollection<Item extends { id: string }>(getDefaults: (index: number) => Omit<Item, 'id'>) {
  const entries = new Map<string, { companyId: string; item: Item }>();
  collections.push(entries);

  return {
    add(fields: Partial<Item> = {}, companyId = DEFAULT_COMPANY_ID): Item {
      const item = { id: randomUUID(), ...getDefaults(entries.size), ...fields } as Item;
      entries.set(item.id, { companyId, item });
      return item;
    },
    list: (companyId = DEFAULT_COMPANY_ID): Item[] =>
      [...entries.values()].filter((entry) => entry.companyId === companyId).map(({ item }) => item),
    get: (id: unknown): Item | undefined => entries.get(String(id))?.item,
    remove: (id: unknown) => entries.delete(String(id)),
  };
}

export type Collection<Item extends { id: string }> = ReturnType<typeof createCollection<Item>>;

export function getCompanyId(request: Request): string {
  return request.headers.get('X-Company-Id');
}

/** A query parameter that is named after a field filters by it, and `search` looks at every field. */
function matchesQuery(item: object, request: Request): boolean {
  return [...new URL(request.url).searchParams].every(([name, value]) => {
    if (name === 'search') return Object.values(item).join(' ').toLowerCase().includes(value.toLowerCase());
    return !(name in item) || String(item[name]) === value;
  });
}

/** Returns the five standard routes of a resource. `toFields` adds what the server would derive. */
export function createResourceHandlers<Item extends { id: string; version?: number }>(
  path: string,
  collection: Collection<Item>,
  toFields = (body): Partial<Item> => body,
) {
  const url = API_URL + path;
  const findItem = (request: Request, id: unknown) =>
    collection.list(getCompanyId(request)).find((item) => item.id === id);

  return [
    http.get(url, ({ request }) =>
      createPageResponse(request, collection.list(getCompanyId(request)).filter((item) => matchesQuery(item, request))),
    ),
    http.post(url, async ({ request }) =>
      HttpResponse.json(collection.add(toFields(await request.json()), getCompanyId(request)), { status: 201 }),
    ),
    http.get(`${url}/:id`, ({ request, params }) => {
      const item = findItem(request, params.id);
      return item ? HttpResponse.json(item) : createErrorResponse(404, 'not_found');
    }),
    http.patch(`${url}/:id`, async ({ request, params }) => {
      const item = findItem(request, params.id);
      const body = await request.json();
      if (!item) return createErrorResponse(404, 'not_found');
      if (body.version !== item.version) return createErrorResponse(409, 'stale_version');
      return HttpResponse.json(Object.assign(item, toFields(body), { version: item.version + 1 }));
    }),
    http.delete(`${url}/:id`, ({ params }) =>
      collection.remove(params.id) ? new HttpResponse(null, { status: 204 }) : createErrorResponse(404, 'not_found'),
    ),
  ];
}

/** Returns the handler of `POST <path>/:id/<verb>`, which applies `toChanges` to the record. */
export function createTransitionHandler<Item extends { id: string }>(
  path: string,
  verb: string,
  collection: Collection<Item>,
  toChanges: (body) => Partial<Item>,
) {
  return http.post(`${API_URL}${path}/:id/${verb}`, async ({ request, params }) => {
    const body = JSON.parse((await request.text()) || '{}');
    return HttpResponse.json(Object.assign(collection.get(params.id), toChanges(body)));
  });
}
