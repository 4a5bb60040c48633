import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MEGABYTE, type PickedFile } from '@/lib/uploads/files';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeMediaPicker, createPhotos } from '@/tests/support/fakeFiles';
import { press } from '@/tests/support/interactions';

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: `file:///cache/${Math.random()}.jpg` }),
    }));
    useEffect(onCameraReady, [onCameraReady]);
    return null;
  }
  return { CameraView };
});

function renderForm(mediaPicker = createFakeMediaPicker()) {
  return renderScreen('/uploads/new?parentType=party&parentId=party-1', {
    services: { mediaPicker },
  });
}

function createVideo(name: string, size: number): PickedFile {
  return { uri: `file:///cache/${name}`, name, kind: 'video', size };
}

it('asks for a file before uploading', async () => {
  await renderForm();

  await press('Upload');

  expect(await screen.findByText('Choose at least one file.')).toBeVisible();
});

it('refuses a video over 200 MB and keeps one at the limit', async () => {
  const videos = [
    createVideo('long.mp4', 200 * MEGABYTE + 1),
    createVideo('a.mp4', 200 * MEGABYTE),
  ];
  await renderForm(createFakeMediaPicker(videos));

  await press('Photos');

  expect(await screen.findByText(/long\.mp4 is larger than 200 MB/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upload 1 file' })).toBeEnabled();
});

it('keeps the first 30 files and says so', async () => {
  await renderForm(createFakeMediaPicker(createPhotos(32)));

  await press('Documents');

  expect(await screen.findByText(/One upload holds 30 files/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upload 30 files' })).toBeEnabled();
});

it('removes a picked file', async () => {
  await renderForm(createFakeMediaPicker(createPhotos(2)));
  await press('Photos');

  await press('Remove photo-1.jpg');

  expect(await screen.findByText('1 of 30 selected')).toBeVisible();
});

it('takes several photos without leaving the camera', async () => {
  await renderForm();

  await press('Camera');
  await press('Take photo');
  await press('Take photo');
  await press('Done');

  expect(await screen.findByRole('button', { name: 'Upload 2 files' })).toBeEnabled();
});

it.each([
  ['Camera', 'requestCameraAccess', /needs camera access/],
  ['Photos', 'requestLibraryAccess', /needs photo access/],
])('explains denied access to %s and links to the settings', async (source, method, text) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderForm({ ...createFakeMediaPicker(), [method]: async () => false });

  await press(source);
  await press('Open settings');

  expect(screen.getByText(text)).toBeVisible();
  expect(openSettings).toHaveBeenCalled();
});
