import { screen } from '@testing-library/react-native';

import { failNextRequest, recordRequests } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
import { createMatrix, memberships } from '@/tests/server/handlers/team';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  confirmDialog,
  fillField,
  press,
  pressChip,
  pressMenuAction,
  setOnline,
} from '@/tests/support/interactions';

describe('team list', () => {
  it('shows the role and the flags of a member', async () => {
    memberships.add({ displayName: 'Rajesh Kumar', isTechnician: true });
    await renderScreen('/team');

    expect(await screen.findByRole('button', { name: 'Rajesh Kumar' })).toHaveTextContent(
      /Member.*Technician/,
    );
  });

  it.each(['/team', '/team/invite', '/company-settings', '/audit-log'])(
    'shows "No access" to a member who follows a link to %s',
    async (path) => {
      setMemberAccess({ contracts: 'edit' });
      await renderScreen(path);

      expect(await screen.findByText('No access')).toBeVisible();
    },
  );
});

describe('invitation', () => {
  it('sends the role and the preset', async () => {
    await renderScreen('/team/invite');

    await fillField('Email', 'rajesh@example.com');
    await pressChip('Technician');
    await press('Send invitation');

    await screen.findByText('Invitation sent');
    expect(memberships.list()).toMatchObject([
      { role: 'member', permissionPreset: 'technician', isTechnician: true },
    ]);
  });

  it('offers an admin only the member and customer roles', async () => {
    user.memberships[0].role = 'admin';
    await renderScreen('/team/invite?role=owner');

    expect(screen.getByRole('radio', { name: 'Member' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /Admin|Owner/ })).toBeNull();
  });

  it('is prefilled from a party', async () => {
    const party = parties.add({ email: 'dana@example.com' });
    await renderScreen(`/parties/${party.id}`);

    await pressMenuAction('Invite as customer');
    await press('Send invitation');

    await screen.findByText('Invitation sent');
    expect(memberships.list()).toMatchObject([
      { role: 'customer', partyId: party.id, email: 'dana@example.com' },
    ]);
  });

  it('needs a tenant for a customer', async () => {
    await renderScreen('/team/invite?role=customer&email=dana@example.com');

    await press('Send invitation');

    expect(await screen.findByText('This field is required.')).toBeVisible();
  });

  it('says that an address is already on the team', async () => {
    failNextRequest('post', '/companies/:id/invites', 409, 'duplicate_record', {
      fields: [{ field: 'email', code: 'duplicate' }],
      params: { reason: 'membership' },
    });
    await renderScreen('/team/invite?email=dana@example.com');

    await press('Send invitation');

    expect(
      await screen.findByText('This address is already invited or on the team.'),
    ).toBeVisible();
  });
});

describe('member page', () => {
  it('resends an invitation', async () => {
    const requests = recordRequests('post', '/memberships/:id/resend');
    await renderScreen(`/team/${memberships.add({ status: 'invited' }).id}`);

    await press('Resend invitation');

    await screen.findByText('Invitation sent');
    expect(requests).toHaveLength(1);
  });

  it('withdraws an invitation after confirmation', async () => {
    const member = memberships.add({ status: 'invited' });
    await renderScreen(`/team/${member.id}`);

    await pressMenuAction('Withdraw invitation');
    await confirmDialog('Withdraw');

    await screen.findByText('Invitation withdrawn');
    expect(member.status).toBe('removed');
  });

  it('changes the role', async () => {
    const member = memberships.add();
    await renderScreen(`/team/${member.id}`);

    await press('Change role');
    await pressChip('Admin');
    await press('Save');

    await screen.findByText('Changes saved');
    expect(member.role).toBe('admin');
  });

  it('tells the last owner to hand over before leaving', async () => {
    failNextRequest('delete', '/memberships/:id', 409, 'last_owner');
    await renderScreen(`/team/${memberships.add({ id: 'membership-1', role: 'owner' }).id}`);

    await pressMenuAction('Leave this company');
    await confirmDialog('Leave');

    expect(await screen.findByText(/A company needs an owner/)).toBeOnTheScreen();
  });
});

describe('permission matrix', () => {
  it('grants view together with any action', async () => {
    await renderScreen(`/team/${memberships.add().id}/permissions`);

    await press('Cheques: Delete', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Cheques: View' })).toBeChecked();
  });

  it('revokes every action together with view', async () => {
    await renderScreen(
      `/team/${memberships.add({ matrix: createMatrix('cheques') }).id}/permissions`,
    );

    await press('Cheques: View', 'checkbox');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  it('replaces the matrix with a preset', async () => {
    const member = memberships.add({ matrix: createMatrix('contracts') });
    await renderScreen(`/team/${member.id}/permissions`);

    await pressChip('Accountant');
    await press('Save');

    await screen.findByText('Permissions saved');
    expect(member.matrix).toEqual(createMatrix('cheques', 'accounting'));
  });

  it('shows a matrix that changed on the server after the form opened', async () => {
    const member = memberships.add({ matrix: createMatrix('contracts') });
    await renderScreen(`/team/${member.id}/permissions`);
    await screen.findByRole('radio', { name: 'Accountant' });
    member.matrix = createMatrix('cheques', 'accounting');

    await setOnline(false);
    await setOnline(true);

    expect(await screen.findByRole('radio', { name: 'Accountant', checked: true })).toBeVisible();
  });

  it('saves with the version of a matrix that refreshed before the first edit', async () => {
    const member = memberships.add();
    await renderScreen(`/team/${member.id}/permissions`);
    await screen.findByRole('radio', { name: 'Accountant' });
    Object.assign(member, { matrix: createMatrix('contracts'), version: 2 });
    await setOnline(false);
    await setOnline(true);
    await screen.findByRole('checkbox', { name: 'Contracts: View', checked: true });

    await press('Cheques: View', 'checkbox');
    await press('Save');

    await screen.findByText('Permissions saved');
    expect(member.version).toBe(3);
  });

  it('saves the edits after a change to the membership that left the matrix as it was', async () => {
    const member = memberships.add({ status: 'invited' });
    await renderScreen(`/team/${member.id}/permissions`);
    await press('Cheques: View', 'checkbox');
    Object.assign(member, { status: 'active', version: 2, displayName: 'Huda' });
    await setOnline(false);
    await setOnline(true);
    await screen.findByText('Huda');

    await press('Save');

    await screen.findByText('Permissions saved');
    expect(member.matrix).toContainEqual(
      expect.objectContaining({ screen: 'cheques', canView: true }),
    );
  });

  it('shows a concurrent change once the edits are undone', async () => {
    const member = memberships.add();
    await renderScreen(`/team/${member.id}/permissions`);
    await press('Cheques: View', 'checkbox');
    Object.assign(member, { matrix: createMatrix('contracts'), version: 2 });
    await setOnline(false);
    await setOnline(true);

    await press('Cheques: View', 'checkbox');

    expect(
      await screen.findByRole('checkbox', { name: 'Contracts: View', checked: true }),
    ).toBeVisible();
  });

  it('keeps the edits and refuses to save them over a concurrent change', async () => {
    const member = memberships.add({ matrix: createMatrix('contracts') });
    await renderScreen(`/team/${member.id}/permissions`);
    await press('Cheques: View', 'checkbox');
    Object.assign(member, { matrix: createMatrix(), version: 2, displayName: 'Huda' });
    await setOnline(false);
    await setOnline(true);
    await screen.findByText('Huda');

    await press('Save');

    expect(await screen.findByText(/Someone changed this record/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Cheques: View' })).toBeChecked();
    expect(member.matrix).toEqual(createMatrix());
  });
});
