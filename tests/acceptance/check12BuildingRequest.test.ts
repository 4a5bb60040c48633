import { screen } from '@testing-library/react-native';

import { fillField, pickRecord, press, pressChip } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';
import { createUnit } from './support/units';

it('saves a material request for the item tagged "Building"', async () => {
  const owner = await createOwner();
  const { buildingId } = await createUnit(owner.client);
  await renderScreenAs(owner, '/requests');

  await press('New request');
  await pickRecord('Unit or building', 'Building');
  await pressChip('Material');
  await fillField('Description', '24 LED bulbs for the stairwell');
  await press('Send request');

  expect(await screen.findByText('Material request')).toBeVisible();
  expect((await owner.client.get('/requests')).data.items).toMatchObject([
    { targetType: 'building', targetId: buildingId, type: 'material' },
  ]);
});
