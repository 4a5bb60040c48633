import { screen } from '@testing-library/react-native';

import { createFakeMediaPicker, createPhotos } from '@/tests/support/fakeFiles';
import { fillField, press } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';

it('uploads five photos with one description', async () => {
  const owner = await createOwner();
  const { data: party } = await owner.client.post('/parties', { name: 'Dana', kind: 'person' });
  const services = { mediaPicker: createFakeMediaPicker(createPhotos(5)) };
  await renderScreenAs(owner, `/parties/${party.id}`, { services });
  await screen.findByText('No files yet');

  await press('Add files');
  await press('Photos');
  await fillField('Description for all files', 'معاينة الإخلاء');
  await press('Upload 5 files');

  expect(await screen.findByText('5 of 5 uploaded')).toBeVisible();
  const params = { parentType: 'party', parentId: party.id };
  const { data } = await owner.client.get('/attachments', { params });
  expect(data.items.map((item) => item.description)).toEqual(Array(5).fill('معاينة الإخلاء'));
});
