import { screen } from '@testing-library/react-native';

import { fillField, press, pressTab } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';
import { createMember, readMailedCode } from './support/team';

it("shows the company in an invited user's switcher at once", async () => {
  const admin = await createMember(await createOwner(), { role: 'admin' });
  const invitee = await createOwner({ nameEn: 'Khor Properties' });
  await renderScreenAs(admin, '/');

  await pressTab('More');
  await press('Team');
  await press('Invite');
  await fillField('Email', invitee.email);
  await press('Send invitation');
  expect(await screen.findByRole('button', { name: new RegExp(invitee.email) })).toBeVisible();

  screen.unmount();
  await renderScreenAs(invitee, '/');
  await press('Switch company: Khor Properties');
  expect(await screen.findByRole('button', { name: /Marsa Real Estate/ })).toBeOnTheScreen();
});

it('opens the company once the invited user enters the mailed code', async () => {
  const owner = await createOwner();
  const invitee = await createOwner({ nameEn: 'Khor Properties' });
  await renderScreenAs(invitee, '/');
  await owner.client.post(`/companies/${owner.company.id}/invites`, {
    email: invitee.email,
    role: 'member',
  });

  await press('Switch company: Khor Properties');
  await press(/Marsa Real Estate/);
  await fillField('Six-digit code', await readMailedCode(invitee.email));
  await press('Verify');

  expect(
    await screen.findByRole('button', { name: 'Switch company: Marsa Real Estate' }),
  ).toBeVisible();
});
