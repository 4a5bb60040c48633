import { expect } from '@playwright/test';

import { createApiClient } from '@/dev/apiClient';

import type { AppDriver } from './AppDriver';
import type { Scenario } from './scenario';
import { getApiUrl, openPreview } from '../../support/preview';
import { pickFiles } from '../../support/uploads';

const COMPANY_NAMES = { ar: 'الواحة العقارية', en: 'Al Waha Real Estate' };

async function signUp(app: AppDriver, displayName: string, email: string) {
  await openPreview(app.page, '/', { language: app.language });
  await app.pressButton('auth.signIn.createAccount');
  await app.fillField('auth.fields.displayName', displayName);
  await app.fillField('auth.fields.email', email);
  await app.fillField('auth.fields.password', 'journey-password');
  await app.pressButton('auth.signUp.submit');
}

async function findMailedCode(email: string): Promise<string | undefined> {
  const { data } = await createApiClient(getApiUrl()).get('/dev/mail', { params: { to: email } });
  return data.find((mail) => mail.code)?.code;
}

async function enterMailedCode(app: AppDriver, email: string) {
  await expect.poll(() => findMailedCode(email)).toBeDefined();
  await app.fillNumber('account.code.label', await findMailedCode(email));
  await app.pressButton('account.verify.submit');
}

export async function registerCompany(app: AppDriver, { names, getEmail }: Scenario) {
  await signUp(app, names.owner, getEmail('owner'));
  await app.fillField('companies.fields.nameAr', COMPANY_NAMES.ar);
  await app.fillField('companies.fields.nameEn', COMPANY_NAMES.en);
  await app.pressChip('companies.countries.KW');
  await app.pressButton('companies.register.submit');

  await app.pressButton('home.verification.action');
  await enterMailedCode(app, getEmail('owner'));
  await app.expectText(app.t('home.steps.progress', { doneCount: 0, stepCount: 5 }));
}

export async function acceptInvitation(app: AppDriver, displayName: string, email: string) {
  await signUp(app, displayName, email);
  await app.pressRow(COMPANY_NAMES[app.language]);
  await enterMailedCode(app, email);
  await expect(app.page.getByRole('tab', { name: app.t('visits.title') })).toBeVisible();
}

export async function expectOccupancy(app: AppDriver, counts: Record<string, number>) {
  await app.openTab('home.title');
  for (const [status, total] of Object.entries(counts)) {
    const label = app.t(`properties.statuses.${status}`);
    const name = app.t('properties.filterLabel', { label, total });
    await expect(app.page.getByRole('button', { name, exact: true })).toBeVisible();
  }
}

export async function importRentRoll(app: AppDriver, { names, rentRoll }: Scenario) {
  await app.pressRow(app.t('home.steps.hasContracts.title'));
  await app.pressRow(app.t('home.steps.import'));
  await pickFiles(app.page, app.t('imports.chooseFile'), [
    { name: 'rent-roll.csv', mimeType: 'text/csv', buffer: Buffer.from(rentRoll) },
  ]);
  await app.expectText(app.t('imports.ready'));
  await app.pressButton('imports.submit');
  await app.pressButton('imports.done.open');

  await expect(app.getRow(names.stayingTenant)).toContainText(app.formatter.formatAmount('6000'));
  await expectOccupancy(app, { rented: 1, renewing: 1, vacant: 2 });
}

export async function setUpBooks(app: AppDriver, { monthStart }: Scenario) {
  await app.pressRow(app.t('home.steps.hasAccounts.title'));
  await app.pressButton('accounting.setup.action');
  await app.selectOption('accounting.setup.startMonth', monthStart);
  await app.pressButton('accounting.setup.action');

  await expect(app.getRow('2200')).toContainText(
    app.formatter.formatAmount('900', { hideCurrency: true }),
  );
}

export async function inviteTeam(app: AppDriver, { getEmail }: Scenario) {
  await app.openModule('team.title');
  for (const preset of ['accountant', 'technician']) {
    await app.pressButton('team.invite.action');
    await app.fillField('team.fields.email', getEmail(preset));
    await app.pressChip(`team.presets.${preset}`);
    await app.pressButton('team.invite.submit');
    await expect(app.getRow(getEmail(preset))).toContainText(app.t('team.statuses.invited'));
  }
  await app.leaveScreen(app.t('team.title'));
}
