import { test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { bounceCheque, clearCheque, depositCheques, openCase } from './chequeSteps';
import { checkTrialBalance, lockMonth } from './closingSteps';
import { renewLease, settleLease, signLeases, terminateLease } from './leaseSteps';
import {
  acceptInvitation,
  importRentRoll,
  inviteTeam,
  registerCompany,
  setUpBooks,
} from './onboardingSteps';
import { createScenario, waitForMonthRollover } from './scenario';
import { bookVisit, confirmVisit, expectAssignedVisit, inviteTenant } from './visitSteps';

const JOURNEY_TIMEOUT_MS = 600_000;

for (const language of ['en', 'ar'] as const) {
  test(`a new company works through a month in ${language}`, async ({ page, browser }) => {
    test.setTimeout(2 * JOURNEY_TIMEOUT_MS);
    await waitForMonthRollover(JOURNEY_TIMEOUT_MS);
    const scenario = createScenario(language);
    const { names, getEmail } = scenario;
    const owner = new AppDriver(page, language);

    await test.step('register the company', () => registerCompany(owner, scenario));
    await test.step('import the rent roll', () => importRentRoll(owner, scenario));
    await test.step('set up the books', () => setUpBooks(owner, scenario));
    await test.step('invite the team', () => inviteTeam(owner, scenario));
    await test.step('sign two leases with cheques', () => signLeases(owner, scenario));
    await test.step('deposit the due cheques', () => depositCheques(owner, scenario));
    await test.step('clear one cheque', () => clearCheque(owner, scenario));
    await test.step('bounce the other cheque', () => bounceCheque(owner, scenario));
    await test.step('open a case on the bounce', () => openCase(owner));
    await test.step('renew the ending lease', () => renewLease(owner, scenario));
    await test.step('terminate a lease', () => terminateLease(owner, scenario));
    await test.step('settle the terminated lease', () => settleLease(owner, scenario));
    await test.step('check the trial balance', () => checkTrialBalance(owner));
    await test.step('lock the month', () => lockMonth(owner, scenario));
    await test.step('invite a tenant', () => inviteTenant(owner, scenario));

    // Each new page has its own storage, like a separate phone.
    const technicianPage = await browser.newPage();
    const tenantPage = await browser.newPage();
    const technician = new AppDriver(technicianPage, language);
    const tenant = new AppDriver(tenantPage, language);

    await test.step('the technician joins', () =>
      acceptInvitation(technician, names.technician, getEmail('technician')));
    await test.step('the tenant joins', () =>
      acceptInvitation(tenant, names.renewingTenant, getEmail('tenant')));
    await test.step('the tenant books a visit', () => bookVisit(tenant, scenario));
    await test.step('confirm the visit', () => confirmVisit(owner, scenario));
    await test.step('the tenant sees the technician', () => tenant.expectText(names.technician));
    await test.step('the technician sees the visit', () => expectAssignedVisit(technician));

    await Promise.all([technicianPage.close(), tenantPage.close()]);
  });
}
