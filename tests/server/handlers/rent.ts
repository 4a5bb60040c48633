import { http, HttpResponse } from 'msw';

import type { ChargeWithCheques, LeaseAccount, LeaseCheque, ReceiptResponse, RenewalPreview, SchedulePreview, SettlementPreview, TerminationPreview } from '@/store/api';

import { createCollection, createResourceHandlers, createTransitionHandler } from '../collection';
import { API_URL } from '../http';
import { contracts } from './contracts';
import { createFileResponse } from './jobs';

export function addLease(fields: Parameters<typeof contracts.add>[0] = {}) {
  return contracts.add({ unitId: 'unit-1', unitCode: '504', buildingName: 'Sharq Offices', ...fields });
}

export function createLeaseCheque(fields: Partial<LeaseCheque> = {}): LeaseCheque {
  const defaults = { id: 'cheque-1', number: '004127', bank: 'NBK', amount: '1350.000', dueDate: '2027-01-01' };
  return { ...defaults, status: 'pending', purpose: 'rent', ...fields };
}

export const charges = createCollection<ChargeWithCheques>(() => ({
  contractId: contracts.list()[0]?.id,
  kind: 'rent',
  dueDate: '2027-01-01',
  amount: '1350.000',
  vatAmount: '0.000',
  totalAmount: '1350.000',
  unpaidAmount: '1350.000',
  state: 'overdue',
  description: null,
  voidReason: null,
  cheques: [],
}));

export const receipts = createCollection<ReceiptResponse>((index) => ({
  number: index + 1,
  contractId: contracts.list()[0]?.id,
  contractNumber: 1,
  tenantName: 'Dana Trading',
  unitCode: '504',
  buildingName: 'Sharq Offices',
  date: '2027-01-03',
  amount: '1350.000',
  paymentMethod: 'transfer',
  purpose: 'rent',
  reference: null,
  chequeId: null,
  bankAccountId: null,
  notes: null,
  version: 1,
  voidedAt: null,
  voidReason: null,
}));

/** A figure that the real server computes. A test adds one to replace the default. */
function createFigures<Figures>(defaults: Figures) {
  const collection = createCollection<Figures & { id: string }>(() => defaults as never);
  return { set: collection.add, get: (): Figures => collection.list().at(-1) ?? defaults };
}

export const leaseAccount = createFigures<Omit<LeaseAccount, 'charges'>>({
  paidAmount: '0.000',
  overdueAmount: '0.000',
  notYetDueAmount: '0.000',
  balance: '0.000',
  depositHeld: '0.000',
  depositDue: '0.000',
  hasEnded: false,
  isSettled: false,
  hasReceipts: false,
  otherCheques: [],
  settlementItems: [],
});

export const terminationPreview = createFigures<Omit<TerminationPreview, 'terminationDate'>>({
  figures: null,
  pendingCheques: [],
});

export const settlementPreview = createFigures<SettlementPreview>({
  balance: '400.000',
  depositHeld: '3000.000',
  pendingRefundAmount: '0.000',
  netBalance: '-2600.000',
  refundAmount: '2600.000',
  debtAmount: '0.000',
  earliestDate: '2026-07-01',
});

const RENEWAL_PREVIEW: RenewalPreview = {
  startDate: '2027-07-01',
  endDate: '2028-06-30',
  amount: '5400.000',
  paymentIntervalMonths: 6,
  vatRate: '0',
  depositAmount: '450.000',
  depositHeld: '450.000',
  balance: '0.000',
};

/** Two payments of 2,700, whatever the terms. */
function createSchedulePreview(hasCheques: boolean): SchedulePreview {
  const amounts = { amount: '2700.000', vatAmount: '0.000', totalAmount: '2700.000' };
  return {
    amount: '5400.000',
    monthlyRent: '450.000',
    vatAmount: '0.000',
    totalAmount: '5400.000',
    installments: [
      { dueDate: '2027-07-01', chequeNumber: hasCheques ? '000417' : null, ...amounts },
      { dueDate: '2028-01-01', chequeNumber: hasCheques ? '000418' : null, ...amounts },
    ],
  };
}

const contractUrl = `${API_URL}/contracts/:id`;

export const handlers = [
  ...createResourceHandlers('/charges', charges),
  ...createResourceHandlers('/receipts', receipts),
  createTransitionHandler('/charges', 'void', charges, ({ reason }) => ({ state: 'voided', voidReason: reason })),
  createTransitionHandler('/receipts', 'void', receipts, ({ reason }) => ({ voidedAt: '2027-01-10T06:41:00Z', voidReason: reason })),
  http.get(`${API_URL}/receipts/:id/voucher`, () => createFileResponse('RV-0001.pdf')),
  http.get(`${API_URL}/schedule-preview`, ({ request }) =>
    HttpResponse.json(createSchedulePreview(new URL(request.url).searchParams.has('firstChequeNumber'))),
  ),
  http.get(`${contractUrl}/account`, () => HttpResponse.json({ ...leaseAccount.get(), charges: charges.list() })),
  http.get(`${contractUrl}/renewal-preview`, () => HttpResponse.json(RENEWAL_PREVIEW)),
  http.get(`${contractUrl}/settlement-preview`, () => HttpResponse.json(settlementPreview.get())),
  http.get(`${contractUrl}/termination-preview`, ({ request }) =>
    HttpResponse.json({ ...terminationPreview.get(), terminationDate: new URL(request.url).searchParams.get('terminationDate') }),
  ),
];
