import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/lib/dates';
import { press, pressTab } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';
import { createMember } from './support/team';
import { createUnit } from './support/units';

it('shows a technician no action on their assigned visit', async () => {
  const owner = await createOwner();
  const technician = await createMember(owner, {
    role: 'member',
    permissionPreset: 'technician',
    isTechnician: true,
  });
  await owner.client.post('/visits', {
    unitId: (await createUnit(owner.client)).id,
    start: `${addCalendarDays(owner.today, 1)}T10:00:00+03:00`,
    technicianId: technician.membership.id,
    allowNonWorkingDay: true,
  });
  await renderScreenAs(technician, '/');

  await pressTab('Upcoming');
  await press(/Salmiya Tower/);

  expect(await screen.findByText('Progress')).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Confirm|Reschedule|Cancel|Mark done|More actions/ }),
  ).toBeNull();
});
