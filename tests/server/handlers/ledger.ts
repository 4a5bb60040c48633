import { http, HttpResponse } from 'msw';

import type { AccountResponse, JournalEntryResponse, JournalLineInput, LedgerSettingsResponse } from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler } from '../collection';
import { API_URL } from '../http';

const settingsRows = createCollection<LedgerSettingsResponse & { id: string }>(() => ({
  ledgerStartDate: null,
  lockDate: null,
  fiscalYearStartMonth: 1,
  version: 0,
}));

export const getLedgerSettings = () => settingsRows.list()[0] ?? settingsRows.add();

export const accounts = createCollection<AccountResponse>((index) => ({
  code: String(1110 + index * 10),
  name: `Account ${index + 1}`,
  nameAr: null,
  type: 'asset',
  isArchived: false,
  isSystem: false,
  isControl: false,
  balance: '0.000',
  version: 1,
}));

export function createJournalLine({ accountId, debit = '0', credit = '0', buildingId = null }: JournalLineInput) {
  const { code: accountCode, name: accountName } = accounts.get(accountId);
  const labels = { accountCode, accountName, buildingName: null, partyId: null, partyName: null };
  return { accountId, debit, credit, buildingId, ...labels };
}

export const journalEntries = createCollection<JournalEntryResponse>((index) => ({
  number: index + 1,
  date: '2026-03-10',
  memo: 'Lift service',
  amount: '100.000',
  posted: true,
  reversedEntryId: null,
  reversalEntryId: null,
  sourceType: null,
  sourceId: null,
  lines: [],
  version: 1,
}));

export const handlers = [
  http.get(`${API_URL}/ledger/settings`, () => HttpResponse.json(getLedgerSettings())),
  http.patch(`${API_URL}/ledger/settings`, async ({ request }) =>
    HttpResponse.json(Object.assign(getLedgerSettings(), await request.json())),
  ),
  http.post(`${API_URL}/ledger/initialize`, async ({ request }) => {
    accounts.add({ name: 'Cash' });
    return HttpResponse.json(Object.assign(getLedgerSettings(), await request.json()));
  }),
  ...createResourceHandlers('/accounts', accounts),
  ...createResourceHandlers('/journal-entries', journalEntries, (body) => ({
    ...body,
    ...(!body.posted && { number: null }),
    lines: body.lines.map(createJournalLine),
  })),
  createTransitionHandler('/journal-entries', 'post', journalEntries, () => ({ posted: true, number: 1 })),
  http.post(`${API_URL}/journal-entries/:id/reverse`, async ({ request, params }) => {
    const original = journalEntries.get(params.id);
    const reversal = journalEntries.add({ ...((await request.json()) as object), reversedEntryId: original.id });
    original.reversalEntryId = reversal.id;
    return HttpResponse.json(reversal);
  }),
];
