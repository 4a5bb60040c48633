import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { failNextRequest } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { buildings, floors, units } from '@/tests/server/handlers/properties';
import { addCompany, setMemberAccess, TOKEN, user } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeSockets } from '@/tests/support/fakeSocket';
import { press } from '@/tests/support/interactions';

async function openPartyList() {
  const { sockets, openSocket } = createFakeSockets();
  await renderScreen('/parties', { services: { openSocket } });
  await screen.findByText('No parties yet');
  return sockets;
}

function setAppState(status: 'active' | 'background') {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () =>
    calls.forEach(([type, listener]) => type === 'change' && listener(status)),
  );
}

it('sends the token in the first message, not in the URL', async () => {
  const [socket] = await openPartyList();

  socket.onopen();

  expect(socket.url).toBe('ws://api.liwan.test/events');
  expect(socket.sentMessages).toEqual([{ token: TOKEN, companyId: 'company-1' }]);
});

it("shows a colleague's change without a refresh", async () => {
  const [socket] = await openPartyList();
  parties.add({ name: 'Noor Clinic' });

  socket.receiveEvent('party');

  expect(await screen.findByText('Noor Clinic')).toBeVisible();
});

it.each(['building', 'floor', 'unit', 'contract'])(
  "refreshes a building's unit grid after a change to a %s",
  async (entity) => {
    const { sockets, openSocket } = createFakeSockets();
    const { id } = buildings.add();
    const floorId = floors.add({ buildingId: id }).id;
    const unit = units.add({ floorId, code: '101', status: 'vacant' });
    await renderScreen(`/buildings/${id}`, { services: { openSocket } });
    await screen.findByRole('button', { name: 'Unit 101, Vacant' });
    unit.status = 'rented';

    sockets[0].receiveEvent(entity);

    expect(await screen.findByRole('button', { name: 'Unit 101, Rented' })).toBeVisible();
  },
);

it('applies a permission change', async () => {
  const [socket] = await openPartyList();
  setMemberAccess({ parties: 'view' });

  socket.receiveEvent('permission');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'New party' })).toBeNull());
});

it('changes the tabs with the permissions', async () => {
  setMemberAccess({ parties: 'view', contracts: 'view' });
  const [socket] = await openPartyList();
  setMemberAccess({ parties: 'view', cases: 'view' });

  socket.receiveEvent('permission');

  await screen.findByRole('tab', { name: 'Cases' });
  const tabLabels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabLabels).toEqual(['Home', 'Cases', 'Parties', 'More']);
});

it('shows No access when the open screen is revoked', async () => {
  const [socket] = await openPartyList();
  failNextRequest('get', '/parties', 403, 'permission_denied');

  socket.receiveEvent('permission');

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

it('adds a new membership to the company switcher', async () => {
  const [socket] = await openPartyList();
  await press(/Marsa Real Estate/);
  addCompany({ nameEn: 'Khor Properties' });

  socket.receiveEvent('membership');

  expect(await screen.findByText('Khor Properties')).toBeOnTheScreen();
});

it('closes the company when the member is removed', async () => {
  const [socket] = await openPartyList();
  user.memberships = [];

  socket.onclose({ code: 4403 });

  await waitFor(() => expect(screen.queryByText('No parties yet')).toBeNull());
});

it('reconnects after the connection drops', async () => {
  const sockets = await openPartyList();

  sockets[0].onclose({ code: 1006 });

  await waitFor(() => expect(sockets).toHaveLength(2));
});

it('disconnects in the background', async () => {
  const [socket] = await openPartyList();

  await setAppState('background');

  expect(socket.isClosed).toBe(true);
});

it('reconnects in the foreground', async () => {
  const sockets = await openPartyList();
  await setAppState('background');

  await setAppState('active');

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('refetches in the foreground', async () => {
  await openPartyList();
  await setAppState('background');
  parties.add({ name: 'Noor Clinic' });

  await setAppState('active');

  expect(await screen.findByText('Noor Clinic')).toBeVisible();
});
