import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/lib/dates';
import { fillField, pickDateTime, pickRecord, press, pressTab } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';

it('shows a unit as renewing once its contract ends in 30 days', async () => {
  const owner = await createOwner();
  await owner.client.post('/buildings', {
    name: 'Salmiya Tower',
    floorBatch: { floorCount: 1, unitsPerFloor: 1 },
  });
  await owner.client.post('/parties', { name: 'Dana Trading', kind: 'company' });
  await renderScreenAs(owner, '/');
  await screen.findByRole('button', { name: 'Vacant 1' });

  await pressTab('Contracts');
  await press('New contract');
  await pickRecord('Tenant or party', /Dana Trading/);
  await pickRecord('Unit', /101/);
  await pickDateTime('End date', addCalendarDays(owner.today, 30));
  await fillField('Total amount', '450');
  await press('Save');
  await screen.findByText('Contract C-0001');
  await press('Back');

  await pressTab('Home');
  expect(await screen.findByRole('button', { name: 'Renewing 1' })).toBeVisible();
  await pressTab('Properties');
  expect(await screen.findByRole('button', { name: 'Unit 101, Renewing' })).toBeVisible();
});
