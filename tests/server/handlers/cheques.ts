import { http, HttpResponse } from 'msw';

import { getToday } from '@/lib/dates';
import type {
  BankAccountResponse,
  ChequeListItem,
  ChequeResponse,
  ChequeTotals,
  DepositBatchResponse,
} from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler } from '../collection';
import { API_URL } from '../http';

export const bankAccounts = createCollection<BankAccountResponse>((index) => ({
  name: `Account ${index + 1}`,
  bank: 'NBK',
  iban: null,
  accountId: null,
  accountCode: null,
  accountName: null,
  accountNameAr: null,
  version: 1,
}));

export const cheques = createCollection<ChequeResponse & ChequeListItem>((index) => ({
  direction: 'in',
  number: `00412${index}`,
  bank: 'Gulf Bank',
  amount: '450.000',
  dueDate: getToday(180),
  dueGroup: 'today',
  status: 'pending',
  purpose: 'other',
  partyId: null,
  partyName: null,
  contractId: null,
  contractNumber: null,
  unitCode: null,
  buildingName: null,
  chargeDueDate: null,
  accountId: null,
  accountCode: null,
  accountName: null,
  accountNameAr: null,
  bankAccountId: null,
  bankAccountName: null,
  depositBatchId: null,
  depositBatchNumber: null,
  replacedChequeId: null,
  replacedChequeNumber: null,
  replacements: [],
  depositDate: null,
  clearingDate: null,
  bounceDate: null,
  bounceReason: null,
  bounceResolution: null,
  cancellationDate: null,
  cancellationReason: null,
  notes: null,
  hasDuplicate: false,
  createdAt: '2027-01-01T06:00:00Z',
  version: 1,
}));

/** What `GET /cheques/totals` answers, whatever its filter. */
export const dueGroupTotals = createCollection<ChequeTotals['groups'][number] & { id: string }>(
  () => ({ dueGroup: 'today', chequeCount: 1, amount: '450.000' }),
);

export const depositBatches = createCollection<DepositBatchResponse>((index) => ({
  number: index + 1,
  depositDate: '2027-01-10',
  bankAccountId: 'bank-account-1',
  bankAccountName: 'Collections',
  chequeCount: 1,
  amount: '450.000',
}));

export const handlers = [
  http.get(`${API_URL}/banks`, () =>
    HttpResponse.json([
      { nameEn: 'NBK', nameAr: 'بنك الكويت الوطني' },
      { nameEn: 'Gulf Bank', nameAr: 'بنك الخليج' },
    ]),
  ),
  http.get(`${API_URL}/cheques/totals`, () => {
    const groups = dueGroupTotals.list();
    const { chequeCount = 0, amount = '0.000' } = groups[0] ?? {};
    return HttpResponse.json<ChequeTotals>({ chequeCount, amount, groups });
  }),
  http.get(`${API_URL}/cheques/banks`, () =>
    HttpResponse.json([...new Set(cheques.list().map(({ bank }) => bank))]),
  ),
  http.get(`${API_URL}/cheques/duplicates`, ({ request }) => {
    const number = new URL(request.url).searchParams.get('number');
    return HttpResponse.json(cheques.list().filter((cheque) => cheque.number === number));
  }),
  http.post(`${API_URL}/cheques/clear`, async ({ request }) => {
    const { chequeIds } = await request.json();
    chequeIds.forEach((id) => Object.assign(cheques.get(id), { status: 'cleared' }));
    return HttpResponse.json({ chequeCount: chequeIds.length, amount: '0.000' });
  }),
  ...createResourceHandlers('/cheques', cheques),
  createTransitionHandler('/cheques', 'deposit', cheques, ({ date, bankAccountId }) => ({
    status: 'deposited',
    depositDate: date,
    bankAccountId,
  })),
  createTransitionHandler('/cheques', 'clear', cheques, ({ date }) => ({
    status: 'cleared',
    clearingDate: date,
  })),
  createTransitionHandler('/cheques', 'bounce', cheques, ({ date, reason }) => ({
    status: 'bounced',
    bounceDate: date,
    bounceReason: reason,
  })),
  createTransitionHandler('/cheques', 'cancel', cheques, ({ date }) => ({
    status: 'cancelled',
    cancellationDate: date,
  })),
  createTransitionHandler('/cheques', 'dismiss', cheques, () => ({
    bounceResolution: 'dismissed',
  })),
  ...createResourceHandlers('/bank-accounts', bankAccounts),
  ...createResourceHandlers('/deposit-batches', depositBatches),
];
