import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { delay, http, HttpResponse } from 'msw';

import { failNextRequest, server } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { addCompany, setMemberAccess, TOKEN, user } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeAttachmentFiles } from '@/tests/support/fakeFiles';
import { confirmDialog, press, pressTab, setOnline } from '@/tests/support/interactions';
import { mountApp } from '@/tests/support/renderApp';

const NAME = 'Dana Trading';

async function isNameStored(): Promise<boolean> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.some(([, text]) => text.includes(NAME));
}

async function openPartyList(options = {}) {
  parties.add({ name: NAME, idNumber: '778899' });
  await renderScreen('/parties', options);
  await waitFor(async () => expect(await isNameStored()).toBe(true));
}

function restartApp(path: string) {
  screen.unmount();
  return mountApp({ apiUrl: API_URL, token: TOKEN, path });
}

function restartWithoutServer(path: string) {
  server.use(http.all('*', () => HttpResponse.error()));
  return restartApp(path);
}

const waitUntilErased = () => waitFor(async () => expect(await isNameStored()).toBe(false));

describe('cold start', () => {
  it('shows the stored list read-only under the banner', async () => {
    await openPartyList();

    await restartWithoutServer('/parties');
    await setOnline(false);

    expect(await screen.findByText(NAME)).toBeVisible();
    expect(screen.getByText(/^Offline\./)).toBeVisible();
    expect(screen.getByText(/Showing what was saved on/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'New party' })).toBeDisabled();
  });

  it('shows a detail that was opened before', async () => {
    await openPartyList();
    await press(new RegExp(NAME));
    await screen.findByText('778899');

    await restartWithoutServer(`/parties/${parties.list()[0].id}`);
    await setOnline(false);

    expect(await screen.findByText('778899')).toBeVisible();
  });

  it('says that a detail which was never opened needs a connection', async () => {
    await openPartyList();

    await restartWithoutServer(`/parties/${parties.list()[0].id}`);
    await setOnline(false);

    expect(await screen.findByText('You are offline')).toBeVisible();
  });

  it('replaces stored data once a silent server answers a retry', async () => {
    await openPartyList();
    await restartWithoutServer('/parties');
    await screen.findByText(NAME);
    expect(screen.getByText('The server cannot be reached.')).toBeVisible();
    parties.add({ name: 'Noor Clinic' });
    server.resetHandlers();

    await press('Try again');

    expect(await screen.findByText('Noor Clinic')).toBeVisible();
    expect(screen.queryByText(/Showing what was saved on/)).toBeNull();
  });

  it('replaces stored data once the server answers another request', async () => {
    await openPartyList();
    await restartWithoutServer('/parties');
    await screen.findByText('The server cannot be reached.');
    parties.add({ name: 'Noor Clinic' });
    server.resetHandlers();

    await press(new RegExp(NAME));
    await screen.findByText('778899');
    act(() => router.back());

    expect(await screen.findByText('Noor Clinic')).toBeVisible();
  });

  it('shows the stored list at once while requests hang', async () => {
    await openPartyList();
    server.use(http.all('*', () => delay('infinite')));

    await restartApp('/parties');

    expect(await screen.findByText(NAME)).toBeVisible();
    expect(screen.queryByText(/Showing what was saved on/)).toBeNull();
  });

  it('dates the stored list before its hanging request times out', async () => {
    await openPartyList();
    server.use(http.all('*', () => delay('infinite')));

    await restartApp('/parties');

    const banner = await screen.findByText(/Showing what was saved on/, {}, { timeout: 10_000 });
    expect(banner).toBeVisible();
  });

  it('replaces the stored list with a late response', async () => {
    await openPartyList();
    parties.add({ name: 'Noor Clinic' });
    let releaseResponse: () => void;
    const release = new Promise<void>((resolve) => (releaseResponse = resolve));
    server.use(http.get(`${API_URL}/parties`, () => release));
    await restartApp('/parties');
    await screen.findByText(NAME);

    releaseResponse();

    expect(await screen.findByText('Noor Clinic')).toBeVisible();
  });

  it('shows the stored list when a proxy answers for a stopped server', async () => {
    await openPartyList();
    server.use(http.all('*', () => new HttpResponse('Bad Gateway', { status: 502 })));

    await restartApp('/parties');

    expect(await screen.findByText(NAME)).toBeVisible();
  });

  it('opens a stored detail without waiting for a server that is known to be silent', async () => {
    await openPartyList();
    await press(new RegExp(NAME));
    await screen.findByText('778899');
    await restartWithoutServer('/parties');
    await screen.findByText(NAME);
    server.use(http.all('*', () => delay('infinite')));

    await press(new RegExp(NAME));

    expect(await screen.findByText('778899')).toBeVisible();
  });
});

it('keeps stored data when the user switches company and back while offline', async () => {
  addCompany({ nameEn: 'Khor Properties' });
  await openPartyList();
  server.use(http.all('*', () => HttpResponse.error()));
  await setOnline(false);

  await press(/Marsa Real Estate/);
  await press(/Khor Properties/);
  await act(async () => router.navigate('/parties'));
  await screen.findByText('You are offline');
  await press(/Khor Properties/);
  await press(/Marsa Real Estate/);
  await act(async () => router.navigate('/parties'));

  expect(await screen.findByText(NAME)).toBeVisible();
});

describe('stored data is erased', () => {
  it('at sign-out, with the downloaded files', async () => {
    const attachmentFiles = createFakeAttachmentFiles();
    await openPartyList({ services: { attachmentFiles } });
    attachmentFiles.clearCache.mockClear();

    await pressTab('More');
    await press('Settings');
    await press('Sign out');
    await confirmDialog('Sign out');

    await waitUntilErased();
    expect(attachmentFiles.clearCache).toHaveBeenCalled();
  });

  it('at a company switch', async () => {
    addCompany({ nameEn: 'Khor Properties' });
    await openPartyList();

    await press(/Marsa Real Estate/);
    await press(/Khor Properties/);

    await waitUntilErased();
  });

  it('when a permission is taken away', async () => {
    await openPartyList();
    setMemberAccess({ properties: 'view' });

    await restartApp('/more');

    await waitUntilErased();
  });

  it('when the membership has ended', async () => {
    await openPartyList();
    user.memberships = [];

    await restartApp('/parties');

    await waitUntilErased();
  });

  it('when the server refuses the request', async () => {
    await openPartyList();
    failNextRequest('get', '/parties', 403, 'permission_denied');

    await restartApp('/parties');

    await waitUntilErased();
  });
});
