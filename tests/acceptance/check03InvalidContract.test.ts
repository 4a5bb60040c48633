import { screen } from '@testing-library/react-native';

import { fillField, pickDateTime, pickRecord, press } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';

it('blocks a contract that ends before it starts', async () => {
  const owner = await createOwner();
  await owner.client.post('/parties', { name: 'Dana Trading', kind: 'company' });
  await renderScreenAs(owner, '/contracts/new');

  await pickRecord('Tenant or party', /Dana Trading/);
  await fillField('Total amount', '5400');
  await pickDateTime('Start date', '2027-03-01');
  await pickDateTime('End date', '2027-02-01');
  await press('Save');

  expect(await screen.findByText('The end date must be after the start date.')).toBeVisible();
  expect((await owner.client.get('/contracts')).data.items).toEqual([]);
});
