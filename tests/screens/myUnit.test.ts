import { screen } from '@testing-library/react-native';

import { customerLeases, targets } from '@/tests/server/handlers/maintenance';
import { charges, receipts } from '@/tests/server/handlers/rent';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { press, pressChip } from '@/tests/support/interactions';

beforeEach(() => setMemberAccess({}, { role: 'customer' }));

it('gives a customer the four tabs and opens on their unit', async () => {
  customerLeases.add();
  await renderScreen('/');

  await screen.findByText('Salmiya Tower · 302');

  const tabNames = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabNames).toEqual(['My unit', 'Requests', 'Visits', 'More']);
});

it('shows the arrears and the next payment', async () => {
  customerLeases.add({
    balance: '400.500',
    overdueAmount: '400.500',
    nextPaymentDate: '2027-02-01',
    nextPaymentAmount: '450.000',
  });
  await renderScreen('/my-unit');

  for (const text of ['Overdue', 'KWD 400.500', 'Due 1 Feb 2027', 'KWD 450.000']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it('shows a negative balance as a credit', async () => {
  customerLeases.add({ balance: '-100.000' });
  await renderScreen('/my-unit');

  expect(await screen.findByText('In credit')).toBeVisible();
  expect(screen.getByText('KWD 100.000')).toBeVisible();
});

it('lists the charges of the lease', async () => {
  charges.add({ contractId: customerLeases.add().id, kind: 'fee', description: 'Lost key' });

  await renderScreen('/my-unit');

  expect(await screen.findByText('Lost key')).toBeVisible();
});

it('opens a receipt of the lease', async () => {
  receipts.add({ contractId: customerLeases.add().id, reference: 'TRF-7781' });
  await renderScreen('/my-unit');

  await press(/RV-0001/);

  expect(await screen.findByText('TRF-7781')).toBeVisible();
});

it('raises a request for the selected one of two units', async () => {
  customerLeases.add();
  customerLeases.add({ unitId: targets.add({ unitCode: '303' }).id, unitCode: '303' });
  await renderScreen('/my-unit');

  await pressChip(/303/);
  await press('New request');

  expect(await screen.findByRole('button', { name: 'Unit or building' })).toHaveTextContent(/303/);
});

it('explains why a former tenant sees no unit', async () => {
  await renderScreen('/my-unit');

  expect(await screen.findByText('No current lease')).toBeVisible();
});
