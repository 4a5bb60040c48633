import { screen } from '@testing-library/react-native';

import { press, pressChip } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';

it('marks a deposited cheque bounced, and audits it with the user, the time and the source', async () => {
  const owner = await createOwner();
  const { data: cheque } = await owner.client.post('/cheques', {
    direction: 'in',
    number: '004127',
    bank: 'Gulf Bank',
    amount: '1350',
    dueDate: owner.today,
  });
  await owner.client.post(`/cheques/${cheque.id}/deposit`);
  await renderScreenAs(owner, '/cheques');
  const startTime = Date.now();

  await press(/Cheque 004127/);
  await press('Mark bounced');
  await pressChip('Insufficient funds');
  await press('Confirm bounce');

  expect(await screen.findByText('Bounced')).toBeVisible();
  const params = { entity: 'cheque', entityId: cheque.id };
  const [event] = (await owner.client.get('/audit-events', { params })).data.items;
  expect(event).toMatchObject({ action: 'update', userName: 'Test Owner', source: 'mobile' });
  expect(Date.parse(event.at)).toBeGreaterThanOrEqual(startTime);
  expect(event.changes).toContainEqual(
    expect.objectContaining({ field: 'status', oldValue: 'deposited', newValue: 'bounced' }),
  );
});
