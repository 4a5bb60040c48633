import { screen } from '@testing-library/react-native';

import { press } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';
import { createMember } from './support/team';

async function createTwoAdmins() {
  const owner = await createOwner();
  return {
    owner,
    admin: await createMember(owner, { role: 'admin' }),
    otherAdmin: await createMember(owner, { role: 'admin' }, 'Other Admin'),
  };
}

it('offers an admin the role of a member, but not that of another admin', async () => {
  const { owner, admin } = await createTwoAdmins();
  await createMember(owner, { role: 'member' }, 'Plain Member');
  await renderScreenAs(admin, '/team');

  await press(/Plain Member/);
  expect(await screen.findByRole('button', { name: 'Change role' })).toBeVisible();
  await press('Back');
  await press(/Other Admin/);
  await screen.findByText(/manages members and customers/);
  await press('More actions');

  expect(screen.queryByRole('button', { name: /Change role|Remove from company/ })).toBeNull();
});

it("refuses an admin's direct call to change another admin's role", async () => {
  const { admin, otherAdmin } = await createTwoAdmins();

  const request = admin.client.patch(`/memberships/${otherAdmin.membership.id}`, {
    role: 'member',
  });

  await expect(request).rejects.toMatchObject({ response: { status: 403 } });
});
