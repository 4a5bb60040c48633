import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failNextRequest } from '@/tests/server';
import { attachments } from '@/tests/server/handlers/attachments';
import { requestComments, requests, targets, visits } from '@/tests/server/handlers/maintenance';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { staff } from '@/tests/server/handlers/staff';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeMediaPicker, createPhotos } from '@/tests/support/fakeFiles';
import {
  fillField,
  press,
  pressChip,
  pressMenuAction,
  pressTab,
} from '@/tests/support/interactions';

describe('request list', () => {
  it('offers to raise the first request', async () => {
    await renderScreen('/requests');

    expect(await screen.findByText('No requests yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New request' })).toBeEnabled();
  });

  it('replaces the status of its link with the chosen one', async () => {
    requests.add({ description: 'Broken lock', status: 'open' });
    requests.add({ description: 'New bulbs', status: 'done' });
    await renderScreen('/requests?status=open');
    await screen.findByText('Broken lock');

    await pressChip('Done');

    expect(await screen.findByText('New bulbs')).toBeVisible();
    expect(screen.queryByText('Broken lock')).toBeNull();
  });
});

describe('request form', () => {
  it('names the missing target and description', async () => {
    await renderScreen('/requests/new');

    await press('Send request');

    expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
  });

  it("starts with a customer's only unit", async () => {
    setMemberAccess({}, { role: 'customer' });
    targets.add({ targetType: 'building', unitCode: null, unitType: null });
    const unit = targets.add();
    await renderScreen('/requests/new');

    await fillField('Description', 'No hot water');
    await press('Send request');

    await screen.findByText('Request R-0001');
    expect(requests.list()).toMatchObject([{ targetType: 'unit', targetId: unit.id }]);
  });

  it.each([true, false])(
    'uploads its photos with isShared=%s, like the request',
    async (isShared) => {
      const services = { mediaPicker: createFakeMediaPicker(createPhotos(1)) };
      await renderScreen(`/requests/new?targetId=${targets.add().id}`, { services });

      await fillField('Description', 'No hot water');
      await press('Photos');
      await act(async () =>
        fireEvent(screen.getByLabelText('Show to the tenant'), 'valueChange', isShared),
      );
      await press('Send request');

      await waitFor(() => expect(attachments.list()).toMatchObject([{ isShared }]));
    },
  );

  it('keeps its text when saving fails', async () => {
    await renderScreen(`/requests/new?targetId=${targets.add().id}`);
    failNextRequest('post', '/requests', 500, 'internal_error');

    await fillField('Description', 'No hot water');
    await press('Send request');

    expect(await screen.findByText(/The server had a problem/)).toBeVisible();
    expect(screen.getByDisplayValue('No hot water')).toBeVisible();
  });

  it('shows "No access" to a member who only views requests', async () => {
    setMemberAccess({ requests: 'view' });
    await renderScreen('/requests/new');

    expect(await screen.findByText('No access')).toBeVisible();
  });
});

describe('request detail', () => {
  it('starts the work', async () => {
    await renderScreen(`/requests/${requests.add().id}`);

    await press('Start work');

    expect(await screen.findByText('In progress')).toBeVisible();
  });

  it('assigns a colleague', async () => {
    staff.add({ displayName: 'Khalid Al Enezi' });
    await renderScreen(`/requests/${requests.add().id}`);

    await press(/Not assigned/);
    await press(/Khalid Al Enezi/);

    await screen.findByText('Assignee updated');
    expect(await screen.findByText('Khalid Al Enezi')).toBeVisible();
  });

  it('edits the description', async () => {
    await renderScreen(`/requests/${requests.add().id}`);

    await pressMenuAction('Edit request');
    await fillField('Description', 'The drain is blocked');
    await press('Save');

    expect(await screen.findByText('The drain is blocked')).toBeVisible();
  });

  it('keeps a comment from the tenant unless it is shared', async () => {
    const request = requests.add({ partyId: 'party-1', partyName: 'Dana Trading' });
    await renderScreen(`/requests/${request.id}`);

    await pressTab('Comments');
    await press('Add a comment');
    await fillField('Comment', 'Third leak this year');
    await press('Send');

    expect(await screen.findByText('Team only')).toBeVisible();
    expect(requestComments.list()).toMatchObject([{ isShared: false }]);
  });

  it("lists its visits in the company's time", async () => {
    const request = requests.add();
    visits.add({ requestId: request.id, start: '2027-01-14T21:30:00Z' });
    await renderScreen(`/requests/${request.id}`);

    expect(await screen.findByText('15 Jan, 12:30 am')).toBeVisible();
  });

  it('lets a customer book a visit and change nothing', async () => {
    setMemberAccess({}, { role: 'customer' });
    await renderScreen(`/requests/${requests.add().id}`);

    expect(await screen.findByRole('button', { name: 'Book a visit' })).toBeEnabled();
    expect(
      screen.queryByRole('button', { name: /Start work|More actions|Not assigned/ }),
    ).toBeNull();
  });
});
