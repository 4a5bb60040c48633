import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { expectOccupancy } from './onboardingSteps';
import type { Scenario } from './scenario';

interface Lease {
  number: string;
  tenantName: string;
  unitCode: string;
  amount: string;
  firstChequeNumber: string;
  depositAmount?: string;
}

export function getContractTitle(app: AppDriver, number: string): string {
  return app.t('contracts.numberedTitle', { number });
}

/** Signs a one-year lease with quarterly cheques, and stays on its screen. */
async function signLease(app: AppDriver, { names, monthStart }: Scenario, lease: Lease) {
  const { formatIdentifier, joinDetails } = app.formatter;
  await app.openTab('contracts.title');
  await app.pressButton('contracts.new');
  await app.pressButton('contracts.fields.parties');
  await app.pressRow(app.t('parties.new'));
  await app.fillField('parties.fields.name', lease.tenantName);
  await app.pressButton('common.actions.add');
  await app.pressButton('contracts.fields.unit');
  await app.pressRow(joinDetails(names.building, formatIdentifier(lease.unitCode)));
  await app.pickDate('contracts.fields.startDate', monthStart);
  await app.fillNumber('contracts.fields.amount', lease.amount);
  await app.selectOption('contracts.fields.paymentInterval', '3');
  await app.fillNumber('contracts.fields.depositAmount', lease.depositAmount ?? '');
  await app.fillNumber('rent.plan.firstChequeNumber', lease.firstChequeNumber);
  await app.fillField('rent.fields.chequeBank', names.bank);
  await app.pressButton('common.actions.save');

  await app.expectHeading(getContractTitle(app, lease.number));
  await app.expectText(app.t('rent.allCheques', { total: 4 }));
}

async function recordDeposit(app: AppDriver, { monthStart }: Scenario) {
  await app.expectAmount('rent.figures.depositDue', '500');
  await app.pressButton('rent.receipts.new');
  await app.pressChip('rent.purposes.deposit');
  await app.pickDate('rent.fields.date', monthStart);
  await app.pressButton('common.actions.save');
  await app.leaveScreen(app.t('rent.receipts.numberedTitle', { number: 'RV-0005' }));
}

export async function signLeases(app: AppDriver, scenario: Scenario) {
  await signLease(app, scenario, {
    number: 'C-0003',
    tenantName: scenario.names.leavingTenant,
    unitCode: '201',
    amount: '12000',
    depositAmount: '500',
    firstChequeNumber: '000417',
  });
  await recordDeposit(app, scenario);
  await app.expectAmount('rent.figures.depositHeld', '500');
  await app.expectAmount('rent.figures.overdueAmount', '3000');
  await app.leaveScreen(getContractTitle(app, 'C-0003'));

  await signLease(app, scenario, {
    number: 'C-0004',
    tenantName: scenario.names.defaultingTenant,
    unitCode: '202',
    amount: '2401',
    firstChequeNumber: '000901',
  });
  await app.expectAmount('rent.figures.overdueAmount', '600.250');
  await app.leaveScreen(getContractTitle(app, 'C-0004'));

  await expectOccupancy(app, { rented: 3, renewing: 1, vacant: 0 });
}

export async function renewLease(app: AppDriver, { names, nextMonthStart }: Scenario) {
  await app.openTab('home.title');
  await app.pressRow(names.renewingTenant);
  await app.pressButton('rent.renew.action');
  await app.expectText(app.t('rent.renew.depositMoves', { amount: '400' }));
  await app.fillNumber('contracts.fields.amount', '5040');
  await app.pressButton('rent.renew.action');

  await app.expectHeading(getContractTitle(app, 'C-0005'));
  await app.expectText(app.formatter.formatDate(nextMonthStart));
  await app.expectAmount('rent.figures.notYetDueAmount', '5040');
  await app.leaveScreen(getContractTitle(app, 'C-0005'));
  await expect(app.getRow('C-0005')).toContainText(app.t('contracts.successor'));
  await app.leaveScreen(getContractTitle(app, 'C-0001'));
  await expect(app.getRow(names.renewingTenant)).toBeHidden();
}

export async function terminateLease(app: AppDriver, { names, monthEnd }: Scenario) {
  await app.openTab('contracts.title');
  await app.pressRow(names.leavingTenant);
  await app.expectHeading(getContractTitle(app, 'C-0003'));
  await app.pressMenuAction('contracts.terminate.action');
  await app.pickDate('contracts.fields.terminationDate', monthEnd);
  await app.expectAmount('rent.terminate.earned', '1000');
  await app.expectAmount('rent.terminate.charged', '3000');
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await app.pressButton('contracts.terminate.action');

  await app.expectText(app.t('contracts.term.terminated', { date: monthEnd }));
  await app.expectAmount('rent.figures.credit', '2000');
}

export async function settleLease(app: AppDriver, { monthEnd }: Scenario) {
  await app.pressButton('rent.settle.action');
  await app.expectAmount('rent.settle.refund', '2500');
  await app.pressButton('rent.settle.addFee');
  await app.fillNumber('rent.fields.amount', '150');
  await app.pressChip('rent.fees.suggestions.damage');
  await app.pickDate('rent.fields.date', monthEnd);
  await app.pressButton('common.actions.save');
  await app.expectAmount('rent.settle.refund', '2350');
  await app.pickDate('rent.fields.date', monthEnd);
  await app.pressButton('rent.settle.confirm');

  await app.expectText(app.t('rent.settled'));
  await app.leaveScreen(getContractTitle(app, 'C-0003'));
  await expectOccupancy(app, { rented: 2, renewing: 1, vacant: 1 });
}
