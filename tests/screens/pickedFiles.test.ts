import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { PickedFile } from '@/lib/uploads/files';
import { attachments } from '@/tests/server/handlers/attachments';
import { TOKEN } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  createFakeAttachmentFiles,
  createFakeMediaPicker,
  createFakeUploadStorage,
  createPhotos,
} from '@/tests/support/fakeFiles';
import { confirmDialog, press } from '@/tests/support/interactions';
import { mountApp } from '@/tests/support/renderApp';

const UPLOAD_FORM = '/uploads/new?parentType=party&parentId=party-1';

let uploadStorage;

beforeEach(() => {
  uploadStorage = {
    ...createFakeUploadStorage(),
    deletePickedFile: jest.fn(async () => {}),
    deletePickedFilesExcept: jest.fn(async () => {}),
  };
});

async function pickFiles(path: string, files: PickedFile[]) {
  const mediaPicker = createFakeMediaPicker(files);
  await renderScreen(path, { services: { mediaPicker, uploadStorage } });
  await press('Photos');
}

function listDeletedFiles(): PickedFile[] {
  return uploadStorage.deletePickedFile.mock.calls.flat();
}

function listImageUris(): string[] {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
}

it('asks before leaving a request that has only photos, and keeps them', async () => {
  await pickFiles('/requests/new', createPhotos(1));

  await press('Back');
  await confirmDialog('Keep editing');

  expect(screen.getByRole('button', { name: /photo-1\.jpg/ })).toBeVisible();
  expect(listDeletedFiles()).toEqual([]);
});

describe("the picker's copy", () => {
  it.each(['/requests/new', UPLOAD_FORM])('is deleted when %s is discarded', async (path) => {
    await pickFiles(path, createPhotos(2));

    await press('Back');
    await confirmDialog('Discard');

    expect(listDeletedFiles()).toEqual(createPhotos(2));
  });

  it('is deleted when the file is removed from the form', async () => {
    await pickFiles(UPLOAD_FORM, createPhotos(2));

    await press(/photo-1\.jpg/);

    expect(listDeletedFiles()).toEqual(createPhotos(1));
  });

  it('is deleted when the file exceeds the batch', async () => {
    await pickFiles(UPLOAD_FORM, createPhotos(31));

    expect(listDeletedFiles()).toEqual(createPhotos(31).slice(30));
  });

  it('is deleted at the next start, unless the queue has yet to store it', async () => {
    uploadStorage.storeFile = jest
      .fn(() => new Promise(() => {}))
      .mockImplementationOnce(uploadStorage.storeFile);
    await pickFiles(UPLOAD_FORM, createPhotos(2));
    await press('Upload 2 files');
    await screen.findByText('1 of 2 uploaded');

    screen.unmount();
    await mountApp({ apiUrl: API_URL, token: TOKEN, services: { uploadStorage } });

    expect(uploadStorage.deletePickedFilesExcept).toHaveBeenLastCalledWith([createPhotos(2)[1]]);
  });
});

describe('a video', () => {
  it('shows its first frame once picked', async () => {
    const video = { uri: 'file:///cache/a.mp4', name: 'a.mp4', kind: 'video', size: 1 } as const;

    await pickFiles(UPLOAD_FORM, [video]);

    await waitFor(() => expect(listImageUris()).toEqual(['file:///cache/thumbnail.jpg']));
  });

  it('is read from the server with the session for its first frame', async () => {
    const { id } = attachments.add({ mime: 'video/mp4', hasThumbnail: false });
    const attachmentFiles = createFakeAttachmentFiles();

    await renderScreen('/attachments?parentType=party&parentId=party-1', {
      services: { attachmentFiles },
    });

    await waitFor(() => expect(listImageUris()).toEqual(['file:///cache/thumbnail.jpg']));
    expect(attachmentFiles.getVideoThumbnail.mock.lastCall[0]).toMatchObject({
      uri: `${API_URL}/attachments/${id}/content`,
      headers: { Authorization: `Bearer ${TOKEN}` },
    });
  });
});
