import { screen } from '@testing-library/react-native';

import { fillField, pickRecord, press } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';

it('rejects debits of 100 against credits of 90 and shows the difference', async () => {
  const owner = await createOwner();
  await owner.client.post('/ledger/initialize', { ledgerStartDate: '2026-01-01' });
  await renderScreenAs(owner, '/journal-entries/new');

  await pickRecord('Account of line 1', /Maintenance/);
  await fillField('Debit of line 1', '100');
  await pickRecord('Account of line 2', /1110/);
  await fillField('Credit of line 2', '90');
  await press('Post');

  expect(await screen.findByText('Not posted. Debits exceed credits by KWD 10.000.')).toBeVisible();
  expect((await owner.client.get('/journal-entries')).data.items).toEqual([]);
});
