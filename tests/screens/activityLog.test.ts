import { screen } from '@testing-library/react-native';

import { contractEvents, contracts } from '@/tests/server/handlers/contracts';
import { renderScreen } from '@/tests/server/renderScreen';
import { press, pressTab } from '@/tests/support/interactions';

async function openLogWithFourAlikeEvents() {
  const contract = contracts.add();
  for (const label of ['Dana', 'Noor', 'Reef', 'Sidra']) {
    contractEvents.add({ entity: 'contract_party', entityId: label, action: 'create', label });
  }
  await renderScreen(`/contracts/${contract.id}`);
  await pressTab('Activity');
  await screen.findByText('Added Dana as a party');
}

it('collapses the alike events of one save', async () => {
  await openLogWithFourAlikeEvents();

  expect(screen.queryByText('Added Sidra as a party')).toBeNull();
});

it('shows the collapsed events on request', async () => {
  await openLogWithFourAlikeEvents();

  await press('Show 3 similar changes');

  expect(screen.getByText('Added Sidra as a party')).toBeVisible();
});
