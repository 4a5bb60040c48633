import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getContractTitle } from './leaseSteps';
import type { Scenario } from './scenario';

async function expectClosingBalance(
  app: AppDriver,
  accountCode: string,
  side: 'debit' | 'credit',
  amount: string,
) {
  const balance = app.formatter.formatAmount(amount, { hideCurrency: true });
  // The closing balance directly precedes the label of the opening balance.
  await expect(app.getRow(accountCode)).toContainText(
    balance + app.t(`accounting.sides.${side}`) + app.t('reports.trialBalance.opening'),
  );
}

export async function checkTrialBalance(app: AppDriver) {
  await app.openModule('reports.title');
  await app.pressRow(app.t('reports.trialBalance.description'));

  await app.pressChip('reports.periods.lastMonth');
  await expectClosingBalance(app, '1120', 'debit', '1150'); // 3,000 + 500 − 2,350
  await expectClosingBalance(app, '4100', 'credit', '2100.083'); // 400 + 500 + 1,000 + 200.083
  await expectClosingBalance(app, '4200', 'credit', '150');
  await app.expectText(app.t('accounting.balanced'));

  await app.pressChip('reports.periods.thisMonth');
  await expectClosingBalance(app, '1200', 'debit', '600.250');
  await expectClosingBalance(app, '2200', 'credit', '900');
  await app.leaveScreen(app.t('reports.trialBalance.title'));
}

export async function lockMonth(app: AppDriver, { names, monthEnd }: Scenario) {
  await app.openModule('accounting.title');
  await app.pressMenuAction('accounting.settings.title');
  await app.pressChip('reports.periods.endOfLastMonth');
  await app.pressButton('common.actions.save');

  await app.openTab('contracts.title');
  await app.pressRow(names.defaultingTenant);
  await app.pressButton('rent.receipts.new');
  await app.pickDate('rent.fields.date', monthEnd);
  await app.pressButton('common.actions.save');
  await expect(app.page.getByRole('alert').last()).toContainText(
    app.formatter.formatDate(monthEnd),
  );
  await app.leaveScreen(app.t('rent.receipts.new'));
  await app.pressButton('common.discard.confirm');
  await app.leaveScreen(getContractTitle(app, 'C-0004'));
}
