import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { Scenario } from './scenario';

function getSlipTitle(app: AppDriver): string {
  return app.t('cheques.batches.name', { number: 'D-0001' });
}

export async function depositCheques(app: AppDriver, { names, monthStart }: Scenario) {
  const total = app.formatter.formatNumber(2);
  await app.pressRow(app.t('home.batches.cheques', { count: 2, total }));
  await app.pressButton('cheques.selection.all');
  await app.pressButton('cheques.transitions.deposit.action');
  await app.pressButton('cheques.fields.bankAccount');
  await app.pressRow(app.t('cheques.bankAccounts.new'));
  await app.fillField('cheques.bankAccounts.fields.name', names.bankAccount);
  await app.fillField('cheques.fields.bank', names.bank);
  await app.pressButton('common.actions.save');
  await app.pickDate('cheques.fields.date', monthStart);
  await app.pressButton('cheques.transitions.deposit.confirm');

  await app.expectHeading(getSlipTitle(app));
  await app.expectText(app.formatter.formatAmount('3600.250'));
}

export async function clearCheque(app: AppDriver, { names, clearingDate }: Scenario) {
  await app.pressButton('cheques.batchClearing.title.in');
  await app.expectHeading(app.t('cheques.batchClearing.title.in'));
  await app.pressRow(names.leavingTenant);
  await app.pressButton('cheques.transitions.clear.action');
  await app.pickDate('cheques.fields.date', clearingDate);
  await app.pressButton('cheques.transitions.clear.confirm');

  await expect(app.getRow('000417')).toContainText(app.t('cheques.statuses.in.cleared'));
}

export async function bounceCheque(app: AppDriver, { names, clearingDate }: Scenario) {
  await app.pressRow(names.defaultingTenant);
  await app.pressButton('cheques.transitions.bounce.action');
  await app.pickDate('cheques.fields.date', clearingDate);
  await app.pressChip('cheques.bounceReasons.insufficientFunds');
  await app.pressButton('cheques.transitions.bounce.confirm');

  await app.expectText(app.t('cheques.followUps.notice'));
}

export async function openCase(app: AppDriver) {
  await app.pressRow(app.t('cheques.followUps.openCase'));
  await app.pressButton('common.actions.save');

  await app.expectHeading(app.t('cases.detailTitle'));
  await app.expectAmount('cases.fields.claimAmount', '600.250');
  await app.leaveScreen(app.t('cases.detailTitle'));
  await app.expectText(app.t('cheques.resolutionNotices.case_opened'));
  await app.leaveScreen(app.t('cheques.name', { number: '000901' }));
  await app.leaveScreen(getSlipTitle(app));
  await expect(app.getRow(app.t('home.rent.overdue'))).toContainText(
    app.formatter.formatAmount('600.250'),
  );
}
