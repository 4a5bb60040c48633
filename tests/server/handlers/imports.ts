import { http, HttpResponse } from 'msw';

import type { ImportResult } from '@/store/api';

import { API_URL } from '../http';
import { readTextFields } from './attachments';
import { createFileResponse } from './jobs';

export function buildImportResult(fields?: Partial<ImportResult>): ImportResult {
  return {
    isImported: false,
    rowCount: 1,
    skippedRowCount: 0,
    rows: [{ rowNumber: 2, action: 'create', title: 'Dana Trading', details: [], dates: [], amount: null }],
    errors: [],
    createdCounts: [{ entity: 'contract', count: 1 }],
    ignoredColumns: [],
    controlDifferences: [],
    ...fields,
  };
}

export const handlers = [
  http.post(`${API_URL}/imports`, async ({ request }) => {
    const { dryRun } = await readTextFields(request);
    return HttpResponse.json(buildImportResult({ isImported: dryRun === 'false' }));
  }),
  http.get(`${API_URL}/imports/template`, () => createFileResponse('template.xlsx')),
  http.get(`${API_URL}/exports/:kind`, ({ params }) => createFileResponse(`${params.kind}.xlsx`)),
];
