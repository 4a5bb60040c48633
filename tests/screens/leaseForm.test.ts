import { screen } from '@testing-library/react-native';

import { recordRequests } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { units } from '@/tests/server/handlers/properties';
import { addLease, charges } from '@/tests/server/handlers/rent';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, pickDateTime, press, pressChip, pressTab } from '@/tests/support/interactions';

async function openLeaseForm() {
  await renderScreen(`/contracts/new?partyId=${parties.add().id}&unitId=${units.add().id}`);
  await fillField('Total amount', '5400');
}

async function enterCheques() {
  await fillField('First cheque number', '٠٠٠٤١٧');
  await fillField('Bank on the cheque', 'NBK');
  await screen.findByText('Cheque 000418');
}

async function saveAndReadBody(method: 'post' | 'patch', route: string, buttonName = 'Save') {
  const requests = recordRequests(method, route);
  await press(buttonName);
  await screen.findByText(/^Contract (saved|renewed)$/);
  return requests[0].json();
}

it('sends the bank and the first number of a cheque series with the lease', async () => {
  await openLeaseForm();
  await enterCheques();

  const body = await saveAndReadBody('post', '/contracts');

  expect(body).toMatchObject({ chequeBank: 'NBK', firstChequeNumber: '000417' });
});

it("suggests the country's VAT rate when opened from a commercial unit", async () => {
  user.memberships[0].company.country = 'AE';

  await renderScreen(`/contracts/new?unitId=${units.add({ type: 'shop' }).id}`);

  expect(await screen.findByLabelText('VAT')).toHaveDisplayValue('5');
});

it('saves the total that the server computes from the monthly rent', async () => {
  await openLeaseForm();
  await pressTab('Per month');
  await fillField('Monthly rent', '450');

  expect(await saveAndReadBody('post', '/contracts')).toMatchObject({ amount: '5400.000' });
});

it('sets the end date from a term preset', async () => {
  await openLeaseForm();
  await pickDateTime('Start date', '2027-03-01');

  await pressChip('2 years');

  expect(screen.getByText('28 Feb 2029')).toBeVisible();
});

it('sends edited rows, with the difference on the last one', async () => {
  await openLeaseForm();
  await enterCheques();
  await press(/1 Jul 2027/);
  await fillField('Amount before VAT', '2000');
  await fillField('Cheque number', '');
  await press('Done');
  await screen.findByText(/700.000 short of the total/);
  await press('Adjust last');

  const body = await saveAndReadBody('post', '/contracts');

  expect(body.schedule).toEqual([
    { dueDate: '2027-07-01', amount: '2000.000', chequeNumber: null },
    { dueDate: '2028-01-01', amount: '3400.000', chequeNumber: '000418' },
  ]);
});

it('sends a schedule without a removed row', async () => {
  await openLeaseForm();
  await press(/1 Jul 2027/);
  await press('Remove this payment');
  await press('Adjust last');

  const body = await saveAndReadBody('post', '/contracts');

  expect(body.schedule).toEqual([{ dueDate: '2028-01-01', amount: '5400.000' }]);
});

it('adds a row for the amount that is short', async () => {
  await openLeaseForm();
  await press(/1 Jul 2027/);
  await fillField('Amount before VAT', '2000');
  await press('Done');
  await press('Add a payment');
  await press('Done');

  const body = await saveAndReadBody('post', '/contracts');

  expect(body.schedule.map(({ amount }) => amount)).toEqual(['2000.000', '2700.000', '700.000']);
});

it('continues the cheque series in an added row', async () => {
  await openLeaseForm();
  await enterCheques();
  await press(/1 Jul 2027/);
  await fillField('Amount before VAT', '2000');
  await press('Done');
  await press('Add a payment');
  await press('Done');

  const { schedule } = await saveAndReadBody('post', '/contracts');

  expect(schedule.map(({ chequeNumber }) => chequeNumber)).toEqual(['000417', '000418', '000419']);
});

it('suggests the number after a renumbered last row for an added row', async () => {
  await openLeaseForm();
  await enterCheques();
  await press(/Cheque 000418/);
  await fillField('Cheque number', 'B-0999');
  await press('Done');

  await press('Add a payment');

  expect(await screen.findByLabelText('Cheque number')).toHaveDisplayValue('B-1000');
});

it('drops edited rows when the terms change', async () => {
  await openLeaseForm();
  await press(/1 Jul 2027/);
  await fillField('Amount before VAT', '2000');
  await press('Done');

  await pressChip('2 years');

  expect(await saveAndReadBody('post', '/contracts')).not.toHaveProperty('schedule');
});

it('offers no cheques to a member who cannot create them', async () => {
  setMemberAccess({ contracts: 'edit', properties: 'view', parties: 'view' });
  await openLeaseForm();

  await screen.findByText('1 Jul 2027');

  expect(screen.queryByLabelText('First cheque number')).toBeNull();
});

it('keeps the stored schedule when only the notes change', async () => {
  const lease = addLease();
  charges.add({ dueDate: '2026-08-15', amount: '5400.000' });
  await renderScreen(`/contracts/${lease.id}/edit`);
  await fillField('Notes', 'Parking 12');

  const body = await saveAndReadBody('patch', '/contracts/:id');

  expect(body.schedule).toEqual([{ dueDate: '2026-08-15', amount: '5400.000' }]);
});

it('renews with the prefilled terms, after naming the deposit that moves', async () => {
  await renderScreen(`/contracts/${addLease().id}/renew`);
  await screen.findByText(/The deposit of KWD.450.000 moves/);

  const body = await saveAndReadBody('post', '/contracts/:id/renew', 'Renew');

  expect(body).toMatchObject({
    startDate: '2027-07-01',
    endDate: '2028-06-30',
    amount: '5400.000',
  });
  expect(body).not.toHaveProperty('unitId');
});
