import { http, HttpResponse } from 'msw';

import type {
  AgeingRow,
  AgeingTotals,
  RentRollRow,
  RentRollTotals,
  TenantStatement,
  TenantStatementRow,
} from '@/store/api';

import { createCollection } from '../collection';
import { API_URL, createPageResponse } from '../http';
import { cheques } from './cheques';

const REPORT_DATE = '2027-01-10';
const LEASE_LABELS = {
  contractNumber: 1,
  tenantName: 'Dana Trading',
  buildingName: 'Sharq Offices',
  unitCode: '504',
};
const AGEING_AMOUNTS = {
  overdueUpTo30: '450.000',
  overdueUpTo60: '0.000',
  overdueUpTo90: '0.000',
  overdueOver90: '900.000',
  amount: '1350.000',
};

export const ageingRows = createCollection<AgeingRow>(() => ({
  ...LEASE_LABELS,
  ...AGEING_AMOUNTS,
  oldestDueDate: '2026-09-01',
}));

export const rentRollRows = createCollection<RentRollRow>(() => ({
  ...LEASE_LABELS,
  unitType: 'office',
  buildingId: 'building-1',
  contractId: 'contract-1',
  startDate: '2026-07-01',
  endDate: '2027-06-30',
  monthlyRent: '450.000',
  depositHeld: '450.000',
  balance: '0.000',
}));

export const tenantStatementRows = createCollection<TenantStatementRow>(() => ({
  date: '2027-01-01',
  kind: 'rent',
  contractId: 'contract-1',
  contractNumber: 1,
  receiptNumber: null,
  paymentMethod: null,
  description: null,
  balanceChange: '450.000',
  depositChange: '0.000',
  balance: '1350.000',
}));

export const handlers = [
  http.get(`${API_URL}/reports/ageing`, ({ request }) =>
    createPageResponse(request, ageingRows.list()),
  ),
  http.get(`${API_URL}/reports/ageing/totals`, () =>
    HttpResponse.json<AgeingTotals>({ ...AGEING_AMOUNTS, date: REPORT_DATE, leaseCount: 1 }),
  ),
  http.get(`${API_URL}/reports/rent-roll`, ({ request }) =>
    createPageResponse(request, rentRollRows.list()),
  ),
  http.get(`${API_URL}/reports/rent-roll/totals`, () =>
    HttpResponse.json<RentRollTotals>({
      date: REPORT_DATE,
      unitCount: 2,
      leasedUnitCount: 1,
      monthlyRent: '450.000',
    }),
  ),
  http.get(`${API_URL}/reports/cheques-on-hand`, ({ request }) =>
    createPageResponse(request, cheques.list()),
  ),
  http.get(`${API_URL}/reports/tenant-statement`, () =>
    HttpResponse.json<TenantStatement>({
      ...LEASE_LABELS,
      dateFrom: null,
      dateTo: REPORT_DATE,
      openingBalance: '900.000',
      debit: '450.000',
      credit: '0.000',
      closingBalance: '1350.000',
      depositHeld: '0.000',
      rows: tenantStatementRows.list(),
    }),
  ),
];
