/** A test stores the rows of a report. The totals are fixed, since only the server computes them. */
import { http, HttpResponse } from 'msw';

import type { AccountLedger, BalanceSheet, IncomeStatement, LedgerRow, StatementRow, TrialBalance, TrialBalanceRow } from '@/store/api';

import { createCollection } from '../collection';
import { API_URL } from '../http';
import { createFileResponse } from './jobs';
import { accounts } from './ledger';

const TOTAL = '900.000';

export const ledgerRows = createCollection<LedgerRow>((index) => ({
  entryId: 'entry-1',
  entryNumber: index + 1,
  lineIndex: 0,
  date: '2026-03-10',
  memo: 'Lift service',
  debit: '100.000',
  credit: '0.000',
  balance: '100.000',
}));

function listReportRows(type?: string): (TrialBalanceRow & StatementRow)[] {
  return accounts
    .list()
    .filter((account) => !type || account.type === type)
    .map(({ id, balance, ...account }) => ({
      ...account,
      accountId: id,
      openingBalance: '0',
      debit: '0',
      credit: '0',
      closingBalance: balance,
      amount: balance,
    }));
}

const createSection = (type: string) => ({ rows: listReportRows(type), total: TOTAL });

function createReportHandler<Report extends object>(name: string, createReport: (dateFrom: string, dateTo: string) => Report) {
  return http.get(`${API_URL}/reports/${name}`, ({ request }) => {
    const params = new URL(request.url).searchParams;
    if (params.has('format')) return createFileResponse(`${name}.${params.get('format')}`);
    return HttpResponse.json(createReport(params.get('dateFrom'), params.get('dateTo')));
  });
}

export const handlers = [
  http.get(`${API_URL}/accounts/:id/ledger`, ({ params }) => {
    const { id: accountId, code, name, type, balance } = accounts.get(params.id);
    const items = ledgerRows.list();
    const totals = { openingBalance: '0', debit: TOTAL, credit: '0', closingBalance: balance, lineCount: items.length };
    return HttpResponse.json<AccountLedger>({ accountId, code, name, type, ...totals, items, nextCursor: null });
  }),
  http.get(`${API_URL}/reports/account-statement`, () => createFileResponse('account-statement.pdf')),
  createReportHandler<TrialBalance>('trial-balance', (dateFrom, dateTo) => ({
    dateFrom,
    dateTo,
    rows: listReportRows(),
    totals: { openingDebit: '0', openingCredit: '0', debit: TOTAL, credit: TOTAL, closingDebit: TOTAL, closingCredit: TOTAL },
  })),
  createReportHandler<IncomeStatement>('income-statement', (dateFrom, dateTo) => ({
    dateFrom,
    dateTo,
    income: createSection('income'),
    expenses: createSection('expense'),
    netIncome: '-40.000',
  })),
  createReportHandler<BalanceSheet>('balance-sheet', (_dateFrom, dateTo) => ({
    dateTo,
    fiscalYearStart: `${dateTo.slice(0, 4)}-01-01`,
    assets: createSection('asset'),
    liabilities: createSection('liability'),
    equity: createSection('equity'),
    totalLiabilitiesAndEquity: TOTAL,
  })),
];
