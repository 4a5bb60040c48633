import { HttpResponse } from 'msw';

import type { ErrorBody } from '@/store/api';

export const API_URL = 'http://api.liwan.test';

export function createErrorResponse(status: number, code: ErrorBody['code'], details: Partial<ErrorBody> = {}) {
  return HttpResponse.json<ErrorBody>({ code, message: code, fields: [], params: {}, ...details }, { status });
}

/** Returns one page of `items`. The cursor is an offset. */
export function createPageResponse<Item>(request: Request, items: Item[]) {
  const { searchParams } = new URL(request.url);
  const start = Number(searchParams.get('cursor') ?? 0);
  const end = start + Number(searchParams.get('limit') ?? 50);
  return HttpResponse.json({
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  });
}
