import { screen } from '@testing-library/react-native';

import { failNextRequest } from '@/tests/server';
import { cheques, dueGroupTotals } from '@/tests/server/handlers/cheques';
import { parties } from '@/tests/server/handlers/parties';
import { ageingRows, rentRollRows, tenantStatementRows } from '@/tests/server/handlers/rentReports';
import { renderScreen } from '@/tests/server/renderScreen';
import { pickRecord, press } from '@/tests/support/interactions';

describe('ageing', () => {
  it('says so when nothing is overdue', async () => {
    await renderScreen('/reports/ageing');

    expect(await screen.findByText('No arrears')).toBeVisible();
  });

  it('does not read as free of arrears after a server error', async () => {
    failNextRequest('get', '/reports/ageing', 500, 'internal_error');
    await renderScreen('/reports/ageing');

    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.queryByText('No arrears')).toBeNull();
  });

  it("opens a lease's statement", async () => {
    ageingRows.add();
    tenantStatementRows.add();
    await renderScreen('/reports/ageing');

    await press(/Dana Trading/);

    expect(await screen.findByText('Balance 1,350.000')).toBeVisible();
  });
});

describe('rent roll', () => {
  it('marks a vacant unit', async () => {
    rentRollRows.add({ contractId: null, tenantName: null, monthlyRent: null, balance: null });
    await renderScreen('/reports/rent-roll');

    expect(await screen.findByText('Vacant')).toBeVisible();
  });

  it('shows what a tenant owes', async () => {
    rentRollRows.add({ balance: '900.000' });
    await renderScreen('/reports/rent-roll');

    expect(await screen.findByText('Owes 900.000')).toBeVisible();
  });
});

describe('tenant statement', () => {
  it('shows the balance of a chosen tenant, even for a period without rows', async () => {
    parties.add({ name: 'Dana Trading' });
    await renderScreen('/reports/tenant-statement');

    await pickRecord('Tenant', /Dana Trading/);

    expect(await screen.findByText('KWD 1,350.000')).toBeVisible();
  });
});

describe('cheques on hand', () => {
  it('counts the pending cheques', async () => {
    cheques.add();
    dueGroupTotals.add({ chequeCount: 12 });
    await renderScreen('/reports/cheques-on-hand');

    expect(await screen.findByText('12 cheques')).toBeVisible();
  });
});
