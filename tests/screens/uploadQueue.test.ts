import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { http } from 'msw';

import { createStoredState } from '@/dev/storedState';
import { dropNextRequest, failNextRequest, server } from '@/tests/server';
import { attachments, storeAttachment } from '@/tests/server/handlers/attachments';
import { addCompany, PASSWORD, TOKEN, user } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  createFakeMediaPicker,
  createFakeUploadStorage,
  createPhotos,
} from '@/tests/support/fakeFiles';
import { createFakeSockets } from '@/tests/support/fakeSocket';
import { confirmDialog, fillField, press, pressTab, setOnline } from '@/tests/support/interactions';
import { mountApp } from '@/tests/support/renderApp';

let uploadStorage: ReturnType<typeof createFakeUploadStorage>;

beforeEach(() => {
  uploadStorage = createFakeUploadStorage();
});

async function uploadPhotos(count: number, { isOnline = true } = {}) {
  const mediaPicker = createFakeMediaPicker(createPhotos(count));
  const { sockets, openSocket } = createFakeSockets();
  await renderScreen('/uploads/new?parentType=party&parentId=party-1', {
    services: { mediaPicker, uploadStorage, openSocket },
  });
  await setOnline(isOnline);
  await press('Photos');
  await press(/^Upload \d/);
  await screen.findByText(/of \d uploaded/);
  return sockets;
}

/** Makes the server answer each upload only when the test calls its function. */
function holdUploads() {
  const releases: (() => void)[] = [];
  server.use(
    http.post(`${API_URL}/attachments`, async ({ request }) => {
      await new Promise<void>((resolve) => releases.push(resolve));
      return storeAttachment(request);
    }),
  );
  return releases;
}

async function waitForStoredQueue(expectedText: string) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:uploads')).toContain(expectedText),
  );
}

function restartApp() {
  screen.unmount();
  return mountApp({ apiUrl: API_URL, token: TOKEN, path: '/uploads', services: { uploadStorage } });
}

function listUploadedNames(companyId?: string) {
  return attachments
    .list(companyId)
    .map(({ fileName }) => fileName)
    .sort();
}

it('sends three files at a time', async () => {
  const releases = holdUploads();
  await uploadPhotos(5);
  await waitFor(() => expect(releases).toHaveLength(3));
  expect(screen.getAllByRole('button', { name: /, waiting$/ })).toHaveLength(2);

  await act(async () => releases[0]());

  await screen.findByText('1 of 5 uploaded');
  await waitFor(() => expect(releases).toHaveLength(4));
  expect(screen.getAllByRole('button', { name: /, uploading$/ })).toHaveLength(3);
});

it('finishes the other files when one fails', async () => {
  failNextRequest('post', '/attachments', 500, 'internal_error');

  await uploadPhotos(4);

  await screen.findByText('3 of 4 uploaded');
  expect(screen.getByText('1 failed')).toBeVisible();
});

it('retries only the failed file', async () => {
  failNextRequest('post', '/attachments', 500, 'internal_error');
  await uploadPhotos(4);
  await screen.findByText('3 of 4 uploaded');

  await press('Retry failed file');

  expect(await screen.findByText('4 of 4 uploaded')).toBeVisible();
  expect(listUploadedNames()).toEqual(createPhotos(4).map(({ name }) => name));
});

it('repeats the key and the index in a retry', async () => {
  const sendFile = jest.spyOn(uploadStorage, 'sendFile');
  dropNextRequest('post', '/attachments');
  await uploadPhotos(1);

  await press('Retry failed file');

  await screen.findByText('1 of 1 uploaded');
  const [first, second] = sendFile.mock.calls.map(([, { headers, fields }]) => [headers, fields]);
  expect(second).toEqual(first);
});

it('marks a file that cannot be read, and sends the rest', async () => {
  jest.spyOn(uploadStorage, 'storeFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await uploadPhotos(2);

  expect(await screen.findByText('1 of 2 uploaded')).toBeVisible();
  expect(screen.getByText(/could not be read or saved/)).toBeVisible();
});

it('waits offline, and sends when the connection returns', async () => {
  await uploadPhotos(2, { isOnline: false });
  expect(await screen.findByText('Queued')).toBeVisible();

  await setOnline(true);

  expect(await screen.findByText('2 of 2 uploaded')).toBeVisible();
});

it('retries by itself once the server is reachable again', async () => {
  dropNextRequest('post', '/attachments');
  const sockets = await uploadPhotos(1);
  await screen.findByText('1 failed');
  sockets[0].onclose({ code: 1006 });
  await waitFor(() => expect(sockets).toHaveLength(2));

  await act(async () => sockets[1].receiveEvent(null));

  expect(await screen.findByText('1 of 1 uploaded')).toBeVisible();
});

it("deletes the phone's copies once they are uploaded", async () => {
  await uploadPhotos(2);

  await screen.findByText('2 of 2 uploaded');

  await waitFor(() => expect(uploadStorage.files.size).toBe(0));
});

it("deletes the picker's copy once the queue holds the file", async () => {
  const deletePickedFile = jest.spyOn(uploadStorage, 'deletePickedFile');

  await uploadPhotos(1, { isOnline: false });

  await waitFor(() => expect(deletePickedFile).toHaveBeenCalledWith(createPhotos(1)[0]));
});

it("keeps the picker's copy of a file that could not be stored", async () => {
  jest.spyOn(uploadStorage, 'storeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  const deletePickedFile = jest.spyOn(uploadStorage, 'deletePickedFile');

  await uploadPhotos(1);

  await screen.findByText('1 failed');
  expect(deletePickedFile).not.toHaveBeenCalled();
});

it('resumes in mid-batch after a restart', async () => {
  const releases = holdUploads();
  await uploadPhotos(3);
  await waitFor(() => expect(releases).toHaveLength(3));
  await act(async () => releases[0]());
  await waitForStoredQueue('uploaded');
  server.resetHandlers();

  await restartApp();

  expect(await screen.findByText('3 of 3 uploaded')).toBeVisible();
  expect(listUploadedNames()).toEqual(['photo-1.jpg', 'photo-2.jpg', 'photo-3.jpg']);
});

it('sends queued files to their own company after a switch', async () => {
  addCompany({ nameEn: 'Khor Properties' });
  await uploadPhotos(2, { isOnline: false });
  await press('Done');
  await press(/Marsa Real Estate/);
  await press(/Khor Properties/);

  await setOnline(true);

  await waitFor(() => expect(listUploadedNames('company-1')).toHaveLength(2));
  expect(listUploadedNames('company-2')).toEqual([]);
});

it("neither shows nor sends another user's files", async () => {
  await uploadPhotos(1, { isOnline: false });
  await waitForStoredQueue('isStored\\":true');
  const sendFile = jest.spyOn(uploadStorage, 'sendFile');
  user.id = 'user-2';
  await AsyncStorage.multiSet(Object.entries(createStoredState({ user })));

  await restartApp();

  expect(await screen.findByText('Nothing is waiting to upload')).toBeVisible();
  expect(sendFile).not.toHaveBeenCalled();
  expect(uploadStorage.files.size).toBe(1);
});

it('reports a failure after the user has left the screen', async () => {
  await uploadPhotos(1, { isOnline: false });
  await press('Done');
  failNextRequest('post', '/attachments', 415, 'unsupported_media_type');

  await setOnline(true);

  expect(await screen.findByText(/1 file could not be uploaded/)).toBeOnTheScreen();
});

it('asks before a sign-out discards unsent files', async () => {
  await uploadPhotos(2, { isOnline: false });
  await press('Done');
  await pressTab('More');
  await press('Settings');

  await press('Sign out');
  expect(await screen.findByText(/2 files have not been uploaded yet/)).toBeOnTheScreen();
  await confirmDialog('Sign out');

  await waitFor(() => expect(uploadStorage.files.size).toBe(0));
});

it('discards unsent files when the account is deleted', async () => {
  failNextRequest('post', '/attachments', 415, 'unsupported_media_type');
  await uploadPhotos(1);
  await screen.findByText('1 failed');
  await act(async () => router.push('/account'));

  await press('Delete account');
  await fillField('Current password', PASSWORD);
  await press('Delete my account');

  await waitFor(() => expect(uploadStorage.files.size).toBe(0));
});

it('opens a queue stored in version 1', async () => {
  const source = { uri: 'file:///cache/a.pdf', name: 'a.pdf', kind: 'document', size: 9 };
  const batch = {
    id: 'batch-1',
    userId: 'user-1',
    companyId: 'company-1',
    parentType: 'party',
    parentId: 'party-1',
    description: 'Civil ID',
    isShared: false,
    createdAt: 1799560800000,
    files: [{ id: 'file-1', index: 0, source, isStored: true, status: 'waiting' }],
  };
  const queue = { batches: JSON.stringify([batch]), _persist: '{"version":1,"rehydrated":true}' };
  await AsyncStorage.setItem('persist:uploads', JSON.stringify(queue));
  uploadStorage.files.set('file-1', Buffer.from('%PDF-1.7'));

  await renderScreen('/uploads', { services: { uploadStorage } });

  expect(await screen.findByText('1 of 1 uploaded')).toBeVisible();
});
