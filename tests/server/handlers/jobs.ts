import { http, HttpResponse } from 'msw';

import type { JobResponse } from '@/store/api';

import { createCollection } from '../collection';
import { API_URL } from '../http';

export const jobs = createCollection<JobResponse>(() => ({
  kind: 'account_statement',
  status: 'running',
  progressPercent: 0,
  result: null,
  error: null,
  fileName: 'statement.pdf',
  mediaType: 'application/pdf',
}));

export function createFileResponse(fileName: string, mediaType = 'application/pdf') {
  const headers = { 'Content-Type': mediaType, 'Content-Disposition': `attachment; filename="${fileName}"` };
  return new HttpResponse('file content', { headers });
}

export const handlers = [
  http.get(`${API_URL}/jobs/:id`, ({ params }) => HttpResponse.json(jobs.get(params.id))),
  http.get(`${API_URL}/jobs/:id/content`, ({ params }) => {
    const { fileName, mediaType } = jobs.get(params.id);
    return createFileResponse(fileName, mediaType);
  }),
];
