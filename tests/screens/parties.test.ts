import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { dropNextRequest, failNextRequest, recordRequests } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  confirmDialog,
  fillField,
  press,
  pressChip,
  pressMenuAction,
  setOnline,
} from '@/tests/support/interactions';

describe('party list', () => {
  it('offers to create the first party', async () => {
    await renderScreen('/parties');

    expect(await screen.findByText('No parties yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New party' })).toBeEnabled();
  });

  it('shows only the parties that match the search', async () => {
    parties.add({ name: 'Dana Trading' });
    parties.add({ name: 'Noor Clinic' });
    await renderScreen('/parties');
    await screen.findByText('Dana Trading');

    await fillField('Search by name, phone or ID', 'noor');

    await waitFor(() => expect(screen.queryByText('Dana Trading')).toBeNull());
    expect(await screen.findByText('Noor Clinic')).toBeVisible();
  });

  it('tells a filter without matches from an empty list', async () => {
    parties.add({ kind: 'company' });
    await renderScreen('/parties');

    await pressChip('People');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  it('loads on retry after a server error', async () => {
    parties.add({ name: 'Dana Trading' });
    failNextRequest('get', '/parties', 500, 'internal_error');
    await renderScreen('/parties');

    await press('Try again');

    expect(await screen.findByText('Dana Trading')).toBeVisible();
  });

  it('shows "No access" when the server refuses', async () => {
    failNextRequest('get', '/parties', 403, 'permission_denied');
    await renderScreen('/parties');

    expect(await screen.findByText('No access')).toBeVisible();
  });

  it('hides the create button from a member who can only view', async () => {
    setMemberAccess({ parties: 'view' });
    await renderScreen('/parties');
    await screen.findByText('No parties yet');

    expect(screen.queryByRole('button', { name: 'New party' })).toBeNull();
  });

  it('disables the create button while offline', async () => {
    parties.add({ name: 'Dana Trading' });
    await renderScreen('/parties');
    await screen.findByText('Dana Trading');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'New party' })).toBeDisabled();
  });
});

describe('party form', () => {
  it('shows a new party in the list', async () => {
    await renderScreen('/parties');
    await press('New party');

    await fillField('Name', 'Dana Trading');
    await press('Save');
    await screen.findByText('Party saved');
    await press('Back');

    expect(await screen.findByRole('button', { name: /Dana Trading/ })).toBeVisible();
  });

  it('stores an ID number with Western digits and its leading zeros', async () => {
    await renderScreen('/parties/new');

    await fillField('Name', 'Dana Trading');
    await fillField('Civil ID', '٠٠٠٤١٧');
    await press('Save');

    await screen.findByText('Party saved');
    expect(parties.list()).toMatchObject([{ idNumber: '000417' }]);
  });

  it('names an invalid field before sending', async () => {
    await renderScreen('/parties/new');

    await fillField('Name', 'Dana Trading');
    await fillField('Email', 'accounts@example');
    await press('Save');

    expect(await screen.findByText('Enter a full email address.')).toBeVisible();
    expect(parties.list()).toEqual([]);
  });

  it("shows the server's field error and keeps the input", async () => {
    failNextRequest('post', '/parties', 409, 'duplicate_record', {
      fields: [{ field: 'name', code: 'duplicate' }],
    });
    await renderScreen('/parties/new');

    await fillField('Name', 'Dana Trading');
    await press('Save');

    expect(await screen.findByText('This is already in use.')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Trading');
  });

  it('repeats the idempotency key when a save got no response', async () => {
    dropNextRequest('post', '/parties');
    const requests = recordRequests('post', '/parties');
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');
    await press('Save');
    await screen.findByText(/The server cannot be reached/);

    await press('Save');

    await screen.findByText('Party saved');
    const [firstKey, secondKey] = requests.map((request) => request.headers.get('Idempotency-Key'));
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it("does not overwrite someone else's edit", async () => {
    const party = parties.add({ name: 'Dana Trading' });
    await renderScreen(`/parties/${party.id}/edit`);
    await fillField('Name', 'Dana Holding');
    party.version += 1;

    await press('Save');

    expect(await screen.findByText(/Someone changed this record/)).toBeVisible();
  });

  it('asks before discarding input', async () => {
    await renderScreen('/parties');
    await press('New party');
    await fillField('Name', 'Dana Trading');

    await press('Back');
    await confirmDialog('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Trading');
  });
});

describe('party detail', () => {
  it("opens the party's cheques", async () => {
    await renderScreen(`/parties/${parties.add().id}`);

    await pressMenuAction('Cheques');

    expect(await screen.findByRole('button', { name: 'One party' })).toBeVisible();
  });

  it('dials the phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const party = parties.add({ phone: '+965 2222 1234' });
    await renderScreen(`/parties/${party.id}`);

    await press('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+96522221234');
  });

  it('deletes the party after confirmation', async () => {
    const party = parties.add();
    await renderScreen(`/parties/${party.id}`);

    await pressMenuAction('Delete party');
    await confirmDialog('Delete');

    await screen.findByText('Party deleted');
    expect(parties.list()).toEqual([]);
  });

  it('says what still uses a party that cannot be deleted', async () => {
    const party = parties.add();
    failNextRequest('delete', '/parties/:id', 409, 'record_in_use', {
      params: { usedBy: 'contract' },
    });
    await renderScreen(`/parties/${party.id}`);

    await pressMenuAction('Delete party');
    await confirmDialog('Delete');

    expect(
      await screen.findByText('This cannot be deleted because a contract uses it.'),
    ).toBeOnTheScreen();
  });

  it('shows "Not found" for an unknown id', async () => {
    await renderScreen('/parties/unknown');

    expect(await screen.findByText('Not found')).toBeVisible();
  });
});
