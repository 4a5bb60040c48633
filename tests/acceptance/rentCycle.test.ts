import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/lib/dates';
import { fillField, press, pressChip, pressTab } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';
import { createUnit } from './support/units';

/** Opens a bounced cheque of 450, on a lease whose first rent of 450 is due today. */
async function openBouncedCheque(purpose: 'rent' | 'deposit') {
  const owner = await createOwner();
  const { client, today } = owner;
  const { data: tenant } = await client.post('/parties', { name: 'Dana', kind: 'person' });
  const { data: lease } = await client.post('/contracts', {
    partyIds: [tenant.id],
    unitId: (await createUnit(client)).id,
    amount: '450',
    depositAmount: '450',
    startDate: today,
    endDate: addCalendarDays(today, 20),
  });
  const { data: cheque } = await client.post('/cheques', {
    direction: 'in',
    number: '004127',
    bank: 'Gulf Bank',
    amount: '450',
    dueDate: today,
    contractId: lease.id,
    purpose,
  });
  await client.post(`/cheques/${cheque.id}/deposit`);
  await client.post(`/cheques/${cheque.id}/bounce`);
  await renderScreenAs(owner, `/cheques/${cheque.id}`);
  return {
    getResolution: async () => (await client.get(`/cheques/${cheque.id}`)).data.bounceResolution,
    getAccount: async () => (await client.get(`/contracts/${lease.id}/account`)).data,
  };
}

it.each(['rent', 'deposit'] as const)(
  'resolves a bounced %s cheque by a payment',
  async (purpose) => {
    const { getResolution } = await openBouncedCheque(purpose);

    await press('Record a payment');
    await screen.findByLabelText('Amount');
    await press('Save');

    await screen.findByText('Receipt RV-0001');
    expect(await getResolution()).toBe('paid');
  },
);

it("adds a bounce's fee to the lease", async () => {
  const { getAccount } = await openBouncedCheque('rent');

  await press('Add a fee');
  await fillField('Amount', '25');
  await pressChip('Late payment');
  await press('Save');

  await screen.findByText('Fee added');
  expect(await getAccount()).toMatchObject({ balance: '475.000' });
});

it('resolves a bounce by opening a case', async () => {
  const { getResolution } = await openBouncedCheque('rent');

  await press('Open a case');
  await press('Save');

  await screen.findByText('Case saved');
  expect(await getResolution()).toBe('case_opened');
});

it('keeps the total after a look at its rounded monthly rent', async () => {
  const owner = await createOwner();
  await renderScreenAs(owner, `/contracts/new?unitId=${(await createUnit(owner.client)).id}`);
  await fillField('Total amount', '10000');
  await screen.findByText(/KWD.833.333/);
  await pressTab('Per month');
  await screen.findByText(/KWD.9,999.996.* term/);

  await pressTab('Whole term');

  expect(screen.getByLabelText('Total amount')).toHaveDisplayValue('10000.000');
});
